import { i18n } from '../../i18n';
import { lightColors as colors } from '../../theme';
import { getBlankChipIndexes, getBlankTexts, getSelectedIndexes } from '../../utils/answers';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { formatScore } from '../../utils/numbers';
import { describeRelease } from '../describeRelease';
import type { AttemptResult, AttemptReview, ReviewedQuestion } from '../resultsApi';
import { escapeHtml, renderRichTextHtml, RICH_TEXT_CSS } from '../richText/renderRichTextHtml';
import { buildPdfPage, buildScoreSummaryHtml, type PdfBrand } from './pdfPage';

type ResultDocument = {
  brand: PdfBrand;
  result: AttemptResult;
  /** Null before the answers are released. */
  review: AttemptReview | null;
  imageDataUris: Record<string, string>;
};

type RenderText = (source: string, hasBlanks?: boolean) => string;

const QUESTION_CSS = `
.stem { margin: 4pt 0 6pt; font-weight: 600; font-size: 11.5pt; }
.option { display: flex; gap: 8pt; margin-top: 3pt; padding: 4pt 8pt; border-radius: 6pt; break-inside: avoid; }
.option .rich-text { flex: 1; }
.blank { padding: 0 10pt; border-bottom: 1px solid ${colors.text}; white-space: nowrap; }
.answers { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed; text-align: left; }
.answers > * > tr > * { padding: 4pt 8pt; vertical-align: top; }
.answers th:first-child { width: 48pt; }
.chips .rich-text { display: inline-block; margin: 2pt; padding: 1pt 6pt; border-radius: 4pt; background: ${colors.muted}; }
.correct { background: ${colors.successTint}; }
.incorrect { background: ${colors.dangerTint}; }
.explanation { margin-top: 8pt; padding-top: 6pt; border-top: 1px solid ${colors.border}; }
`;

function buildChoicesHtml(question: ReviewedQuestion, renderText: RenderText): string {
  const chosenIndexes = getSelectedIndexes(question.answer);
  const correctIndexes: unknown[] = [question.correct].flat();

  const rows = question.options.map((option, index) => {
    const [isChosen, isCorrect] = [chosenIndexes.includes(index), correctIndexes.includes(index)];
    const labels = [isChosen && i18n.t('results.pdf.chosen'), isCorrect && i18n.t('results.pdf.correct')];
    const className = isCorrect ? 'correct' : isChosen ? 'incorrect' : '';
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    return `<div class="option ${className}"><b>${letter}</b>${renderText(option)}<span class="figure">${labels.filter(Boolean).join(' · ')}</span></div>`;
  });
  return rows.join('');
}

function buildBlanksHtml(question: ReviewedQuestion, renderText: RenderText): string {
  const { type, options, answer, blankCount, blankResults } = question;
  const renderChip = (index: number | null): string =>
    index === null ? '' : renderText(options[index] ?? '');
  const givenAnswers =
    type === 'fill'
      ? getBlankTexts(answer, blankCount).map(escapeHtml)
      : getBlankChipIndexes(answer, blankCount).map(renderChip);
  const keys = Array.isArray(question.correct) ? question.correct : [];

  const rows = keys.map((key, index) => {
    const keyHtml = Array.isArray(key)
      ? escapeHtml(key.join(i18n.t('question.alternativeSeparator')))
      : renderChip(key);
    const [className, symbol] = blankResults?.[index] ? ['correct', '✓'] : ['incorrect', '✗'];
    return `<tr class="${className}"><td>${index + 1} ${symbol}</td><td>${givenAnswers[index] || '—'}</td><td>${keyHtml}</td></tr>`;
  });
  const headings = [i18n.t('results.pdf.blank'), i18n.t('results.pdf.chosen'), i18n.t('results.pdf.correct')];
  return `<div class="chips">${options.map((option) => renderText(option)).join('')}</div>
    <table class="answers"><tr class="secondary">${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr>${rows.join('')}</table>`;
}

function buildQuestionHtml(question: ReviewedQuestion, index: number, renderText: RenderText): string {
  const hasBlanks = question.type === 'fill' || question.type === 'dragdrop';
  const details = [
    i18n.t('results.questionNumber', { number: index + 1 }),
    question.topicName,
    formatDuration(question.timeSec),
  ];
  const explanation = question.explanation
    ? `<div class="explanation"><div class="secondary">${i18n.t('results.explanation')}</div>${renderText(question.explanation)}</div>`
    : '';

  return `<section class="card">
    <div class="row">
      <span class="secondary">${escapeHtml(details.join(' · '))}</span>
      <span class="figure">${i18n.t(`results.outcomes.${question.outcome}`)} · ${formatScore(question.awardedMarks, question.marks)}</span>
    </div>
    <div class="stem">${renderText(question.stem, hasBlanks)}</div>
    ${hasBlanks ? buildBlanksHtml(question, renderText) : buildChoicesHtml(question, renderText)}
    ${explanation}
  </section>`;
}

function buildReviewHtml(review: AttemptReview, imageDataUris: Record<string, string>): string {
  const renderBlank = (blankNumber: number): string => `<span class="blank">${blankNumber}</span>`;
  const renderText: RenderText = (source, hasBlanks) =>
    renderRichTextHtml(source, review.assets, {
      imageDataUris,
      renderBlank: hasBlanks ? renderBlank : undefined,
    });
  return review.questions.map((question, index) => buildQuestionHtml(question, index, renderText)).join('');
}

export function buildResultHtml({ brand, result, review, imageDataUris }: ResultDocument): string {
  const questionsHtml = review
    ? buildReviewHtml(review, imageDataUris)
    : `<p class="secondary">${escapeHtml(describeRelease(result.release))}</p>`;

  return buildPdfPage({
    brand,
    title: result.examTitle,
    details: [
      result.candidate.displayName,
      result.candidate.rollNumber ?? '',
      formatDateTimeWithZone(result.submittedAt),
      formatDuration(result.elapsedSec),
    ],
    bodyHtml: buildScoreSummaryHtml(result) + questionsHtml,
    css: RICH_TEXT_CSS + QUESTION_CSS,
  });
}
