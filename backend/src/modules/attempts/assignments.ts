import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { examAssignments, exams, type ExamRow } from '../exams/tables.js';
import { isGraded, isOpen, type AttemptContext } from './queries.js';
import { dependsOnOtherAttempts, getRelease, type AttemptUsage, type Release } from './release.js';
import { attempts } from './tables.js';

/** One candidate's accommodations and attempt usage for one exam. */
export type Assignment = {
  exam: ExamRow;
  memberId: string;
  extraTimeMin: number;
  /** An open attempt keeps the proctoring that it started with. */
  isProctored: boolean;
  openAttemptId: string | null;
  usage: AttemptUsage;
  release: Release;
};

export const isAttemptOfAssignment = sql`${attempts.examId} = ${examAssignments.examId} AND ${attempts.memberId} = ${examAssignments.memberId}`;

export const openAttemptIdOfAssignment = sql<
  string | null
>`(SELECT ${attempts.id} FROM ${attempts} WHERE ${isAttemptOfAssignment} AND ${isOpen})`;

const isOpenAttemptProctored = sql<
  boolean | null
>`(SELECT ${attempts.isProctored} FROM ${attempts} WHERE ${isAttemptOfAssignment} AND ${isOpen})`;

function selectAssignments(transaction: Transaction, condition: SQL | undefined) {
  return transaction
    .select({
      exam: exams,
      assignment: examAssignments,
      usedAttemptCount: transaction.$count(attempts, and(isAttemptOfAssignment, isGraded)),
      openAttemptId: openAttemptIdOfAssignment,
      isOpenAttemptProctored,
    })
    .from(examAssignments)
    .innerJoin(exams, eq(exams.id, examAssignments.examId))
    .where(condition);
}

type AssignmentRow = Awaited<ReturnType<typeof selectAssignments>>[number];

/** A candidate's request passes the owner pool, because their role sees no one else's attempts. */
export async function findExamsWithOpenAttempts(
  transaction: Transaction,
  examIds: string[],
): Promise<Set<string>> {
  if (examIds.length === 0) return new Set();
  const openAttempts = transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.examId, exams.id), isOpen));
  const rows = await transaction
    .select({ id: exams.id })
    .from(exams)
    .where(and(isAnyOf(exams.id, examIds), exists(openAttempts)));
  return new Set(rows.map(({ id }) => id));
}

async function toAssignments(
  { dependencies, now }: AttemptContext,
  rows: AssignmentRow[],
): Promise<Assignment[]> {
  const examIds = new Set(
    rows.filter(({ exam }) => dependsOnOtherAttempts(exam, now)).map(({ exam }) => exam.id),
  );
  const examIdsWithOpenAttempts = await findExamsWithOpenAttempts(dependencies.database.owner, [...examIds]);

  return rows.map(({ exam, assignment, usedAttemptCount, openAttemptId, isOpenAttemptProctored }) => {
    const usage = {
      usedAttemptCount,
      allowedAttemptCount: exam.maxAttempts + assignment.extraAttemptCount,
      hasOpenAttempt: openAttemptId !== null,
      hasExamOpenAttempts: examIdsWithOpenAttempts.has(exam.id),
    };
    return {
      exam,
      memberId: assignment.memberId,
      extraTimeMin: assignment.extraTimeMin,
      isProctored: isOpenAttemptProctored ?? (exam.proctored && !assignment.isProctoringWaived),
      openAttemptId,
      usage,
      release: getRelease(exam, usage, now),
    };
  });
}

export async function listAssignmentsWithUsage(
  context: AttemptContext,
  ...conditions: (SQL | undefined)[]
): Promise<Assignment[]> {
  return toAssignments(context, await selectAssignments(context.transaction, and(...conditions)));
}

const getAssignmentQuery = definePreparedQuery((transaction) =>
  selectAssignments(
    transaction,
    and(
      eq(examAssignments.examId, sql.placeholder('examId')),
      eq(examAssignments.memberId, sql.placeholder('memberId')),
    ),
  ).prepare('select_assignment'),
);

export async function readAssignment(
  context: AttemptContext,
  { examId, memberId }: { examId: string; memberId: string },
): Promise<Assignment> {
  const rows = await getAssignmentQuery(context.transaction).execute({ examId, memberId });
  const [assignment] = await toAssignments(context, rows);
  if (!assignment) throw createNotFoundError(`assignment of member ${memberId} to exam`, examId);
  return assignment;
}
