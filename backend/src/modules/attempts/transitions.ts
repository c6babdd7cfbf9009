import { markAttempts, toScoreUpdate } from './marking.js';
import {
  lockAttempt,
  readAttempt,
  storeScores,
  storeTimers,
  type Attempt,
  type AttemptContext,
} from './queries.js';
import type { AttemptRow } from './tables.js';
import { advanceTimer } from './timer.js';

type Transition = (attempt: Attempt) => Attempt;

export function needsScore(attempt: Attempt): boolean {
  return attempt.mode === 'exam' && (attempt.state === 'expired' || attempt.state === 'submitted');
}

export async function scoreAttempts(
  context: AttemptContext,
  lockedAttempts: readonly Attempt[],
): Promise<void> {
  await storeScores(context.transaction, await markAttempts(context, lockedAttempts, toScoreUpdate));
}

/**
 * Advances each timer to `now`, applies `transition`, stores what changed and scores what ended.
 * Every change of an attempt's state goes through here.
 */
export async function transitionAttempts(
  context: AttemptContext,
  lockedAttempts: readonly Attempt[],
  transition: Transition = (attempt) => attempt,
): Promise<Attempt[]> {
  const updated = lockedAttempts.map((attempt) => transition(advanceTimer(attempt, context.now)));
  const changed = updated.filter((attempt, index) => attempt !== lockedAttempts[index]);
  await storeTimers(context.transaction, changed);
  await scoreAttempts(context, changed.filter(needsScore));
  return updated;
}

export async function transitionAttempt(
  context: AttemptContext,
  lockedAttempt: Attempt,
  transition?: Transition,
): Promise<Attempt> {
  const [updated = lockedAttempt] = await transitionAttempts(context, [lockedAttempt], transition);
  return updated;
}

/** Reads an attempt as of `now`, without waiting for the timer job. Locks it only when a transition is due. */
export async function readCurrentAttempt(context: AttemptContext, id: string): Promise<AttemptRow> {
  const attempt = await readAttempt(context.transaction, id);
  if (advanceTimer(attempt, context.now) === attempt) return attempt;

  await transitionAttempt(context, await lockAttempt(context.transaction, id));
  return readAttempt(context.transaction, id);
}
