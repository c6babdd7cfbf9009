import { and, eq, isNull, lte, not, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../db/queryHelpers.js';
import type { MailMessage } from '../../mail/mailer.js';
import { examAssignments, exams } from '../exams/tables.js';
import { enqueueMail } from '../outbox/service.js';
import { listAssignmentsWithUsage, type Assignment } from './assignments.js';
import { isFinalized, type AttemptContext } from './queries.js';
import { listRecipients, type Recipient } from './recipients.js';
import { getRelease } from './release.js';
import { attempts } from './tables.js';

const BATCH_SIZE = 500;

type ClaimedAttempt = {
  id: string;
  examId: string;
  memberId: string;
  attemptNumber: number;
  finalizedAt: Date | null;
};

/** Claims finalized attempts of closed exams with no open attempt: there every setting has released. */
function claimAttempts({ transaction, now }: AttemptContext): Promise<ClaimedAttempt[]> {
  const others = alias(attempts, 'others');
  const openAttempts = transaction
    .select({ id: others.id })
    .from(others)
    .where(and(eq(others.examId, exams.id), eq(others.mode, 'exam'), isNull(others.finalizedAt)));
  const { id, examId, memberId, attemptNumber, finalizedAt } = attempts;
  return transaction
    .select({ id, examId, memberId, attemptNumber, finalizedAt })
    .from(attempts)
    .innerJoin(exams, eq(exams.id, attempts.examId))
    .where(
      and(isFinalized, not(attempts.isReleaseNotified), lte(exams.closesAt, now), notExists(openAttempts)),
    )
    .limit(BATCH_SIZE)
    .for('no key update', { of: attempts, skipLocked: true });
}

/** One notice per candidate, and none when the review opened as soon as they finished. */
function needsNotice(attempt: ClaimedAttempt, { exam, usage }: Assignment): boolean {
  if (attempt.attemptNumber !== usage.usedAttemptCount || !attempt.finalizedAt) return false;
  return !getRelease(exam, { ...usage, hasExamOpenAttempts: true }, attempt.finalizedAt).isReleased;
}

function composeReleaseMail({ email, displayName, examTitle, instituteName }: Recipient): MailMessage {
  return {
    recipient: email,
    subject: `The answers to ${examTitle} are ready`,
    body: [
      `Hello ${displayName},`,
      `You can now see the correct answers and explanations for ${examTitle}.`,
      'Open Results in Markwell and choose Review.',
      instituteName,
    ].join('\n\n'),
  };
}

/** Queues one batch of release emails. Returns true when more may be due. */
export async function queueReleaseNotices(context: AttemptContext): Promise<boolean> {
  const { transaction, now } = context;
  const claimed = await claimAttempts(context);
  if (claimed.length === 0) return false;

  const assignments = await listAssignmentsWithUsage(
    context,
    isAnyOf(
      examAssignments.examId,
      claimed.map(({ examId }) => examId),
    ),
    isAnyOf(
      examAssignments.memberId,
      claimed.map(({ memberId }) => memberId),
    ),
  );
  const assignmentsByKey = new Map(assignments.map((each) => [`${each.exam.id}:${each.memberId}`, each]));
  const dueAttempts = claimed.filter((attempt) => {
    const assignment = assignmentsByKey.get(`${attempt.examId}:${attempt.memberId}`);
    return assignment && needsNotice(attempt, assignment);
  });

  const recipients = await listRecipients(
    transaction,
    dueAttempts.map(({ id }) => id),
  );
  await enqueueMail(transaction, recipients.map(composeReleaseMail), now);
  await transaction
    .update(attempts)
    .set({ isReleaseNotified: true })
    .where(
      isAnyOf(
        attempts.id,
        claimed.map(({ id }) => id),
      ),
    );
  return claimed.length === BATCH_SIZE;
}
