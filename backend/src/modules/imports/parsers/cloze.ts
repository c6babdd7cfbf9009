import { BLANK_MARKER } from '../text/blanks.js';

/** Tags the questions of our own export, whose Markdown and cloze gaps are read back exactly. */
export const EXPORT_TAG = 'markwell';

/** Moodle numbers blanks by position. This element keeps another order, as in `[[2]] … [[1]]`. */
export const BLANK_ORDER_ELEMENT = 'blankorder';

const GAP_PATTERN = /\{\d*:SHORTANSWER:((?:\\[^]|[^\\{}])+)\}/g;
const GAP_ANSWER_PATTERN = /(?:^|~)=((?:\\[^]|[^\\~])+)/g;

/** Formats one blank of a Moodle cloze question. */
export function formatClozeGap(acceptedAnswers: string[]): string {
  const answers = acceptedAnswers.map((answer) => `=${answer.replace(/[\\{}#~/"*]/g, '\\$&')}`);
  return `{1:SHORTANSWER:${answers.join('~')}}`;
}

/** The inverse of formatClozeGap: replaces each gap with a blank marker and returns its accepted answers. */
export function extractClozeGaps(text: string): { text: string; acceptedAnswers: string[][] } {
  const acceptedAnswers: string[][] = [];
  const markedText = text.replace(GAP_PATTERN, (_gap, answers: string) => {
    acceptedAnswers.push(
      [...answers.matchAll(GAP_ANSWER_PATTERN)].map(([, answer = '']) => answer.replace(/\\([^])/g, '$1')),
    );
    return BLANK_MARKER;
  });
  return { text: markedText, acceptedAnswers };
}
