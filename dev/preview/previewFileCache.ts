import type { FileCache } from '../../src/device/types';
import { fetchBlob } from './blobs';

const DATABASE_NAME = 'markwell-preview';
const STORE_NAME = 'files';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const request = createRequest(database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME));
  return waitForResult(request).finally(() => database.close());
}

const readBlob = (path: string) => runRequest<Blob | undefined>((store) => store.get(path));

async function storeUrl(url: string, path: string): Promise<string> {
  const blob = await fetchBlob(url);
  await runRequest((store) => store.put(blob, path));
  return URL.createObjectURL(blob);
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export const previewFileCache: FileCache = {
  readText: async (path) => (await readBlob(path))?.text() ?? null,
  async writeText(path, text) {
    await runRequest((store) => store.put(new Blob([text]), path));
  },
  download: storeUrl,
  importFile: storeUrl,
  async getUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  getSize: async (uri) => (await fetchBlob(uri)).size,
  async readBase64(uri) {
    const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  async remove(path) {
    const directoryPrefix = path.replace(/\/?$/, '/');
    await runRequest((store) => store.delete(path));
    await runRequest((store) => store.delete(IDBKeyRange.bound(directoryPrefix, `${directoryPrefix}\uffff`)));
  },
};
