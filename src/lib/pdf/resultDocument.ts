import { i18n } from '../../i18n';
import { lightColors as colors } from '../../theme';
import { getBlankChipIndexes, getBlankTexts, getSelectedIndexes, type Answer } from '../../utils/answers';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { formatScore } from '../../utils/numbers';
import { describeRelease } from '../describeRelease';
import type { Attempt, AttemptQuestion } from '../attemptsApi';
import type { AttemptResult, AttemptReview, ReviewedQuestion } from '../resultsApi';
import { escapeHtml, renderRichTextHtml, RICH_TEXT_CSS } from '../richText/renderRichTextHtml';
import { buildPdfPage, buildScoreSummaryHtml, type PdfBrand } from './pdfPage';

type ResultDocument = {
  brand: PdfBrand;
  result: AttemptResult;
  /** The review after release, and before it the attempt, which holds no key. */
  content: AttemptReview | Attempt;
  imageDataUris: Record<string, string>;
};

type PrintedQuestion = AttemptQuestion & { answer: Answer | null; solution: ReviewedQuestion | null };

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
.chosen { background: ${colors.primaryTint}; }
.correct { background: ${colors.successTint}; }
.incorrect { background: ${colors.dangerTint}; }
.explanation { margin-top: 8pt; padding-top: 6pt; border-top: 1px solid ${colors.border}; }
`;

function buildChoicesHtml({ options, answer, solution }: PrintedQuestion, renderText: RenderText): string {
  const chosenIndexes = getSelectedIndexes(answer);
  const correctIndexes: unknown[] = solution ? [solution.correct].flat() : [];
  const chosenClassName = solution ? 'incorrect' : 'chosen';

  const rows = options.map((option, index) => {
    const [isChosen, isCorrect] = [chosenIndexes.includes(index), correctIndexes.includes(index)];
    const labels = [isChosen && i18n.t('results.pdf.chosen'), isCorrect && i18n.t('results.pdf.correct')];
    const className = isCorrect ? 'correct' : isChosen ? chosenClassName : '';
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    return `<div class="option ${className}"><b>${letter}</b>${renderText(option)}<span class="figure">${labels.filter(Boolean).join(' · ')}</span></div>`;
  });
  return rows.join('');
}

function buildBlanksHtml(question: PrintedQuestion, renderText: RenderText): string {
  const { type, options, answer, blankCount, solution } = question;
  const renderChip = (index: number | null): string =>
    index === null ? '' : renderText(options[index] ?? '');
  const givenAnswers =
    type === 'fill'
      ? getBlankTexts(answer, blankCount).map(escapeHtml)
      : getBlankChipIndexes(answer, blankCount).map(renderChip);
  const keys = Array.isArray(solution?.correct) ? solution.correct : [];

  const rows = givenAnswers.map((givenAnswer, index) => {
    const answerCell = `<td>${givenAnswer || '—'}</td>`;
    const key = keys[index];
    if (key === undefined) return `<tr><td>${index + 1}</td>${answerCell}</tr>`;
    const keyHtml = Array.isArray(key)
      ? escapeHtml(key.join(i18n.t('question.alternativeSeparator')))
      : renderChip(key);
    const [className, symbol] = solution?.blankResults?.[index] ? ['correct', '✓'] : ['incorrect', '✗'];
    return `<tr class="${className}"><td>${index + 1} ${symbol}</td>${answerCell}<td>${keyHtml}</td></tr>`;
  });
  const headings = [i18n.t('results.pdf.blank'), i18n.t('results.pdf.chosen')];
  if (solution) headings.push(i18n.t('results.pdf.correct'));
  return `<div class="chips">${options.map((option) => renderText(option)).join('')}</div>
    <table class="answers"><tr class="secondary">${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr>${rows.join('')}</table>`;
}

function buildQuestionHtml(question: PrintedQuestion, index: number, renderText: RenderText): string {
  const { type, stem, marks, solution } = question;
  const hasBlanks = type === 'fill' || type === 'dragdrop';
  const details = [
    i18n.t('results.questionNumber', { number: index + 1 }),
    ...(solution ? [solution.topicName, formatDuration(solution.timeSec)] : []),
  ];
  const marksText = solution
    ? `${i18n.t(`results.outcomes.${solution.outcome}`)} · ${formatScore(solution.awardedMarks, marks)}`
    : i18n.t('common.marks', { count: marks });
  const explanation = solution?.explanation
    ? `<div class="explanation"><div class="secondary">${i18n.t('results.explanation')}</div>${renderText(solution.explanation)}</div>`
    : '';

  return `<section class="card">
    <div class="row">
      <span class="secondary">${escapeHtml(details.join(' · '))}</span>
      <span class="figure">${marksText}</span>
    </div>
    <div class="stem">${renderText(stem, hasBlanks)}</div>
    ${hasBlanks ? buildBlanksHtml(question, renderText) : buildChoicesHtml(question, renderText)}
    ${explanation}
  </section>`;
}

function listPrintedQuestions(content: ResultDocument['content']): PrintedQuestion[] {
  return 'answers' in content
    ? content.questions.map((question) => ({
        ...question,
        answer: content.answers[question.id] ?? null,
        solution: null,
      }))
    : content.questions.map((question) => ({ ...question, solution: question }));
}

function buildQuestionsHtml({ content, imageDataUris }: ResultDocument): string {
  const renderBlank = (blankNumber: number): string => `<span class="blank">${blankNumber}</span>`;
  const renderText: RenderText = (source, hasBlanks) =>
    renderRichTextHtml(source, content.assets, {
      imageDataUris,
      renderBlank: hasBlanks ? renderBlank : undefined,
    });
  return listPrintedQuestions(content)
    .map((question, index) => buildQuestionHtml(question, index, renderText))
    .join('');
}

export function buildResultHtml(resultDocument: ResultDocument): string {
  const { brand, result } = resultDocument;
  const releaseHtml = result.release.isReleased
    ? ''
    : `<p class="secondary">${escapeHtml(i18n.t('results.pdf.unreleased', { release: describeRelease(result.release) }))}</p>`;

  return buildPdfPage({
    brand,
    title: result.examTitle,
    details: [
      result.candidate.displayName,
      result.candidate.rollNumber ?? '',
      formatDateTimeWithZone(result.submittedAt),
      formatDuration(result.elapsedSec),
    ],
    bodyHtml: buildScoreSummaryHtml(result) + releaseHtml + buildQuestionsHtml(resultDocument),
    css: RICH_TEXT_CSS + QUESTION_CSS,
  });
}
