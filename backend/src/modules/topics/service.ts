import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { ensureNamedRows } from '../../db/namedRows.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import { lessons } from '../lessons/tables.js';
import { questions } from '../questions/tables.js';
import type { Topic } from './schemas.js';
import { topics } from './tables.js';

function selectTopics(transaction: Transaction, condition: SQL | undefined, limit: number): Promise<Topic[]> {
  const questionCount = transaction.$count(
    questions,
    and(eq(questions.topicId, topics.id), isNull(questions.deletedAt)),
  );
  return transaction
    .select({ id: topics.id, name: topics.name, questionCount })
    .from(topics)
    .where(and(isNull(topics.deletedAt), condition))
    .orderBy(topics.name)
    .limit(limit);
}

export async function listTopics(
  transaction: Transaction,
  { cursor, limit }: PageQuery,
): Promise<Page<Topic>> {
  const afterName = decodeCursor(cursor, z.string());
  const rows = await selectTopics(
    transaction,
    afterName ? sql`${topics.name} > ${afterName}` : undefined,
    limit + 1,
  );
  return createPage(rows, limit, (topic) => topic.name);
}

export async function requireTopic(transaction: Transaction, topicId: string): Promise<void> {
  if ((await transaction.$count(topics, and(eq(topics.id, topicId), isNull(topics.deletedAt)))) === 0) {
    throw createFieldError('topicId', 'unknown_topic', `topic ${topicId} does not exist`);
  }
}

export async function saveTopic(
  { transaction, actor }: MemberContext,
  id: string,
  name: string,
): Promise<Topic> {
  const hasSameName = and(
    sql`lower(${topics.name}) = lower(${name})`,
    isNull(topics.deletedAt),
    ne(topics.id, id),
  );
  if ((await transaction.$count(topics, hasSameName)) > 0) {
    throw new ApiError(409, 'topic_exists', `another topic is named "${name}"`, {
      fields: { name: 'topic_exists' },
    });
  }

  await transaction.insert(topics).values({ id, instituteId: actor.instituteId, name }).onConflictDoNothing();
  await transaction.update(topics).set({ name }).where(eq(topics.id, id));
  const [topic] = await selectTopics(transaction, eq(topics.id, id), 1);
  if (!topic) throw createNotFoundError('topic', id);
  return topic;
}

export function ensureTopics(context: MemberContext, names: readonly string[]): Promise<Map<string, string>> {
  return ensureNamedRows(context, topics, names, isNull(topics.deletedAt));
}

export async function deleteTopic({ transaction, now }: MemberContext, id: string): Promise<void> {
  const [topic] = await selectTopics(transaction, eq(topics.id, id), 1);
  if (!topic) return;
  const lessonCount = await transaction.$count(lessons, eq(lessons.topicId, id));
  if (topic.questionCount + lessonCount > 0) {
    throw new ApiError(
      409,
      'topic_in_use',
      `topic ${id} has ${topic.questionCount} questions and ${lessonCount} lessons`,
    );
  }
  await transaction.update(topics).set({ deletedAt: now }).where(eq(topics.id, id));
}
