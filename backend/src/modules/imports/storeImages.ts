import pLimit from 'p-limit';
import type { LongRunningContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { formatImageReference, scanContent } from '../content/contentTokens.js';
import { findContentImages, storeContentImage } from '../content/imageService.js';
import {
  isQuestionEntry,
  listQuestionTexts,
  mapQuestionTexts,
  type EmbeddedImages,
  type ParsedEntry,
} from './parsedQuestion.js';
import { reportMissingImage } from './text/images.js';

const MAX_CONCURRENT_IMAGE_COUNT = 2;

/** Maps each image ID in the parsed texts to the institute's image, or to null if there is none. */
type StoredImageIds = Map<string, string | null>;

function listImageIds(entry: ParsedEntry): string[] {
  if (!isQuestionEntry(entry)) return [];
  return listQuestionTexts(entry.question)
    .filter((text) => text.includes('](image:'))
    .flatMap(scanContent)
    .flatMap((token) => (token.type === 'image' ? [token.imageId] : []));
}

async function storeImage(context: LongRunningContext, bytes: Uint8Array): Promise<string | null> {
  try {
    const image = await context.runTransaction(({ transaction, actor }) =>
      storeContentImage(transaction, context.dependencies.fileStorage, actor.instituteId, Buffer.from(bytes)),
    );
    return image.id;
  } catch (error) {
    if (error instanceof ApiError && (error.status === 400 || error.status === 413)) return null;
    throw error;
  }
}

function replaceImageIds(entry: ParsedEntry, images: EmbeddedImages, storedIds: StoredImageIds): ParsedEntry {
  if (!isQuestionEntry(entry) || listImageIds(entry).length === 0) return entry;
  const warnings = [...entry.warnings];
  const question = mapQuestionTexts(entry.question, (text) =>
    scanContent(text)
      .map((token) => {
        if (token.type !== 'image') return token.source;
        const storedId = storedIds.get(token.imageId);
        if (storedId) return formatImageReference(storedId, token.altText);
        const name = images.get(token.imageId)?.name ?? token.altText;
        return reportMissingImage(name, { warnings }, token.imageId);
      })
      .join(''),
  );
  return { ...entry, question, warnings };
}

/** Stores the embedded images and points the entries at them. An unusable or unknown image is reported. */
export async function storeImages(
  context: LongRunningContext,
  entries: ParsedEntry[],
  images: EmbeddedImages,
): Promise<ParsedEntry[]> {
  const imageIds = [...new Set(entries.flatMap(listImageIds))];
  if (imageIds.length === 0) return entries;

  const knownImages = await context.runTransaction(({ transaction }) =>
    findContentImages(transaction, imageIds),
  );
  const storedIds: StoredImageIds = new Map(knownImages.map(({ id }) => [id, id]));
  const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGE_COUNT);
  const storeIfNew = async (imageId: string): Promise<void> => {
    const image = images.get(imageId);
    if (image && !storedIds.has(imageId)) storedIds.set(imageId, await storeImage(context, image.bytes));
  };
  await Promise.all(imageIds.map((imageId) => limitConcurrency(storeIfNew, imageId)));
  return entries.map((entry) => replaceImageIds(entry, images, storedIds));
}
