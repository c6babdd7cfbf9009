import { i18n } from '../../i18n';
import { isApiError, listRefusedItems } from '../../lib/apiError';
import type { Exam } from '../../lib/examsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { truncateText } from '../../utils/text';
import { removeRefusedAudience } from './audience';
import type { ExamFormValues, PickedQuestion } from './examForm';

const MAX_QUOTED_QUESTION_COUNT = 3;
const MAX_QUOTED_STEM_LENGTH = 60;

/** The server's version that the form's edits apply to. `exam` is undefined until a new exam is saved. */
export type BaseVersion = { exam: Exam | undefined; values: ExamFormValues };

/** The changes to the form and its base after which a refused save can succeed, and their explanation. */
export type SaveRecovery = { message: string; changes?: Partial<ExamFormValues>; base?: BaseVersion };

function describeDeletedQuestions(questions: PickedQuestion[]): string {
  const quotes = questions
    .slice(0, MAX_QUOTED_QUESTION_COUNT)
    .map(({ stem }) => `“${truncateText(summarizeRichText(stem), MAX_QUOTED_STEM_LENGTH)}”`);
  return [i18n.t('exams.recovery.questions', { count: questions.length }), ...quotes].join('\n');
}

/** Returns null unless `error` comes from a change that someone else made while the builder was open. */
export function findSaveRecovery(
  error: unknown,
  sentValues: ExamFormValues,
  base: BaseVersion,
): SaveRecovery | null {
  if (isApiError(error, 'not_found')) {
    return { message: i18n.t('exams.recovery.deleted'), base: { ...base, exam: undefined } };
  }

  if (isApiError(error, 'exam_locked') && base.exam) {
    const { questions, passPercent, negativeMarkPercent } = base.values;
    return {
      message: i18n.t('exams.recovery.locked'),
      changes: { questions, passPercent, negativeMarkPercent },
      base: { ...base, exam: { ...base.exam, isLocked: true } },
    };
  }

  const deletedQuestions = listRefusedItems(error, 'questionIds', sentValues.questions);
  if (deletedQuestions.length > 0) {
    return {
      message: describeDeletedQuestions(deletedQuestions),
      changes: { questions: sentValues.questions.filter((question) => !deletedQuestions.includes(question)) },
    };
  }

  const audience = removeRefusedAudience(error, sentValues.audience);
  return audience && { message: i18n.t('exams.recovery.audience'), changes: { audience } };
}
