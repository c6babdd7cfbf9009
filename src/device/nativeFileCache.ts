import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from './types';

// The system may purge Paths.cache, which would lose queued uploads and offline lessons.
const getFile = (path: string): File => new File(Paths.document, path);

/** Writes to a temporary file first, so that an interrupted write never leaves a partial file at `path`. */
async function replaceFile(path: string, write: (temporaryFile: File) => unknown): Promise<string> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  const destination = getFile(path);
  try {
    await write(temporaryFile);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // An overwrite deletes and then renames. Done asynchronously, a read in between would find no file.
    temporaryFile.moveSync(destination, { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  return destination.uri;
}

export const nativeFileCache: FileCache = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async writeText(path, text) {
    await replaceFile(path, (temporaryFile) => {
      temporaryFile.create();
      temporaryFile.write(text);
    });
  },
  download: (url, path) => replaceFile(path, (temporaryFile) => File.downloadFileAsync(url, temporaryFile)),
  importFile: (sourceUri, path) =>
    replaceFile(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  getSize: async (uri) => new File(uri).size,
  readBase64: (uri) => new File(uri).base64(),
  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
  async removeTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
