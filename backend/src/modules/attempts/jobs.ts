import { and, eq, isNotNull, lt, lte, or } from 'drizzle-orm';
import type { Job } from '../../jobs/jobRunner.js';
import { attemptColumns, isOpen, type AttemptContext } from './queries.js';
import { queueReleaseNotices } from './releaseNotices.js';
import { attempts } from './tables.js';
import { GRACE_PERIOD_MS } from './timer.js';
import { transitionAttempts } from './transitions.js';

/** Small, because a candidate's submit waits while their attempt is in a batch. */
const TIMER_BATCH_SIZE = 100;

/** Resumes, expires and finalizes one batch of attempts. Returns true when more may be due. */
async function advanceDueTimers(context: AttemptContext): Promise<boolean> {
  const { transaction, now } = context;
  const isDue = or(
    lte(attempts.resumesAt, now),
    and(eq(attempts.state, 'inProgress'), lte(attempts.deadlineAt, now)),
    lt(attempts.deadlineAt, new Date(now.getTime() - GRACE_PERIOD_MS)),
  );
  const dueAttempts = await transaction
    .select(attemptColumns)
    .from(attempts)
    .where(and(isOpen, isNotNull(attempts.deadlineAt), isDue))
    .limit(TIMER_BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  await transitionAttempts(context, dueAttempts);
  return dueAttempts.length === TIMER_BATCH_SIZE;
}

function runInTransaction(processBatch: (context: AttemptContext) => Promise<boolean>): Job['run'] {
  return (dependencies) =>
    dependencies.database.owner.transaction((transaction) =>
      processBatch({ transaction, dependencies, now: dependencies.clock.getTime() }),
    );
}

export const attemptJobs: Job[] = [
  { name: 'advanceAttemptTimers', intervalMs: 2000, run: runInTransaction(advanceDueTimers) },
  { name: 'queueReleaseNotices', intervalMs: 30_000, run: runInTransaction(queueReleaseNotices) },
];
