// Converting pages takes time, and the connection or the storage can fail meanwhile. The app then sends the
// upload again, possibly after the due time. That retry is judged by when the same files first arrived.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { and, eq, lte } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { UploadedFile } from '../../http/uploads.js';
import { sheetArrivals } from './tables.js';

type Arrival = { examId: string; uploadHash: string };

export async function hashUpload(uploadId: string, files: UploadedFile[]): Promise<string> {
  const hash = createHash('sha256').update(uploadId);
  for (const file of files) {
    hash.update(`/${file.size}/`);
    for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
}

export async function findArrivalTime(
  { transaction, actor }: MemberContext,
  { examId, uploadHash }: Arrival,
): Promise<Date | undefined> {
  const [arrival] = await transaction
    .select({ arrivedAt: sheetArrivals.arrivedAt })
    .from(sheetArrivals)
    .where(
      and(
        eq(sheetArrivals.examId, examId),
        eq(sheetArrivals.memberId, actor.memberId),
        eq(sheetArrivals.uploadHash, uploadHash),
      ),
    );
  return arrival?.arrivedAt;
}

export async function recordArrival(
  { transaction, actor }: MemberContext,
  { examId, uploadHash }: Arrival,
  arrivedAt: Date,
): Promise<void> {
  await transaction
    .insert(sheetArrivals)
    .values({ instituteId: actor.instituteId, memberId: actor.memberId, examId, uploadHash, arrivedAt })
    .onConflictDoUpdate({
      target: [sheetArrivals.examId, sheetArrivals.memberId],
      set: { uploadHash, arrivedAt },
      setWhere: lte(sheetArrivals.arrivedAt, arrivedAt),
    });
}
