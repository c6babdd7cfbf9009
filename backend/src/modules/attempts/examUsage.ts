import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { examAssignments } from '../exams/tables.js';
import { listAssignments } from './assignments.js';
import { isGraded, type AttemptContext } from './queries.js';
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

/** True when at least one assigned candidate can see the exam's keys now. */
export async function hasReleasedAnswers(context: AttemptContext, examId: string): Promise<boolean> {
  const assignments = await listAssignments(context, eq(examAssignments.examId, examId));
  return assignments.some(
    ({ exam, release }) => exam.kind === 'online' && exam.publishedAt !== null && release.isReleased,
  );
}
