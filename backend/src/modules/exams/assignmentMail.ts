import { and } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { findInstitute } from '../institutes/service.js';
import { members } from '../members/tables.js';
import { enqueueMail } from '../outbox/service.js';
import { hasExamStatus } from './status.js';
import { exams, type ExamRow } from './tables.js';

// The server does not know a recipient's time zone, so the message names the zone and points to the app.
const utcFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function composeMessage(instituteName: string, exam: ExamRow): { subject: string; body: string } {
  return {
    subject: `New exam: ${exam.title}`,
    body: [
      `${instituteName} assigned you "${exam.title}".`,
      '',
      `Opens: ${utcFormat.format(exam.opensAt)} UTC`,
      `Closes: ${utcFormat.format(exam.closesAt)} UTC`,
      '',
      'Open the Markwell app for the rules and the times in your own time zone.',
    ].join('\n'),
  };
}

/** Tells candidates of their new assignments, except to drafts and closed exams. */
export async function sendAssignmentMail(
  { transaction, actor, now }: MemberContext,
  assignments: readonly { examId: string; memberId: string }[],
): Promise<void> {
  const examIds = [...new Set(assignments.map(({ examId }) => examId))];
  const examRows = await transaction
    .select()
    .from(exams)
    .where(and(isAnyOf(exams.id, examIds), hasExamStatus('published', now)));
  if (examRows.length === 0) return;

  const institute = await findInstitute(transaction, actor.instituteId);
  const messagesByExamId = new Map(examRows.map((exam) => [exam.id, composeMessage(institute.name, exam)]));
  const memberIds = assignments.map(({ memberId }) => memberId);
  const memberRows = await transaction
    .select({ id: members.id, email: members.email })
    .from(members)
    .where(isAnyOf(members.id, memberIds));
  const emailsByMemberId = new Map(memberRows.map(({ id, email }) => [id, email]));

  const messages = assignments.flatMap(({ examId, memberId }) => {
    const [message, recipient] = [messagesByExamId.get(examId), emailsByMemberId.get(memberId)];
    return message && recipient ? [{ ...message, recipient }] : [];
  });
  await enqueueMail(transaction, messages, now);
}
