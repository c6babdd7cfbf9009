import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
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
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      throw new ApiError(503, 'storage_unavailable', `writing ${key} failed with ${code}; retry the request`);
    }
  }

  return {
    write,
    read: (key) => readFile(getPath(key)),
    remove: (key) => rm(getPath(key), { recursive: true, force: true }),
    getPath,
  };
}
