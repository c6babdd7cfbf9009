import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { selectRows } from '../../db/queryHelpers.js';
import type { MailMessage } from '../../mail/mailer.js';
import { enqueueMail } from '../outbox/service.js';
import { scoreChanges } from '../regrades/tables.js';
import { storeScores, type Attempt, type ScoreUpdate } from './queries.js';
import { listRecipients, type Recipient } from './recipients.js';

type Origin = Pick<typeof scoreChanges.$inferSelect, 'cause' | 'correctionId'>;

export type ScoreChange = { attempt: Attempt; previousScore: number; score: number };

const CAUSE_SENTENCES: Record<Origin['cause'], string> = {
  regrade: 'A question was marked again for everyone.',
  override: 'Your mark for a question was changed by hand.',
  lateChanges: 'Answers that reached us late were accepted.',
};

/** Returns the updates that change a score which the candidate can already see. */
export function listScoreChanges(
  previousAttempts: readonly Attempt[],
  updates: readonly ScoreUpdate[],
): ScoreChange[] {
  const scoresByAttemptId = new Map(updates.map(({ id, score }) => [id, score]));
  return previousAttempts.flatMap((attempt) => {
    const score = scoresByAttemptId.get(attempt.id);
    if (!attempt.finalizedAt || attempt.score === null || score === undefined || score === attempt.score)
      return [];
    return { attempt, previousScore: attempt.score, score };
  });
}

function composeScoreMail(
  recipient: Recipient,
  { attempt, previousScore, score }: ScoreChange,
  cause: Origin['cause'],
): MailMessage {
  return {
    recipient: recipient.email,
    subject: `Your score for ${recipient.examTitle} has changed`,
    body: [
      `Hello ${recipient.displayName},`,
      `Your score for ${recipient.examTitle} changed from ${previousScore} to ${score} out of ${attempt.totalMarks}. ${CAUSE_SENTENCES[cause]}`,
      'Open Results in Markwell to see it.',
      recipient.instituteName,
    ].join('\n\n'),
  };
}

/** Stores `updates`, records each previous score with who changed it and when, and tells the candidates. */
export async function applyScoreUpdates(
  { transaction, actor, now }: MemberContext,
  lockedAttempts: readonly Attempt[],
  updates: readonly ScoreUpdate[],
  origin: Origin,
): Promise<void> {
  await storeScores(transaction, updates);
  const changes = listScoreChanges(lockedAttempts, updates);
  if (changes.length === 0) return;

  const rows = changes.map(({ attempt, previousScore, score }) => ({
    ...origin,
    id: randomUUID(),
    instituteId: attempt.instituteId,
    memberId: attempt.memberId,
    attemptId: attempt.id,
    previousScore,
    score,
    changedBy: actor.memberId,
    changedAt: now,
  }));
  await transaction.insert(scoreChanges).select(selectRows(scoreChanges, rows));

  const changesByAttemptId = new Map(changes.map((change) => [change.attempt.id, change]));
  const recipients = await listRecipients(transaction, [...changesByAttemptId.keys()]);
  const messages = recipients.flatMap((recipient) => {
    const change = changesByAttemptId.get(recipient.attemptId);
    return change ? composeScoreMail(recipient, change, origin.cause) : [];
  });
  await enqueueMail(transaction, messages, now);
}
