import type { MemberContext } from '../../context.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { signContentAssets } from '../content/assets.js';
import { findAnswerError, type Answer } from './answers.js';
import { readAssignment, type Assignment } from './assignments.js';
import { markQuestions, readCorrections } from './marking.js';
import { readAttempt } from './queries.js';
import { loadQuestionSet } from './questionSets.js';
import { isLearnModeAvailable } from './release.js';
import { toSolution } from './responses.js';
import type { LearnCard } from './schemas.js';

type RevealRequest = { attemptId: string; questionId: string; answer: Answer | null };

export function requireLearnMode({ exam, usage, release }: Assignment, now: Date): void {
  if (isLearnModeAvailable(exam, usage, now)) return;
  const message = `exam ${exam.id} has learnModeAvailability ${exam.learnModeAvailability} and isReleased ${release.isReleased}`;
  throw new ApiError(403, 'learn_mode_unavailable', message);
}

/** Availability is checked on every call, because an exam-mode attempt may have started since. */
export async function revealLearnCard(
  context: MemberContext,
  { attemptId, questionId, answer }: RevealRequest,
): Promise<LearnCard> {
  const { database } = context.dependencies;
  const attempt = await readAttempt(context.transaction, attemptId);
  if (attempt.mode !== 'learn') {
    throw new ApiError(403, 'learn_mode_unavailable', `attempt ${attemptId} has mode ${attempt.mode}`);
  }
  requireLearnMode(await readAssignment(context, attempt), context.now);

  const questionSet = await loadQuestionSet(database, attempt.questionSetId);
  const records = await readCorrections(database.owner, [attempt.examId]);
  // Full marks for everyone would tell a learner that any answer is right.
  const keyRecords = records.filter(({ correction }) => correction.kind !== 'fullMarks');
  const answers = answer === null ? {} : { [questionId]: answer };
  const marked = markQuestions(attempt, questionSet, answers, keyRecords).find(
    ({ question }) => question.id === questionId,
  );
  if (!marked) throw createNotFoundError('question', questionId);

  const answerError = findAnswerError(marked.question, answer);
  if (answerError) throw new ApiError(400, 'invalid_answer', answerError, { fields: { answer: 'invalid' } });

  const { flashCard, solutionAssets } = marked.question;
  return { ...toSolution(marked), flashCard, assets: signContentAssets(solutionAssets, context.signFileUrl) };
}
