import { readFile } from 'node:fs/promises';
import { and, eq, max, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { normalizeImage } from '../../storage/images.js';
import { attemptEvents, attempts } from '../attempts/tables.js';
import { clampCaptureTime, isWithinCaptureWindow } from './captureWindow.js';
import type { ProctorEventInput, SnapshotInput } from './schemas.js';
import { proctorEvents } from './tables.js';

const SNAPSHOT_MAX_DIMENSION = 480;

// A snapshot occupies one of libuv's four threads and then a database connection. A burst must leave
// some of both to saving answers.
const limitSnapshotConcurrency = pLimit(3);
const EMPTY_DETAILS = { lat: null, lng: null, accuracyM: null, imageKey: null, durationSec: null };

type NewEvent = ProctorEventInput | (SnapshotInput & { kind: 'snapshot'; imageKey: string });

const getAttemptQuery = definePreparedQuery((transaction) =>
  transaction
    .select({
      examId: attempts.examId,
      isProctored: attempts.isProctored,
      startedAt: attempts.startedAt,
      deadlineAt: attempts.deadlineAt,
      resumesAt: attempts.resumesAt,
      finalizedAt: attempts.finalizedAt,
    })
    .from(attempts)
    .where(and(eq(attempts.id, sql.placeholder('attemptId')), eq(attempts.mode, 'exam')))
    .prepare('select_proctored_attempt'),
);

const getInsertEventQuery = definePreparedQuery((transaction) =>
  transaction
    .insert(proctorEvents)
    .values({
      id: sql.placeholder('id'),
      instituteId: sql.placeholder('instituteId'),
      attemptId: sql.placeholder('attemptId'),
      kind: sql.placeholder('kind'),
      lat: sql.placeholder('lat'),
      lng: sql.placeholder('lng'),
      accuracyM: sql.placeholder('accuracyM'),
      imageKey: sql.placeholder('imageKey'),
      durationSec: sql.placeholder('durationSec'),
      at: sql.placeholder('at'),
      receivedAt: sql.placeholder('receivedAt'),
    })
    .onConflictDoNothing()
    .prepare('insert_proctor_event'),
);

async function findPauseStart(
  context: MemberContext,
  examId: string,
  attemptId: string,
): Promise<Date | null> {
  // Candidates cannot read attempt events.
  const [row] = await context.dependencies.database.owner
    .select({ pausedAt: max(attemptEvents.at) })
    .from(attemptEvents)
    .where(
      and(
        eq(attemptEvents.examId, examId),
        eq(attemptEvents.memberId, context.actor.memberId),
        eq(attemptEvents.attemptId, attemptId),
        eq(attemptEvents.kind, 'paused'),
      ),
    );
  return row?.pausedAt ?? null;
}

/** Returns false when the event's ID is already stored. */
export async function recordEvent(context: MemberContext, event: NewEvent): Promise<boolean> {
  const { transaction, actor, now } = context;
  const { attemptId } = event;
  const [attempt] = await getAttemptQuery(transaction).execute({ attemptId });
  if (!attempt) throw createNotFoundError('attempt', attemptId);
  if (!attempt.isProctored) throw new ApiError(403, 'not_proctored', `attempt ${attemptId} is not proctored`);

  const at = clampCaptureTime(event.at, attempt.startedAt, now);
  const isPaused = attempt.resumesAt !== null && attempt.resumesAt > now;
  const pausedAt = isPaused ? await findPauseStart(context, attempt.examId, attemptId) : null;
  if (!isWithinCaptureWindow({ ...attempt, pausedAt }, at)) {
    const message = `attempt ${attemptId} was not in progress at ${at.toISOString()}`;
    throw new ApiError(409, 'attempt_not_in_progress', message);
  }

  const { rowCount } = await getInsertEventQuery(transaction).execute({
    ...EMPTY_DETAILS,
    ...event,
    instituteId: actor.instituteId,
    at,
    receivedAt: now,
  });
  return rowCount === 1;
}

async function storeSnapshot(
  context: LongRunningContext,
  input: SnapshotInput,
  imagePath: string,
): Promise<void> {
  const image = await normalizeImage(await readFile(imagePath), {
    maxDimension: SNAPSHOT_MAX_DIMENSION,
    extension: 'jpg',
  });
  const imageKey = `${context.actor.instituteId}/snapshots/${input.attemptId}/${input.id}.jpg`;

  await context.runTransaction(async (memberContext) => {
    // Writing after the insert means that a repeated ID never replaces a stored image,
    // and that a failed write rolls the row back.
    const isNew = await recordEvent(memberContext, { ...input, kind: 'snapshot', imageKey });
    if (isNew) await context.dependencies.fileStorage.write(imageKey, image.data);
  });
}

export function recordSnapshot(
  context: LongRunningContext,
  input: SnapshotInput,
  imagePath: string,
): Promise<void> {
  return limitSnapshotConcurrency(() => storeSnapshot(context, input, imagePath));
}
