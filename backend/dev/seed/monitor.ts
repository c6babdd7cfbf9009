import { randomUUID } from 'node:crypto';
import { requireBody } from '../apiClient.js';
import { startAttempt, submitAttempt, type StartedAttempt } from '../attemptClient.js';
import type { MemberClient } from '../memberClients.js';
import { drawPortrait } from './portraits.js';
import type { SeedContext } from './seedContext.js';

const ELAPSED_MIN = 10;

/** What a classmate does, in minutes from the start. */
type Script = { disconnectsAt?: number; submitsAt?: number; leavesAppAt?: number[]; extraTimeMin?: number };

type Sitting = { index: number; candidate: MemberClient; attempt: StartedAttempt; script: Script };

const SCRIPTS: Script[] = [
  { disconnectsAt: 5 },
  { leavesAppAt: [3, 8] },
  {},
  { extraTimeMin: 23 },
  {},
  { submitsAt: 8 },
  {},
  { submitsAt: 9 },
];

async function sendMinuteRequests(
  { index, candidate, attempt, script }: Sitting,
  minute: number,
  at: string,
): Promise<void> {
  if (minute >= (script.disconnectsAt ?? Infinity) || minute > (script.submitsAt ?? Infinity)) return;
  const createFields = (): Record<string, string> => ({ id: randomUUID(), attemptId: attempt.id, at });
  const sendEvent = (event: object): Promise<void> =>
    requireBody(candidate.post('/proctor-events', { ...createFields(), ...event }));

  const currentQuestionIndex = Math.floor(minute * (0.4 + index / 12));
  const progress = { sequenceNumber: minute, currentQuestionIndex, timePerQ: {}, bookmarks: [] };
  await requireBody(candidate.post(`/attempts/${attempt.id}/changes`, { answers: [], progress }));
  await sendEvent({
    kind: 'location',
    lat: 59.3293 + index * 0.0031,
    lng: 18.0686 - index * 0.0047,
    accuracyM: 12 + minute,
  });

  if (minute % 2 === 0) {
    const image = await drawPortrait(index, minute);
    await requireBody(
      candidate
        .post('/proctor-events/snapshots')
        .field(createFields())
        .attach('image', image, 'snapshot.jpg'),
    );
  }
  if (script.leavesAppAt?.includes(minute)) await sendEvent({ kind: 'appExit', durationSec: minute * 6 });
  if (minute === script.submitsAt) {
    const answers = attempt.questions.map((question) => (question.type === 'single' ? 0 : null));
    await requireBody(submitAttempt(candidate, attempt, answers, { localSubmittedAt: at }));
  }
}

/** Plays the first minutes of the proctored midterm. The candidate with the test login has not started. */
export async function seedMonitor({ server, now, admin, candidates, exams }: SeedContext): Promise<void> {
  const examId = exams.openMidterm.id;
  server.clock.setTime(new Date(now.getTime() - ELAPSED_MIN * 60_000));

  const sittings = await Promise.all(
    candidates.slice(1, SCRIPTS.length + 1).map(async (candidate, index): Promise<Sitting> => {
      const script = SCRIPTS[index] ?? {};
      const accommodation = { extraTimeMin: script.extraTimeMin ?? 0, isProctoringWaived: false };
      await requireBody(admin.put(`/exams/${examId}/accommodations/${candidate.id}`, accommodation));
      return { index, candidate, script, attempt: await startAttempt(candidate, examId) };
    }),
  );

  for (let minute = 0; minute <= ELAPSED_MIN; minute += 1) {
    const at = server.clock.getInstant(0);
    await Promise.all(sittings.map((sitting) => sendMinuteRequests(sitting, minute, at)));
    server.clock.advanceSeconds(60);
  }
}
