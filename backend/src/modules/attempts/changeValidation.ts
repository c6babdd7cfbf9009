import { ApiError } from '../../errors.js';
import { findAnswerError } from './answers.js';
import type { PinnedSettings } from './pinnedSettings.js';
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

function validateProgress({ questionSet, allowBookmark }: PinnedSettings, progress: Progress): void {
  const { questionsById } = questionSet;
  const { bookmarks, currentQuestionIndex, timePerQ } = progress;
  if (bookmarks.length > 0 && !allowBookmark) {
    throw new ApiError(
      403,
      'bookmarks_not_allowed',
      'bookmarks must be empty, because allowBookmark is false',
    );
  }
  if (currentQuestionIndex >= questionsById.size) {
    const message = `currentQuestionIndex ${currentQuestionIndex} is out of range for ${questionsById.size} questions`;
    throw new ApiError(400, 'invalid_progress', message);
  }
  const unknownId = [...Object.keys(timePerQ), ...bookmarks].find((id) => !questionsById.has(id));
  if (unknownId !== undefined)
    throw new ApiError(400, 'invalid_progress', `question ${unknownId} is not in the attempt`);
}

export function validateChanges(settings: PinnedSettings, { answers, progress }: ChangesRequest): void {
  validateAnswers(settings.questionSet, answers);
  if (progress) validateProgress(settings, progress);
}
