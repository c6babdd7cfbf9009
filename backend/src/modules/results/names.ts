import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { createNotFoundError } from '../../errors.js';
import { members } from '../members/tables.js';
import { topics } from '../topics/tables.js';
import type { ResultCandidate } from './schemas.js';

export type GetTopicName = (topicId: string) => string;

export const candidateColumns = {
  id: members.id,
  displayName: members.displayName,
  rollNumber: members.rollNumber,
};

const getTopicsQuery = definePreparedQuery((transaction) =>
  transaction
    .select({ id: topics.id, name: topics.name })
    .from(topics)
    .where(sql`${topics.id} = ANY(${sql.placeholder('topicIds')})`)
    .prepare('select_topic_names'),
);

export async function readTopicNames(
  transaction: Transaction,
  rows: readonly { topicId: string }[],
): Promise<GetTopicName> {
  const topicIds = [...new Set(rows.map(({ topicId }) => topicId))];
  const topicRows = await getTopicsQuery(transaction).execute({ topicIds });
  const namesById = new Map(topicRows.map(({ id, name }) => [id, name]));
  return (topicId) => namesById.get(topicId) ?? '';
}

const getCandidateQuery = definePreparedQuery((transaction) =>
  transaction
    .select(candidateColumns)
    .from(members)
    .where(eq(members.id, sql.placeholder('memberId')))
    .prepare('select_result_candidate'),
);

export async function readCandidate(transaction: Transaction, memberId: string): Promise<ResultCandidate> {
  const [candidate] = await getCandidateQuery(transaction).execute({ memberId });
  if (!candidate) throw createNotFoundError('member', memberId);
  return candidate;
}
