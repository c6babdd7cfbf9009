import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf, lockKey } from '../../db/queryHelpers.js';
import { ApiError, createFieldError, createNotFoundError, createVersionConflictError } from '../../errors.js';
import { buildContentAssets } from '../content/service.js';
import { examQuestions, exams } from '../exams/tables.js';
import { requireTopic } from '../topics/service.js';
import { findContentProblem } from './content.js';
import { getQuestion, loadQuestions } from './queries.js';
import type { Question, QuestionInput } from './schemas.js';
import { questions, questionVersions } from './tables.js';
import { appendVersions, insertQuestions, type QuestionDraft } from './versions.js';

function isRepeatedSave(current: Question, { version, ...content }: QuestionInput): boolean {
  return current.version === version + 1 && isDeepStrictEqual(current, { ...current, ...content });
}

/** Serializes edits, moves and deletions. Sorted, so that two selections cannot deadlock. */
async function lockQuestions(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .select({ id: questions.id })
    .from(questions)
    .where(isAnyOf(questions.id, ids))
    .orderBy(questions.id)
    .for('no key update');
}

async function buildDraft(
  { transaction }: MemberContext,
  id: string,
  input: QuestionInput,
): Promise<QuestionDraft> {
  const problem = findContentProblem(input);
  if (problem) throw createFieldError(problem.field, problem.code, problem.message);
  await requireTopic(transaction, input.topicId);

  return {
    ...input,
    id,
    promptAssets: await buildContentAssets(transaction, [input.stem, ...input.options]),
    solutionAssets: await buildContentAssets(transaction, [input.explanation, input.flashCard]),
  };
}

/** Saving a question that another author deleted restores it, so that the text is not lost. */
export async function saveQuestion(
  context: MemberContext,
  id: string,
  input: QuestionInput,
): Promise<Question> {
  const draft = await buildDraft(context, id, input);
  await context.transaction.execute(lockKey(`question:${id}`));
  await lockQuestions(context.transaction, [id]);
  const [current] = await loadQuestions(context, [id]);

  if (!current) {
    if (input.version !== 0) throw createNotFoundError('question', id);
    await insertQuestions(context, [draft]);
  } else if (current.version === input.version) {
    await appendVersions(context, [{ ...draft, version: current.version }]);
  } else if (isRepeatedSave(current, input)) {
    return current;
  } else {
    throw createVersionConflictError('question', current, input.version);
  }
  return getQuestion(context, id);
}

export async function moveQuestions(context: MemberContext, ids: string[], topicId: string): Promise<void> {
  await requireTopic(context.transaction, topicId);
  await lockQuestions(context.transaction, ids);
  const rows = await context.transaction
    .select({ version: questionVersions })
    .from(questions)
    .innerJoin(questionVersions, eq(questionVersions.id, questions.currentVersionId))
    .where(and(isAnyOf(questions.id, ids), isNull(questions.deletedAt)));

  const drafts = rows
    .filter(({ version }) => version.topicId !== topicId)
    .map(({ version }) => ({ ...version, id: version.questionId, topicId }));
  await appendVersions(context, drafts);
}

/** Deletes the questions that no published exam uses, also from drafts, and returns the IDs of the others. */
export async function deleteUnusedQuestions(
  { transaction, now }: MemberContext,
  ids: string[],
): Promise<string[]> {
  // Saving or publishing an exam holds a share lock on its questions, so neither can miss this deletion.
  await lockQuestions(transaction, ids);
  const usedRows = await transaction
    .selectDistinct({ id: examQuestions.questionId })
    .from(examQuestions)
    .innerJoin(exams, eq(exams.id, examQuestions.examId))
    .where(and(isAnyOf(examQuestions.questionId, ids), isNotNull(exams.publishedAt)));
  const usedIds = new Set(usedRows.map((row) => row.id));
  const unusedIds = ids.filter((id) => !usedIds.has(id));

  await transaction.update(questions).set({ deletedAt: now }).where(isAnyOf(questions.id, unusedIds));
  await transaction.delete(examQuestions).where(isAnyOf(examQuestions.questionId, unusedIds));
  return [...usedIds];
}

export async function deleteQuestion(context: MemberContext, id: string): Promise<void> {
  const keptIds = await deleteUnusedQuestions(context, [id]);
  if (keptIds.length > 0)
    throw new ApiError(409, 'question_in_use', `question ${id} is used by a published exam`);
}
