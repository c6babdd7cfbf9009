import { createNotice, SkippedQuestionError } from '../notices.js';
import { createChoiceBody, type ConversionContext, type QuestionBody } from '../parsedQuestion.js';
import { BLANK_MARKER, numberBlankMarkers, UNDERSCORE_BLANK_PATTERN } from '../text/blanks.js';

/** An answer of a GIFT or Moodle XML question. `percent` is the share of the marks that it earns. */
export type WeightedAnswer = { text: string; percent: number; feedback: string };

// Moodle writes weights with five decimals.
const FULL_PERCENT = 99.999;

export function hasFullCredit({ percent }: WeightedAnswer): boolean {
  return percent >= FULL_PERCENT;
}

export function convertWeightedChoices(
  stem: string,
  allAnswers: WeightedAnswer[],
  isSingle: boolean,
  { warnings }: ConversionContext,
): QuestionBody {
  const answers = allAnswers.filter(({ text, percent }) => text !== '' || percent > 0);
  const creditedAnswers = answers.filter(({ percent }) => percent > 0);
  const correctAnswers = isSingle ? creditedAnswers.filter(hasFullCredit) : creditedAnswers;
  if (!creditedAnswers.every(hasFullCredit)) warnings.push(createNotice('partialCredit'));
  if (isSingle && answers.some(({ percent }) => percent < 0)) warnings.push(createNotice('negativeMarks'));
  const options = answers.map(({ text }) => text);
  const correctIndexes = answers.flatMap((answer, index) => (correctAnswers.includes(answer) ? [index] : []));
  return createChoiceBody(stem, options, correctIndexes, !isSingle);
}

/** In a Moodle short answer, `*` matches anything and `\*` is an asterisk. */
export function convertAcceptedAnswers(answers: WeightedAnswer[], { warnings }: ConversionContext): string[] {
  if (answers.some((answer) => answer.percent > 0 && !hasFullCredit(answer))) {
    warnings.push(createNotice('partialCredit'));
  }
  const acceptedAnswers = answers.filter(hasFullCredit).flatMap(({ text }) => {
    if (/(?<!\\)\*/.test(text)) warnings.push(createNotice('wildcard', text));
    const literalText = text
      .replace(/^\*|(?<!\\)\*$/g, '')
      .replaceAll('\\*', '*')
      .trim();
    return literalText === '' ? [] : [literalText];
  });
  if (acceptedAnswers.length === 0) throw new SkippedQuestionError('missingKey');
  return acceptedAnswers;
}

/** As in Moodle, a row of underscores in the stem is where the answer goes. */
export function createShortAnswerBody(stem: string, acceptedAnswers: string[]): QuestionBody {
  const hasOneGap = !stem.includes(BLANK_MARKER) && stem.match(UNDERSCORE_BLANK_PATTERN)?.length === 1;
  const markedStem = hasOneGap ? stem.replace(/\\?_{3,}/, BLANK_MARKER) : stem;
  return { type: 'fill', stem: numberBlankMarkers(markedStem), options: [], correct: [acceptedAnswers] };
}

/** Joins the general feedback and each answer's own feedback, labelled with that answer. */
export function composeExplanation(generalFeedback: string[], answers: WeightedAnswer[]): string {
  const answerFeedback = answers
    .filter(({ feedback }) => feedback !== '')
    .map(({ text, feedback }) => `${text === '*' ? 'Any other answer' : text} → ${feedback}`);
  return [...generalFeedback, ...answerFeedback].filter((text) => text !== '').join('\n\n');
}

/** Turns `$course$/top/Biology/Cells` into `Biology / Cells`. In a path, `//` is a literal slash. */
export function convertCategoryPath(path: string): string | null {
  const names = path
    .replace(/^\s*(?:\$\w+\$(?:\/|$))?(?:top(?:\/(?!\/)|\s*$))?/, '')
    .match(/(?:[^/]|\/\/)+/g)
    ?.map((name) => name.replaceAll('//', '/').trim())
    .filter((name) => name !== '');
  if (!names?.length) return null;
  const isCourseDefault = names.length > 1 && names[0]?.startsWith('Default for ');
  return names.slice(isCourseDefault ? 1 : 0).join(' / ');
}
