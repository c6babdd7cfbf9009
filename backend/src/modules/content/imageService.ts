import { createHash } from 'node:crypto';
import { and, eq, or } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { normalizeImage } from '../../storage/images.js';
import type { StoredContentImage } from './schemas.js';
import { contentImages } from './tables.js';

export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const MAX_IMAGE_DIMENSION = 1600;
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

const storedImageColumns = {
  id: contentImages.id,
  storageKey: contentImages.storageKey,
  width: contentImages.width,
  height: contentImages.height,
};

function hashImage(data: Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 32);
}

/** Row-level security limits the result to the member's institute. */
export async function findContentImages(
  transaction: Transaction,
  imageIds: string[],
): Promise<StoredContentImage[]> {
  if (imageIds.length === 0) return [];
  return transaction
    .select(storedImageColumns)
    .from(contentImages)
    .where(isAnyOf(contentImages.id, imageIds));
}

/** Returns the existing image when the institute already has one with the same content. */
export async function storeContentImage(
  transaction: Transaction,
  fileStorage: FileStorage,
  instituteId: string,
  data: Buffer,
): Promise<StoredContentImage> {
  if (data.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      413,
      'file_too_large',
      `image has ${data.length} bytes, the limit is ${MAX_IMAGE_BYTES}`,
    );
  }
  const id = hashImage(data);
  const [existingImage] = await transaction
    .select(storedImageColumns)
    .from(contentImages)
    .where(
      and(
        eq(contentImages.instituteId, instituteId),
        or(eq(contentImages.id, id), eq(contentImages.storedHash, id)),
      ),
    )
    .limit(1);
  if (existingImage) return existingImage;

  const normalized = await normalizeImage(data, {
    maxDimension: MAX_IMAGE_DIMENSION,
    acceptedTypes: ACCEPTED_TYPES,
  });
  const storageKey = `${instituteId}/content/${id}.${normalized.extension}`;
  const image = { id, storageKey, width: normalized.width, height: normalized.height };
  await fileStorage.write(storageKey, normalized.data);
  await transaction
    .insert(contentImages)
    .values({ ...image, instituteId, storedHash: hashImage(normalized.data) })
    .onConflictDoNothing();
  return image;
}
