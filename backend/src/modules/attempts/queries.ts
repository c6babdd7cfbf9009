import { and, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { createNotFoundError } from '../../errors.js';
import type { Answer } from './answers.js';
import { attemptAnswers, attempts, type AttemptRow } from './tables.js';

/** What attempt services need from a request or a background job. */
export type AttemptContext = Pick<MemberContext, 'transaction' | 'dependencies' | 'now'>;

/** An attempt without its JSON columns, which grow with the question count. */
export type Attempt = Omit<AttemptRow, 'questionTimesSec' | 'bookmarks' | 'topicScores'>;

export type AnswersByQuestionId = Record<string, Answer>;

export type AnswersByAttemptId = Map<string, AnswersByQuestionId>;

export type ScoreUpdate = Pick<AttemptRow, 'id' | 'topicScores'> & { score: number };

const {
  questionTimesSec: _questionTimesSec,
  bookmarks: _bookmarks,
  topicScores: _topicScores,
  ...attemptColumns
} = getTableColumns(attempts);

export { attemptColumns };

export const isGraded = eq(attempts.mode, 'exam');
export const isOpen = sql`${isGraded} AND ${isNull(attempts.finalizedAt)}`;
export const isFinalized = sql`${isGraded} AND ${isNotNull(attempts.finalizedAt)}`;

const getAttemptQuery = definePreparedQuery((transaction) =>
  transaction
    .select()
    .from(attempts)
    .where(eq(attempts.id, sql.placeholder('id')))
    .prepare('select_attempt'),
);

export async function readAttempt(transaction: Transaction, id: string): Promise<AttemptRow> {
  const [attempt] = await getAttemptQuery(transaction).execute({ id });
  if (!attempt) throw createNotFoundError('attempt', id);
  return attempt;
}

/** Locks in ID order, so that two bulk operations cannot deadlock. */
export function lockAttempts(
  transaction: Transaction,
  ...conditions: (SQL | undefined)[]
): Promise<Attempt[]> {
  return transaction
    .select(attemptColumns)
    .from(attempts)
    .where(and(...conditions))
    .orderBy(attempts.id)
    .for('no key update');
}

export async function lockAttempt(transaction: Transaction, id: string): Promise<Attempt> {
  const [attempt] = await lockAttempts(transaction, eq(attempts.id, id));
  if (!attempt) throw createNotFoundError('attempt', id);
  return attempt;
}

const getAnswersQuery = definePreparedQuery((transaction) =>
  transaction
    .select({
      attemptId: attemptAnswers.attemptId,
      answers: sql<AnswersByQuestionId>`json_object_agg(${attemptAnswers.questionId}, ${attemptAnswers.answer})`,
    })
    .from(attemptAnswers)
    .where(
      and(
        sql`${attemptAnswers.attemptId} = ANY(${sql.placeholder('attemptIds')})`,
        isNotNull(attemptAnswers.answer),
      ),
    )
    .groupBy(attemptAnswers.attemptId)
    .prepare('select_attempt_answers'),
);

export async function readAnswers(
  transaction: Transaction,
  attemptIds: string[],
): Promise<AnswersByAttemptId> {
  if (attemptIds.length === 0) return new Map();
  const rows = await getAnswersQuery(transaction).execute({ attemptIds });
  return new Map(rows.map(({ attemptId, answers }) => [attemptId, answers]));
}

// The planner cannot count JSON rows. The `ids` parameter keeps these updates on the primary key.
const matchesSourceRow = sql`${attempts.id} = source.id AND ${attempts.id} = ANY(${sql.placeholder('ids')})`;

function toSourceRows(rows: readonly { id: string }[]): { ids: string[]; rows: string } {
  return { ids: rows.map(({ id }) => id), rows: JSON.stringify(rows) };
}

const getStoreTimersQuery = definePreparedQuery((transaction) =>
  transaction
    .update(attempts)
    .set({
      state: sql`source.state`,
      deadlineAt: sql`source."deadlineAt"`,
      resumesAt: sql`source."resumesAt"`,
      finalizedAt: sql`source."finalizedAt"`,
      allottedMs: sql`source."allottedMs"`,
      timerVersion: sql`source."timerVersion"`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('rows')}) AS source(
        id uuid, state text, "deadlineAt" timestamptz, "resumesAt" timestamptz,
        "finalizedAt" timestamptz, "allottedMs" bigint, "timerVersion" integer
      )`,
    )
    .where(matchesSourceRow)
    .prepare('update_attempt_timers'),
);

export async function storeTimers(transaction: Transaction, changed: readonly Attempt[]): Promise<void> {
  if (changed.length > 0) await getStoreTimersQuery(transaction).execute(toSourceRows(changed));
}

const getStoreScoresQuery = definePreparedQuery((transaction) =>
  transaction
    .update(attempts)
    .set({ score: sql`source.score`, topicScores: sql`source."topicScores"` })
    .from(
      sql`json_to_recordset(${sql.placeholder('rows')}) AS source(id uuid, score numeric, "topicScores" jsonb)`,
    )
    .where(matchesSourceRow)
    .prepare('update_attempt_scores'),
);

export async function storeScores(transaction: Transaction, updates: readonly ScoreUpdate[]): Promise<void> {
  if (updates.length > 0) await getStoreScoresQuery(transaction).execute(toSourceRows(updates));
}
