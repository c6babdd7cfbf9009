import { ApiError } from '../../errors.js';
import { findAnswerError } from './answers.js';
import type { Attempt } from './queries.js';
import type { QuestionSet } from './questionSets.js';
import type { AnswerChange, ChangesRequest, Progress } from './schemas.js';

function validateAnswers({ questionsById }: QuestionSet, changes: AnswerChange[]): void {
  const failures = changes.flatMap(({ questionId, answer }, index) => {
    const question = questionsById.get(questionId);
    const error = question
      ? findAnswerError(question, answer)
      : `question ${questionId} is not in the attempt`;
    return error ? [{ path: `answers.${index}`, error }] : [];
  });
  const [firstFailure] = failures;
  if (!firstFailure) return;

  const fields = Object.fromEntries(failures.map(({ path }) => [path, 'invalid']));
  throw new ApiError(400, 'invalid_answer', `${firstFailure.path}: ${firstFailure.error}`, { fields });
}

function validateProgress(attempt: Attempt, { questionsById }: QuestionSet, progress: Progress): void {
  const { bookmarks, currentQuestionIndex, timePerQ } = progress;
  if (bookmarks.length > 0 && !attempt.allowBookmark) {
    throw new ApiError(403, 'bookmarks_not_allowed', `attempt ${attempt.id} has allowBookmark false`);
  }
  if (currentQuestionIndex >= attempt.questionCount) {
    const message = `currentQuestionIndex ${currentQuestionIndex} is out of range for ${attempt.questionCount} questions`;
    throw new ApiError(400, 'invalid_progress', message);
  }
  const unknownId = [...Object.keys(timePerQ), ...bookmarks].find((id) => !questionsById.has(id));
  if (unknownId) throw new ApiError(400, 'invalid_progress', `question ${unknownId} is not in the attempt`);
}

export function validateChanges(
  attempt: Attempt,
  questionSet: QuestionSet,
  { answers, progress }: ChangesRequest,
): void {
  validateAnswers(questionSet, answers);
  if (progress) validateProgress(attempt, questionSet, progress);
}
