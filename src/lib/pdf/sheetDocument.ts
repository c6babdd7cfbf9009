import { i18n } from '../../i18n';
import { lightColors as colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import { INK_COLORS, layOutAnnotations, NOTE_FONT_SIZE } from '../paper/annotationLayout';
import { describeAmendment } from '../paper/describeAmendment';
import { formatRowScore } from '../paper/formatRowScore';
import { formatRowTitle } from '../paper/formatRowTitle';
import { getAspectRatio, isSideways, type ViewablePage } from '../paper/pages';
import { escapeHtml } from '../richText/renderRichTextHtml';
import type { SheetMarks, SheetResult } from '../sheetsApi';
import { buildPdfPage, buildScoreSummaryHtml, type PdfBrand } from './pdfPage';

/** Each page's `uri` is a data URI. */
type SheetDocument = { brand: PdfBrand; sheet: SheetResult; result: SheetMarks; pages: ViewablePage[] };

/** What remains of A4 inside the margins and below a caption, in CSS pixels; iOS prints one pixel as one point. */
const MAX_PAGE_SIZE = { width: 510, height: 720 };

const SHEET_CSS = `
.mark { padding: 4pt 0; border-bottom: 1px solid ${colors.border}; break-inside: avoid; }
.text { margin-top: 4pt; white-space: pre-wrap; }
.sheet { break-before: page; page-break-before: always; text-align: center; }
.page { position: relative; margin: 4pt auto 0; overflow: hidden; outline: 1px solid ${colors.border}; text-align: left; }
.page > * { position: absolute; }
.page img { left: 50%; top: 50%; }
.page svg { left: 0; top: 0; width: 100%; height: 100%; }
.note { padding: 0.25em 0.6em; border-radius: 0.7em; background: ${INK_COLORS.noteBackground}; color: ${INK_COLORS.note}; font-weight: 600; line-height: 1.3; white-space: pre-wrap; }
`;

function buildPageHtml(page: ViewablePage, index: number, pages: ViewablePage[]): string {
  const width = Math.min(MAX_PAGE_SIZE.width, MAX_PAGE_SIZE.height * getAspectRatio(page));
  const height = width / getAspectRatio(page);
  const degrees = (page.markup?.quarterTurns ?? 0) * 90;
  const { viewBox, strokes, notes } = layOutAnnotations(page);

  const paths = strokes.map(
    (stroke) => `<path d="${stroke.path}" stroke="${stroke.color}" stroke-width="${stroke.width}"/>`,
  );
  const noteBoxes = notes.map(({ text, position: { maxWidth, ...edges } }) => {
    const edgeStyles = Object.entries(edges).map(([edge, offset]) => `${edge}:${offset}`);
    return `<div class="note" style="max-width:${maxWidth};${edgeStyles.join(';')}">${escapeHtml(text)}</div>`;
  });

  return `<section class="sheet">
    <div class="secondary">${i18n.t('paper.viewer.position', { number: index + 1, total: pages.length })}</div>
    <div class="page" style="width:${width}px;height:${height}px;font-size:${width * NOTE_FONT_SIZE}px">
      <img alt="" src="${page.uri}" style="width:${isSideways(page) ? height : width}px;transform:translate(-50%,-50%) rotate(${degrees}deg)">
      <svg viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>
      ${noteBoxes.join('')}
    </div>
  </section>`;
}

function buildTextCardHtml({ title, message }: { title: string; message: string }): string {
  return `<div class="card"><div class="figure">${escapeHtml(title)}</div><div class="text">${escapeHtml(message)}</div></div>`;
}

function buildMarkHtml(row: SheetMarks['marks'][number]): string {
  const title = `${escapeHtml(formatRowTitle(row.label))} <span class="secondary">${escapeHtml(row.topicName ?? '')}</span>`;
  return `<div class="row mark"><span>${title}</span><span class="figure">${formatRowScore(row)}</span></div>`;
}

export function buildSheetHtml({ brand, sheet, result, pages }: SheetDocument): string {
  const sections = [
    buildScoreSummaryHtml({ ...result, score: result.totalScore, totalMarks: sheet.totalMarks }),
    result.comment && buildTextCardHtml({ title: i18n.t('paper.result.comment'), message: result.comment }),
    ...result.amendments.map(describeAmendment).map(buildTextCardHtml),
    `<h2>${i18n.t('paper.result.marksPerQuestion')}</h2>`,
    ...result.marks.map(buildMarkHtml),
    ...pages.map(buildPageHtml),
  ];

  return buildPdfPage({
    brand,
    title: sheet.examTitle,
    details: [
      sheet.candidate.displayName,
      sheet.candidate.rollNumber ?? '',
      i18n.t('paper.result.correctedBy', {
        name: result.correctedByName,
        date: formatDate(result.correctedAt),
      }),
    ],
    bodyHtml: sections.join(''),
    css: SHEET_CSS,
  });
}
