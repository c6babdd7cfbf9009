import { readFile } from 'node:fs/promises';
import { ApiError } from '../../../errors.js';
import type { UploadedFile, UploadLimits } from '../../../http/uploads.js';
import { createTaskRunner, serveTasks, TaskAbortedError } from '../../../subprocess/taskProcess.js';
import { MAX_FILE_BYTES } from '../limits.js';
import { ImportFileError, type ImportFileErrorCode } from './ImportFileError.js';
import type { SourceFile } from './sourceFile.js';

type FileTaskOutput<Result> =
  | { result: Result }
  | { fileError: { code: ImportFileErrorCode; message: string; line: number | undefined } };

const TASK_LIMITS = { timeoutMs: 60_000, maxHeapMegabytes: 1024 };

const SIZE_ERROR_CODES: ImportFileErrorCode[] = [
  'import_too_many_rows',
  'import_too_many_columns',
  'import_unpacked_too_large',
];

export const SOURCE_UPLOAD: UploadLimits = {
  fieldName: 'file',
  maxFileBytes: MAX_FILE_BYTES,
  maxFileCount: 1,
  minFileCount: 0,
};

export async function readSourceFile([file]: UploadedFile[], text: string | undefined): Promise<SourceFile> {
  if (file) return { name: file.originalName, bytes: await readFile(file.path) };
  if (text === undefined)
    throw new ApiError(400, 'file_required', 'request has neither a file nor a text field');
  return { name: '', bytes: Buffer.from(text) };
}

/** Like serveTasks, and passes an ImportFileError to the parent process. */
export function serveFileTasks<Input, Result>(runTask: (input: Input) => Promise<Result> | Result): void {
  serveTasks<Input, FileTaskOutput<Result>>(async (input) => {
    try {
      return { result: await runTask(input) };
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      return { fileError: { code: error.code, message: error.message, line: error.line } };
    }
  });
}

/** Runs file work outside the server process, where it cannot delay an answer save. Faults become ApiErrors. */
export function createFileTaskRunner<Input extends object, Result>(
  entryUrl: URL,
): (input: Input) => Promise<Result> {
  const runTask = createTaskRunner<Input, FileTaskOutput<Result>>(entryUrl, TASK_LIMITS);
  return async (input) => {
    const output = await runTask(input).catch((error: unknown) => {
      if (!(error instanceof TaskAbortedError)) throw error;
      const { timeoutMs, maxHeapMegabytes } = TASK_LIMITS;
      throw new ApiError(
        413,
        'import_too_complex',
        `file needs more than ${timeoutMs} ms or ${maxHeapMegabytes} MB`,
      );
    });
    if ('result' in output) return output.result;
    const { code, message, line } = output.fileError;
    const status = SIZE_ERROR_CODES.includes(code) ? 413 : 400;
    throw new ApiError(status, code, message, line === undefined ? {} : { fields: { line: String(line) } });
  };
}
