import { and, count, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { examAssignments, exams } from '../exams/tables.js';
import {
  findExamsWithOpenAttempts,
  isAttemptOfAssignment,
  openAttemptIdOfAssignment,
} from './assignments.js';
import { isGraded, type AttemptContext } from './queries.js';
import { canSeeKey } from './release.js';
import { attempts } from './tables.js';

/** True once the exam's question list and scoring settings are fixed. */
export async function hasStartedAttempts(transaction: Transaction, examId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.examId, examId), isGraded))
    .limit(1);
  return rows.length > 0;
}

/** Returns one row per exam and distinct attempt usage, so that the rule runs per group and not per candidate. */
function groupAssignmentsByUsage(
  transaction: Transaction,
  examIds: string[],
  assignmentCondition: SQL | undefined,
) {
  const usages = transaction
    .select({
      examId: examAssignments.examId,
      extraAttemptCount: examAssignments.extraAttemptCount,
      usedAttemptCount:
        sql<number>`${transaction.$count(attempts, and(isAttemptOfAssignment, isGraded))}::integer`.as(
          'used_attempt_count',
        ),
      hasOpenAttempt: sql<boolean>`${openAttemptIdOfAssignment} IS NOT NULL`.as('has_open_attempt'),
    })
    .from(examAssignments)
    .innerJoin(exams, eq(exams.id, examAssignments.examId))
    .where(
      and(
        isAnyOf(exams.id, examIds),
        eq(exams.kind, 'online'),
        isNotNull(exams.publishedAt),
        assignmentCondition,
      ),
    )
    .as('usages');
  const { extraAttemptCount, usedAttemptCount, hasOpenAttempt } = usages;
  return transaction
    .select({ exam: exams, extraAttemptCount, usedAttemptCount, hasOpenAttempt, candidateCount: count() })
    .from(usages)
    .innerJoin(exams, eq(exams.id, usages.examId))
    .groupBy(exams.id, extraAttemptCount, sql`${usedAttemptCount}`, sql`${hasOpenAttempt}`);
}

/** Counts, per exam, the assigned candidates who can see its keys now. Exams with none are left out. */
export async function countCandidatesWithKey(
  { transaction, now }: AttemptContext,
  examIds: string[],
  assignmentCondition?: SQL,
): Promise<Map<string, number>> {
  const groups = await groupAssignmentsByUsage(transaction, examIds, assignmentCondition);
  const examIdsWithOpenAttempts = await findExamsWithOpenAttempts(transaction, examIds);

  const countsByExamId = new Map<string, number>();
  for (const { exam, extraAttemptCount, candidateCount, ...counts } of groups) {
    const usage = {
      ...counts,
      allowedAttemptCount: exam.maxAttempts + extraAttemptCount,
      hasExamOpenAttempts: examIdsWithOpenAttempts.has(exam.id),
    };
    if (canSeeKey(exam, usage, now))
      countsByExamId.set(exam.id, (countsByExamId.get(exam.id) ?? 0) + candidateCount);
  }
  return countsByExamId;
}

/** True when at least one assigned candidate can see the exam's keys now. */
export async function hasReleasedAnswers(context: AttemptContext, examId: string): Promise<boolean> {
  return (await countCandidatesWithKey(context, [examId])).has(examId);
}
