import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { lockKey } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { examAssignments } from '../exams/tables.js';
import { readAssignment } from './assignments.js';
import { logEvents } from './events.js';
import { isOpen, lockAttempt, lockAttempts } from './queries.js';
import { canSeeKey } from './release.js';
import { attempts, examGrants } from './tables.js';
import { endTimer, extendTimer } from './timer.js';
import { transitionAttempt, transitionAttempts } from './transitions.js';

type Grant = { grantId: string; examId: string };

/** Runs `applyGrant` once per grant ID, and returns the attempt count of that one run. */
async function applyGrantOnce(
  { transaction, actor }: MemberContext,
  { grantId, examId }: Grant,
  applyGrant: () => Promise<number>,
): Promise<number> {
  await transaction.execute(lockKey(`exam-grant:${grantId}`));
  const [applied] = await transaction
    .select()
    .from(examGrants)
    .where(and(eq(examGrants.examId, examId), eq(examGrants.id, grantId)));
  if (applied) return applied.attemptCount;

  const attemptCount = await applyGrant();
  await transaction
    .insert(examGrants)
    .values({ id: grantId, instituteId: actor.instituteId, examId, attemptCount });
  return attemptCount;
}

/** Adds time to the open attempt of `memberId`, or to every open attempt of the exam without it. */
export async function addAttemptTime(
  context: MemberContext,
  grant: Grant & { memberId?: string | undefined; addedSec: number },
): Promise<{ attemptCount: number }> {
  const { examId, memberId, addedSec } = grant;
  const attemptCount = await applyGrantOnce(context, grant, async () => {
    const isOfMember = memberId ? eq(attempts.memberId, memberId) : undefined;
    const lockedAttempts = await lockAttempts(
      context.transaction,
      eq(attempts.examId, examId),
      isOfMember,
      isOpen,
    );
    const updated = await transitionAttempts(context, lockedAttempts, (timer) =>
      extendTimer(timer, addedSec * 1000, context.now),
    );
    const extended = updated.filter(({ finalizedAt }) => !finalizedAt);
    await logEvents(
      context,
      extended.map((attempt) => ({
        attempt,
        kind: 'timeAdded',
        actorId: context.actor.memberId,
        durationSec: addedSec,
      })),
    );
    return extended.length;
  });
  return { attemptCount };
}

/** Sets the deadline to now. The grace period applies, so answers still on the phone count. */
export async function endAttempt(context: MemberContext, attemptId: string): Promise<void> {
  const lockedAttempt = await lockAttempt(context.transaction, attemptId);
  if (lockedAttempt.mode !== 'exam') throw createNotFoundError('exam-mode attempt', attemptId);

  const attempt = await transitionAttempt(context, lockedAttempt);
  const ended = await transitionAttempt(context, attempt, (timer) => endTimer(timer, context.now));
  if (ended !== attempt)
    await logEvents(context, [{ attempt, kind: 'ended', actorId: context.actor.memberId }]);
}

/** `wasKeyReleased` is true when the candidate could see the key within the exam's own attempt limit. */
export async function grantExtraAttempt(
  context: MemberContext,
  grant: Grant & { memberId: string },
): Promise<{ wasKeyReleased: boolean }> {
  const { transaction, actor, now } = context;
  const { examId, memberId } = grant;
  const { exam, usage } = await readAssignment(context, grant);

  await applyGrantOnce(context, grant, async () => {
    await transaction
      .update(examAssignments)
      .set({ extraAttemptCount: sql`${examAssignments.extraAttemptCount} + 1` })
      .where(and(eq(examAssignments.examId, examId), eq(examAssignments.memberId, memberId)));
    const attempt = { id: null, instituteId: actor.instituteId, examId, memberId };
    await logEvents(context, [{ attempt, kind: 'attemptGranted', actorId: actor.memberId }]);
    return 1;
  });
  return {
    wasKeyReleased: canSeeKey(exam, { ...usage, allowedAttemptCount: exam.maxAttempts }, now),
  };
}
