import { randomUUID } from 'node:crypto';
import { selectRows } from '../../db/queryHelpers.js';
import type { Attempt, AttemptContext } from './queries.js';
import { attemptEvents } from './tables.js';

type EventRow = typeof attemptEvents.$inferSelect;

export type AttemptEvent = Pick<EventRow, 'kind'> &
  Partial<Pick<EventRow, 'actorId' | 'durationSec' | 'changeCount' | 'localSubmittedAt'>> & {
    attempt: Pick<Attempt, 'instituteId' | 'examId' | 'memberId'> & { id: string | null };
  };

export async function logEvents(
  { transaction, now }: AttemptContext,
  events: readonly AttemptEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ attempt, ...event }) => ({
    id: randomUUID(),
    instituteId: attempt.instituteId,
    examId: attempt.examId,
    memberId: attempt.memberId,
    attemptId: attempt.id,
    kind: event.kind,
    at: now,
    actorId: event.actorId ?? null,
    durationSec: event.durationSec ?? null,
    changeCount: event.changeCount ?? null,
    localSubmittedAt: event.localSubmittedAt ?? null,
  }));
  await transaction.insert(attemptEvents).select(selectRows(attemptEvents, rows));
}
