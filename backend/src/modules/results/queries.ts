import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { calculatePercent } from '../attempts/marks.js';
import { isFinalized } from '../attempts/queries.js';
import type { TopicScore } from '../attempts/scoring.js';
import { attempts } from '../attempts/tables.js';
import type { AttemptState } from '../attempts/timer.js';
import { exams } from '../exams/tables.js';
import { answerSheets, sheetResults, type SheetRow } from '../sheets/tables.js';

/** A finalized exam-mode attempt or an answer sheet. */
export type Result = {
  id: string;
  examId: string;
  memberId: string;
  state: AttemptState | SheetRow['state'];
  completedAt: Date;
  /** Null for a sheet that awaits correction, or whose held marks row-level security hides. */
  score: number | null;
  percent: number | null;
  totalMarks: number;
  topicScores: TopicScore[];
};

export type ScoredResult = Result & { score: number; percent: number };

type ResultFilter = {
  examIds?: string[];
  memberIds?: string[];
  /** The sort key of the last result of the previous page. */
  before?: [completedAt: string, id: string] | undefined;
  limit?: number;
};

type FilteredColumns = Record<'id' | 'examId' | 'memberId' | 'completedAt', SQLWrapper>;

function matchFilter(
  columns: FilteredColumns,
  { examIds, memberIds, before }: ResultFilter,
): SQL | undefined {
  return and(
    examIds && isAnyOf(columns.examId, examIds),
    memberIds && isAnyOf(columns.memberId, memberIds),
    before && sql`(${columns.completedAt}, ${columns.id}) < (${before[0]}::timestamptz, ${before[1]}::uuid)`,
  );
}

function selectAttemptResults(transaction: Transaction, filter: ResultFilter) {
  const { id, examId, memberId, score, totalMarks, topicScores } = attempts;
  const completedAt = sql`least(${attempts.finalizedAt}, ${attempts.deadlineAt})`.mapWith(attempts.startedAt);
  const state = sql<Result['state']>`${attempts.state}`;
  return transaction
    .select({
      id,
      examId,
      memberId,
      state,
      completedAt: completedAt.as('completed_at'),
      score,
      totalMarks,
      topicScores,
    })
    .from(attempts)
    .where(and(isFinalized, matchFilter({ id, examId, memberId, completedAt }, filter)));
}

function selectSheetResults(transaction: Transaction, filter: ResultFilter) {
  const { id, examId, memberId, state, uploadedAt: completedAt } = answerSheets;
  return transaction
    .select({
      id,
      examId,
      memberId,
      state: sql<Result['state']>`${state}`,
      completedAt,
      score: sheetResults.totalScore,
      // A join here can be planned as one scan of all sheets per exam.
      totalMarks: sql<number>`(SELECT ${exams.paperTotalMarks} FROM ${exams} WHERE ${exams.id} = ${examId})`,
      topicScores: sql<TopicScore[]>`coalesce(${sheetResults.topicScores}, '[]')`,
    })
    .from(answerSheets)
    .leftJoin(sheetResults, eq(sheetResults.sheetId, id))
    .where(matchFilter({ id, examId, memberId, completedAt }, filter));
}

/** Returns online and paper results together, newest first. */
export async function listResults(transaction: Transaction, filter: ResultFilter): Promise<Result[]> {
  const query = unionAll(selectAttemptResults(transaction, filter), selectSheetResults(transaction, filter))
    .orderBy(desc(sql`completed_at`), desc(sql`id`))
    .$dynamic();
  const rows = await (filter.limit === undefined ? query : query.limit(filter.limit));
  return rows.map((row) =>
    Object.assign(row, { percent: row.score === null ? null : calculatePercent(row.score, row.totalMarks) }),
  );
}

export function isScored(result: Result): result is ScoredResult {
  return result.score !== null;
}
