import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import type { ExamRow } from '../exams/tables.js';
import { members } from '../members/tables.js';
import { enqueueMail } from '../outbox/service.js';
import { sheetResults } from './tables.js';

const RESULT_MAIL_TEXTS = {
  released: (title: string) => ({
    subject: `Your result for ${title} is ready`,
    text: `Your answer sheet for ${title} has been corrected.`,
  }),
  amended: (title: string) => ({
    subject: `Your result for ${title} was amended`,
    text: `An examiner has amended the correction of your answer sheet for ${title}.`,
  }),
};

export async function hasCorrectedSheets(transaction: Transaction, examId: string): Promise<boolean> {
  const rows = await transaction
    .select({ sheetId: sheetResults.sheetId })
    .from(sheetResults)
    .where(eq(sheetResults.examId, examId))
    .limit(1);
  return rows.length > 0;
}

export async function notifyCandidates(
  { transaction, now }: MemberContext,
  exam: ExamRow,
  memberIds: string[],
  event: keyof typeof RESULT_MAIL_TEXTS,
): Promise<void> {
  const recipients = await transaction
    .select({ email: members.email, displayName: members.displayName })
    .from(members)
    .where(and(isAnyOf(members.id, memberIds), eq(members.status, 'active')));
  const { subject, text } = RESULT_MAIL_TEXTS[event](exam.title);
  const messages = recipients.map(({ email, displayName }) => ({
    recipient: email,
    subject,
    body: `Hello ${displayName},\n\n${text} Open Results in Markwell to see your marks and the examiner's comments.`,
  }));
  await enqueueMail(transaction, messages, now);
}

export async function releaseHeldResults(context: MemberContext, exam: ExamRow): Promise<void> {
  const releasedRows = await context.transaction
    .update(sheetResults)
    .set({ releasedAt: context.now })
    .where(and(eq(sheetResults.examId, exam.id), isNull(sheetResults.releasedAt)))
    .returning({ memberId: sheetResults.memberId });
  const memberIds = releasedRows.map((row) => row.memberId);
  await notifyCandidates(context, exam, memberIds, 'released');
}
