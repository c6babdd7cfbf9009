import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { exams } from '../exams/tables.js';
import { institutes } from '../institutes/tables.js';
import { members } from '../members/tables.js';
import { attempts } from './tables.js';

export type Recipient = {
  attemptId: string;
  email: string;
  displayName: string;
  examTitle: string;
  instituteName: string;
};

/** Returns the owner of each attempt, except those who were removed or have deleted their account. */
export function listRecipients(transaction: Transaction, attemptIds: string[]): Promise<Recipient[]> {
  return transaction
    .select({
      attemptId: attempts.id,
      email: members.email,
      displayName: members.displayName,
      examTitle: exams.title,
      instituteName: institutes.name,
    })
    .from(attempts)
    .innerJoin(members, eq(members.id, attempts.memberId))
    .innerJoin(exams, eq(exams.id, attempts.examId))
    .innerJoin(institutes, eq(institutes.id, attempts.instituteId))
    .where(and(isAnyOf(attempts.id, attemptIds), eq(members.status, 'active'), isNotNull(members.userId)));
}
