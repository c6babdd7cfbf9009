import { randomUUID } from 'node:crypto';
import { and, between, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockKey } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { questionContentSchema } from '../questions/schemas.js';
import { insertQuestions } from '../questions/versions.js';
import { ensureTopics, requireTopic } from '../topics/service.js';
import { splitIntoBatches } from './batches.js';
import { filterNewQuestions, findImport } from './queries.js';
import { questionImportItems, questionImports, type CommitResult, type StagedQuestion } from './tables.js';

const DEFAULT_TOPIC_NAME = 'Imported';
const MAX_TOPIC_NAME_LENGTH = 200;

async function listQuestionPositions(transaction: Transaction, importId: string): Promise<number[]> {
  const rows = await transaction
    .select({ position: questionImportItems.position })
    .from(questionImportItems)
    .where(and(eq(questionImportItems.importId, importId), ne(questionImportItems.status, 'skipped')))
    .orderBy(questionImportItems.position);
  return rows.map(({ position }) => position);
}

async function loadQuestions(
  transaction: Transaction,
  importId: string,
  positions: number[],
): Promise<StagedQuestion[]> {
  const isInBatch = between(questionImportItems.position, Math.min(...positions), Math.max(...positions));
  const rows = await transaction
    .select({ question: questionImportItems.question })
    .from(questionImportItems)
    .where(and(eq(questionImportItems.importId, importId), isInBatch))
    .orderBy(questionImportItems.position);
  return rows.flatMap(({ question }) => question ?? []);
}

/** A long category path is cut at its start, because its end is the specific part. */
function getTopicName({ topicName }: StagedQuestion): string {
  return [...(topicName ?? DEFAULT_TOPIC_NAME).replace(/\s+/g, ' ')]
    .slice(-MAX_TOPIC_NAME_LENGTH)
    .join('')
    .trim();
}

async function insertBatch(
  context: MemberContext,
  questions: StagedQuestion[],
  { unusedIds, defaultTopicId }: { unusedIds: string[]; defaultTopicId: string | undefined },
): Promise<void> {
  const getChosenTopicId = ({ topicName }: StagedQuestion) =>
    topicName === null ? defaultTopicId : undefined;
  const topicIds = await ensureTopics(
    context,
    questions.filter((question) => !getChosenTopicId(question)).map(getTopicName),
  );
  const drafts = questions.map((question) => ({
    ...questionContentSchema.parse(question),
    id: unusedIds.pop() ?? randomUUID(),
    topicId: getChosenTopicId(question) ?? topicIds.get(getTopicName(question)) ?? '',
    promptAssets: question.promptAssets,
    solutionAssets: question.solutionAssets,
  }));
  await insertQuestions(context, drafts);
}

/** Adds the staged questions that the bank does not have yet. Repeating it returns the first result. */
export async function commitImport(
  context: MemberContext,
  importId: string,
  defaultTopicId: string | undefined,
): Promise<CommitResult> {
  const { transaction, actor } = context;
  // Two imports of one file must not both find its questions missing from the bank.
  await transaction.execute(lockKey(`question-import:${actor.instituteId}`));
  const { result: earlierResult, mappingProblem } = await findImport(transaction, importId);
  if (earlierResult) return earlierResult;
  if (mappingProblem) {
    const message = `question import ${importId} has the mapping problem ${mappingProblem}; upload the file with columnMapping`;
    throw new ApiError(409, 'column_mapping_required', message);
  }
  if (defaultTopicId) await requireTopic(transaction, defaultTopicId);

  const positions = await listQuestionPositions(transaction, importId);
  // The bank lists questions of one instant by descending ID, so these keep the file's order.
  const unusedIds = positions.map(() => randomUUID()).sort();
  let createdCount = 0;
  for (const batch of splitIntoBatches(positions)) {
    const questions = await filterNewQuestions(
      transaction,
      await loadQuestions(transaction, importId, batch),
      new Set(),
    );
    await insertBatch(context, questions, { unusedIds, defaultTopicId });
    createdCount += questions.length;
  }

  const result = { createdCount, duplicateCount: positions.length - createdCount };
  await transaction.update(questionImports).set({ result }).where(eq(questionImports.id, importId));
  return result;
}
