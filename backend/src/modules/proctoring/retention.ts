import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { attempts } from '../attempts/tables.js';
import { institutes } from '../institutes/tables.js';
import { isCapture, proctorEvents } from './tables.js';

const BATCH_SIZE = 500;

type Capture = { id: string; imageKey: string | null };

const captureColumns = { id: proctorEvents.id, imageKey: proctorEvents.imageKey };

/** Removes the files first, so that a failure leaves rows from which the next run finds them again. */
async function deleteCaptures(
  transaction: Transaction,
  fileStorage: FileStorage,
  captures: Capture[],
): Promise<void> {
  for (const { imageKey } of captures) {
    if (imageKey) await fileStorage.remove(imageKey);
  }
  const captureIds = captures.map((capture) => capture.id);
  await transaction.delete(proctorEvents).where(isAnyOf(proctorEvents.id, captureIds));
}

/** Deletes the members' snapshots and locations. `transaction` must be on the owner pool. */
export async function deleteMemberCaptures(
  transaction: Transaction,
  fileStorage: FileStorage,
  memberIds: readonly string[],
): Promise<void> {
  const attemptIds = transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(isAnyOf(attempts.memberId, memberIds));
  const captures = await transaction
    .select(captureColumns)
    .from(proctorEvents)
    .where(and(inArray(proctorEvents.attemptId, attemptIds), isCapture));
  await deleteCaptures(transaction, fileStorage, captures);
}

/** Deletes one batch of snapshots and locations past their institute's period. Returns true when more may remain. */
export function deleteExpiredCaptures({ database, clock, fileStorage }: Dependencies): Promise<boolean> {
  const now = clock.getTime().toISOString();
  const cutoff = sql`${now}::timestamptz - ${institutes.proctoringRetentionDays} * interval '24 hours'`;

  return database.owner.transaction(async (transaction) => {
    const expired = transaction
      .select(captureColumns)
      .from(proctorEvents)
      .where(
        and(eq(proctorEvents.instituteId, institutes.id), isCapture, sql`${proctorEvents.at} <= ${cutoff}`),
      )
      .orderBy(proctorEvents.at)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true })
      .as('expired');
    const captures = await transaction
      .select({ id: expired.id, imageKey: expired.imageKey })
      .from(institutes)
      .crossJoinLateral(expired)
      .limit(BATCH_SIZE);

    await deleteCaptures(transaction, fileStorage, captures);
    return captures.length === BATCH_SIZE;
  });
}
