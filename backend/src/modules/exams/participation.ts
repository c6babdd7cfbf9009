import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { hasReleasedAnswers, hasStartedAttempts } from '../attempts/examUsage.js';
import { attempts } from '../attempts/tables.js';
import { answerSheets, sheetResults } from '../sheets/tables.js';
import type { Exam } from './schemas.js';
import { examAssignments, type ExamRow } from './tables.js';

/** For a query on `examAssignments`: true when the candidate has an attempt or an answer sheet. */
export function hasParticipated(): SQL {
  const [hasAttempt, hasSheet] = [attempts, answerSheets].map(
    (table) =>
      sql`EXISTS (SELECT FROM ${table} WHERE ${table.examId} = ${examAssignments.examId} AND ${table.memberId} = ${examAssignments.memberId})`,
  );
  return sql`(${hasAttempt} OR ${hasSheet})`;
}

export async function hasParticipants(transaction: Transaction, examId: string): Promise<boolean> {
  return (
    (await transaction.$count(examAssignments, and(eq(examAssignments.examId, examId), hasParticipated()))) >
    0
  );
}

export async function getExamUsage(
  context: MemberContext,
  exam: ExamRow,
): Promise<Pick<Exam, 'isLocked' | 'hasReleasedAnswers'>> {
  const { transaction } = context;
  if (exam.kind === 'paper') {
    return {
      isLocked: (await transaction.$count(sheetResults, eq(sheetResults.examId, exam.id))) > 0,
      hasReleasedAnswers: false,
    };
  }
  return {
    isLocked: await hasStartedAttempts(transaction, exam.id),
    hasReleasedAnswers: await hasReleasedAnswers(context, exam.id),
  };
}
