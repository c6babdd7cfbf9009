import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { countBlanks, findAnswerError, type AnswerKey, type KeyedQuestion } from '../attempts/answers.js';
import type { Correction } from '../attempts/corrections.js';
import { getAnswerKey } from '../attempts/questionSets.js';
import { examQuestions } from '../exams/tables.js';
import { questionVersions } from '../questions/tables.js';
import type { RegradePreviewRequest } from './schemas.js';

function isTextKey(correct: AnswerKey['correct']): correct is string[][] {
  return Array.isArray(correct) && correct.every(Array.isArray);
}

function findKeyError(question: KeyedQuestion, correct: AnswerKey['correct']): string | null {
  const isFill = question.key.type === 'fill';
  if (!isTextKey(correct))
    return isFill ? 'a fill question needs accepted strings per blank' : findAnswerError(question, correct);
  if (!isFill) return `a ${question.key.type} question needs option indexes`;
  const blankCount = countBlanks(question.key);
  return correct.length === blankCount
    ? null
    : `key has ${correct.length} entries, question has ${blankCount} blanks`;
}

async function readQuestionVersion(
  transaction: Transaction,
  questionId: string,
  version: number,
): Promise<KeyedQuestion> {
  const [row] = await transaction
    .select()
    .from(questionVersions)
    .where(and(eq(questionVersions.questionId, questionId), eq(questionVersions.version, version)));
  if (!row) throw createNotFoundError(`version ${version} of question`, questionId);
  return { ...row, key: getAnswerKey(row) };
}

/** Checks the request against the exam and the question version that it names, and returns what to store. */
export async function buildCorrection(
  transaction: Transaction,
  examId: string,
  { questionId, change }: RegradePreviewRequest,
): Promise<Correction> {
  const useCount = await transaction.$count(
    examQuestions,
    and(eq(examQuestions.examId, examId), eq(examQuestions.questionId, questionId)),
  );
  if (useCount === 0) throw createNotFoundError(`question ${questionId} of exam`, examId);
  if (change.kind === 'fullMarks') return change;

  const question = await readQuestionVersion(transaction, questionId, change.questionVersion);
  if (change.kind === 'acceptedAnswer') {
    const { kind, blankIndex, text } = change;
    if (question.key.type === 'fill' && blankIndex < countBlanks(question.key))
      return { kind, blankIndex, text };
    throw createFieldError(
      'change.blankIndex',
      'invalid',
      `question ${questionId} has no text blank with index ${blankIndex}`,
    );
  }

  const keyError = findKeyError(question, change.correct);
  if (keyError) throw createFieldError('change.correct', 'invalid', keyError);
  const key = getAnswerKey({ type: question.key.type, correct: change.correct });
  return { kind: 'key', key, options: question.options };
}
