import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { PublicContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { UploadedFile } from '../../http/uploads.js';
import { normalizeImage } from '../../storage/images.js';
import type { SignFileUrl } from '../../storage/signedUrls.js';
import { renderPdf, type PageImage } from './renderPdf.js';
import type { StoredPage } from './tables.js';

export const pageImageSchema = z
  .object({ url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'PageImage' });

export type PageLimits = {
  maxPageCount: number;
  maxPageBytes: number;
  maxDimension: number;
  /** The error code for more than `maxPageCount` pages. */
  tooManyPagesCode: string;
};

export type PageFile = UploadedFile & { isPdf: boolean };

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
};

// Image decoding shares libuv's thread pool with password hashing and file writes.
const limitImageConcurrency = pLimit(2);

async function inspectFile(file: UploadedFile): Promise<PageFile> {
  const contentType = (await fileTypeFromFile(file.path))?.mime ?? 'unknown';
  const namedType = MIME_TYPES_BY_EXTENSION[path.extname(file.originalName).toLowerCase()];
  const isSupported = Object.values(MIME_TYPES_BY_EXTENSION).includes(contentType);
  const isPdf = contentType === 'application/pdf';

  // A PNG named .jpg is accepted: phones and chat apps produce them, and it is still a page.
  if (namedType && (!isSupported || isPdf !== (namedType === 'application/pdf'))) {
    const message = `file ${file.originalName} is named as ${namedType}, but its content is ${contentType}`;
    throw new ApiError(400, 'file_type_mismatch', message);
  }
  if (!isSupported) {
    const message = `file ${file.originalName} is ${contentType}, expected a PDF, JPEG or PNG`;
    throw new ApiError(400, 'unsupported_page_type', message);
  }
  return { ...file, isPdf };
}

/** Detects each file's type from its content, so that a wrong file is refused before any rendering. */
export function inspectFiles(files: UploadedFile[]): Promise<PageFile[]> {
  return Promise.all(files.map(inspectFile));
}

function createPageCountError(limits: PageLimits): ApiError {
  return new ApiError(
    400,
    limits.tooManyPagesCode,
    `upload exceeds the limit of ${limits.maxPageCount} pages`,
  );
}

async function convertFile(file: PageFile, maxPageCount: number, limits: PageLimits): Promise<PageImage[]> {
  const { maxDimension, maxPageBytes } = limits;
  const images = file.isPdf
    ? await renderPdf({ filePath: file.path, maxPageCount, maxDimension })
    : [
        await limitImageConcurrency(async () =>
          normalizeImage(await readFile(file.path), { maxDimension, extension: 'jpg' }),
        ),
      ];
  if (!images || images.length > maxPageCount) throw createPageCountError(limits);
  if (file.size > images.length * maxPageBytes) {
    const message = `file ${file.originalName} has ${file.size} bytes, the limit is ${maxPageBytes} a page`;
    throw new ApiError(413, 'page_too_large', message);
  }
  return images;
}

/** Converts images and PDFs to one upright JPEG per page, in upload order. */
export async function convertToPageImages(files: PageFile[], limits: PageLimits): Promise<PageImage[]> {
  if (files.length > limits.maxPageCount) throw createPageCountError(limits);
  const images: PageImage[] = [];
  for (const file of files) {
    images.push(...(await convertFile(file, limits.maxPageCount - images.length, limits)));
  }
  return images;
}

/** A failed removal leaves only unreferenced files, so it does not fail the request. */
async function removePages({ dependencies }: PublicContext, pages: StoredPage[]): Promise<void> {
  if (!pages[0]) return;
  const directoryKey = path.posix.dirname(pages[0].storageKey);
  await dependencies.fileStorage
    .remove(directoryKey)
    .catch((error: unknown) => dependencies.logger.warn({ error, directoryKey }, 'removing pages failed'));
}

/**
 * Writes the images to a new directory below `parentKey` and calls `commit`, which records them and returns
 * the pages that are no longer referenced. A refusal removes the new directory and keeps the previous pages.
 */
export async function storePages(
  context: PublicContext,
  { parentKey, images }: { parentKey: string; images: PageImage[] },
  commit: (pages: StoredPage[], directoryKey: string) => Promise<StoredPage[]>,
): Promise<void> {
  const directoryKey = `${parentKey}/${randomUUID()}`;
  const pages: StoredPage[] = [];
  try {
    for (const { data, width, height } of images) {
      const storageKey = `${directoryKey}/${pages.length + 1}.jpg`;
      pages.push({ storageKey, width, height });
      await context.dependencies.fileStorage.write(storageKey, data);
    }
    await removePages(context, await commit(pages, directoryKey));
  } catch (error) {
    // After any other error, such as a lost connection, the transaction may have committed.
    if (error instanceof ApiError) await removePages(context, pages);
    throw error;
  }
}

export function signPages(pages: StoredPage[], signFileUrl: SignFileUrl): z.input<typeof pageImageSchema>[] {
  return pages.map(({ storageKey, width, height }) => ({ url: signFileUrl(storageKey), width, height }));
}
