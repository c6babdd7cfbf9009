import { i18n } from '../../i18n';
import { lightColors as colors } from '../../theme';
import { formatPercent, formatScore } from '../../utils/numbers';
import { escapeHtml } from '../richText/renderRichTextHtml';

export type PdfBrand = { name: string; logoDataUri: string | null };

type ScoreSummary = {
  score: number;
  totalMarks: number;
  percent: number;
  isPassed: boolean | null;
  topicScores: { name: string; score: number; totalMarks: number }[];
};

/** `title` and `details` are text; `bodyHtml` and `css` are inserted as they are. */
type PdfPage = { brand: PdfBrand; title: string; details: string[]; bodyHtml: string; css?: string };

const PAGE_CSS = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 10.5pt/1.45 -apple-system, Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; }
h1 { margin: 14pt 0 2pt; font-size: 20pt; line-height: 1.2; }
h2 { margin: 16pt 0 8pt; font-size: 13pt; break-after: avoid; page-break-after: avoid; }
.brand { display: flex; align-items: center; gap: 8pt; font-weight: 600; font-size: 12pt; }
.brand img { max-height: 30pt; max-width: 120pt; border-radius: 6pt; }
.secondary { color: ${colors.textSecondary}; font-size: 9.5pt; }
.card { margin-top: 10pt; padding: 12pt; border: 1px solid ${colors.border}; border-radius: 10pt; break-inside: avoid; page-break-inside: avoid; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
.figure { font-weight: 600; white-space: nowrap; }
.total { font-size: 20pt; font-weight: 700; }
.topic { margin-top: 8pt; }
.track { height: 5pt; margin-top: 3pt; border-radius: 3pt; background: ${colors.muted}; }
.fill { height: 100%; border-radius: 3pt; background: ${colors.primary}; }
`;

function buildTopicHtml({ name, score, totalMarks }: ScoreSummary['topicScores'][number]): string {
  const widthPercent = totalMarks > 0 ? (100 * Math.max(score, 0)) / totalMarks : 0;
  return `<div class="topic">
    <div class="row"><span>${escapeHtml(name)}</span><span class="figure">${formatScore(score, totalMarks)}</span></div>
    <div class="track"><div class="fill" style="width:${widthPercent}%"></div></div>
  </div>`;
}

export function buildScoreSummaryHtml({
  score,
  totalMarks,
  percent,
  isPassed,
  topicScores,
}: ScoreSummary): string {
  const verdict = isPassed === null ? '' : ` · ${i18n.t(isPassed ? 'results.passed' : 'results.notPassed')}`;
  return `<div class="card">
    <div class="row"><span class="total">${formatScore(score, totalMarks)}</span><span class="figure">${formatPercent(percent)}${verdict}</span></div>
    ${topicScores.map(buildTopicHtml).join('')}
  </div>`;
}

export function buildPdfPage({ brand, title, details, bodyHtml, css = '' }: PdfPage): string {
  const logo = brand.logoDataUri ? `<img src="${escapeHtml(brand.logoDataUri)}" alt="">` : '';
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${PAGE_CSS}${css}</style>
</head>
<body>
  <div class="brand">${logo}<span>${escapeHtml(brand.name)}</span></div>
  <h1>${escapeHtml(title)}</h1>
  <div class="secondary">${escapeHtml(details.filter(Boolean).join(' · '))}</div>
  ${bodyHtml}
</body>
</html>`;
}
