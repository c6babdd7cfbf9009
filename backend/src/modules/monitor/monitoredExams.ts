import { and, eq, exists, getTableColumns, gt, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../db/pagination.js';
import { createNotFoundError } from '../../errors.js';
import { attempts } from '../attempts/tables.js';
import { examAssignments, exams, type ExamRow } from '../exams/tables.js';
import type { LiveExam } from './schemas.js';

const isMonitorable = and(eq(exams.kind, 'online'), isNotNull(exams.publishedAt));

export async function requireMonitoredExam({ transaction }: MemberContext, examId: string): Promise<ExamRow> {
  const [exam] = await transaction
    .select()
    .from(exams)
    .where(and(eq(exams.id, examId), isMonitorable));
  if (!exam) throw createNotFoundError('published online exam', examId);
  return exam;
}

/** An exam is live inside its window, and after it for as long as an attempt is open. */
export async function listLiveExams(
  { transaction, now }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<LiveExam>> {
  const after = decodeCursor(cursor, instantCursorSchema);
  const isExamAttempt = and(eq(attempts.examId, exams.id), eq(attempts.mode, 'exam'));
  const isInProgress = inArray(attempts.state, ['inProgress', 'paused']);
  const openAttempts = transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(isExamAttempt, isNull(attempts.finalizedAt)));
  const counts = transaction
    .select({
      inProgressCount: sql`count(*) FILTER (WHERE ${isInProgress})`.mapWith(Number).as('in_progress_count'),
      startedCount: sql`count(DISTINCT ${attempts.memberId})`.mapWith(Number).as('started_count'),
    })
    .from(attempts)
    .where(isExamAttempt)
    .as('counts');

  const rows = await transaction
    .select({
      ...getTableColumns(exams),
      assignedCount: transaction.$count(examAssignments, eq(examAssignments.examId, exams.id)),
      inProgressCount: counts.inProgressCount,
      startedCount: counts.startedCount,
    })
    .from(exams)
    .crossJoinLateral(counts)
    .where(
      and(
        isMonitorable,
        lte(exams.opensAt, now),
        or(gt(exams.closesAt, now), exists(openAttempts)),
        after && sql`(${exams.closesAt}, ${exams.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(exams.closesAt, exams.id)
    .limit(limit + 1);

  const liveExams = rows.map((row) => ({ ...row, submittedCount: row.startedCount - row.inProgressCount }));
  return createPage(liveExams, limit, (exam) => [exam.closesAt, exam.id]);
}
