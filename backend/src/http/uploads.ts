import { rm } from 'node:fs/promises';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../errors.js';
import { createStorageError } from '../storage/fileStorage.js';

export type UploadLimits = {
  fieldName: string;
  maxFileBytes: number;
  maxFileCount: number;
  /** 1 unless stated. */
  minFileCount?: number;
};

/** A temporary file, deleted when the handler returns. */
export type UploadedFile = { path: string; originalName: string; size: number };

function toUploadError(error: unknown, limits: UploadLimits): unknown {
  if (error instanceof Error && 'syscall' in error) return createStorageError('receiving the upload', error);
  const code = error instanceof multer.MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `a file exceeds the limit of ${limits.maxFileBytes} bytes`);
  }
  if (code === 'LIMIT_FILE_COUNT') {
    return new ApiError(400, 'too_many_files', `request exceeds the limit of ${limits.maxFileCount} files`);
  }
  const reason = error instanceof Error ? error.message : 'unknown cause';
  return new ApiError(
    400,
    'invalid_upload',
    `multipart body with field ${limits.fieldName} is invalid: ${reason}`,
  );
}

async function receiveFiles(
  request: Request,
  response: Response,
  limits: UploadLimits,
): Promise<UploadedFile[]> {
  const middleware = multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: { fileSize: limits.maxFileBytes, files: limits.maxFileCount, fields: 50 },
  }).array(limits.fieldName);

  await new Promise<void>((resolve, reject) => {
    void middleware(request, response, (error: unknown) =>
      error ? reject(toUploadError(error, limits)) : resolve(),
    );
  });
  const files = Array.isArray(request.files) ? request.files : [];
  return files.map(({ path, originalname, size }) => ({ path, originalName: originalname, size }));
}

/** Streams the multipart body to temporary files, runs `work` and deletes them. */
export async function processUpload<Result>(
  request: Request,
  response: Response,
  limits: UploadLimits,
  work: (files: UploadedFile[]) => Promise<Result>,
): Promise<Result> {
  const files = await receiveFiles(request, response, limits);
  try {
    if (files.length < (limits.minFileCount ?? 1)) {
      throw new ApiError(400, 'file_required', `multipart field ${limits.fieldName} has no file`);
    }
    return await work(files);
  } finally {
    await Promise.all(files.map((file) => rm(file.path, { force: true })));
  }
}
