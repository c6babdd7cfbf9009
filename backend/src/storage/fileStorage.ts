import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../errors.js';

/** A key is a server-generated relative path that ends in the file's extension: `<instituteId>/logos/<id>.png`. */
export type FileStorage = {
  /** Atomic, and flushed to disk before it resolves. */
  write: (key: string, data: Uint8Array) => Promise<void>;
  read: (key: string) => Promise<Buffer>;
  /** Removes a file, or every file below a key prefix. A missing key is not an error. */
  remove: (key: string) => Promise<void>;
  getPath: (key: string) => string;
};

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

export function createStorageError(action: string, error: unknown): ApiError {
  const { code } = error as NodeJS.ErrnoException;
  return new ApiError(503, 'storage_unavailable', `${action} failed with ${code}; retry the request`);
}

/** A renamed file survives a power failure only once its directory is flushed. Windows cannot flush one. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function getPath(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`storage key ${key} does not match ${KEY_PATTERN}`);
    return path.resolve(rootDirectory, key);
  }

  async function write(key: string, data: Uint8Array): Promise<void> {
    const filePath = getPath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    try {
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, data, { flush: true });
      await rename(temporaryPath, filePath);
      await flushDirectory(path.dirname(filePath));
    } catch (error) {
      // On a full disk, each retry would otherwise leave another partial file.
      await rm(temporaryPath).catch(() => undefined);
      throw createStorageError(`writing ${key}`, error);
    }
  }

  function read(key: string): Promise<Buffer> {
    return readFile(getPath(key)).catch((error: unknown) => {
      throw createStorageError(`reading ${key}`, error);
    });
  }

  function remove(key: string): Promise<void> {
    return rm(getPath(key), { recursive: true, force: true }).catch((error: unknown) => {
      throw createStorageError(`removing ${key}`, error);
    });
  }

  return { write, read, remove, getPath };
}
