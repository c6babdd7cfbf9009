import { randomUUID } from 'node:crypto';

import { createFakeApi, type FakeApi } from '../dev/fakeApi';
import type { DeviceServices, FileCache, TokenStorage } from '../src/device/types';

const FILE_URI_PREFIX = 'file:///documents/';

function createMemoryTokenStorage(): TokenStorage {
  const tokens = new Map<string, string>();
  return {
    get: async (key) => tokens.get(key) ?? null,
    set: async (key, token) => void tokens.set(key, token),
    remove: async (key) => void tokens.delete(key),
  };
}

/** A downloaded or imported file's content is the address that it came from. */
function createMemoryFileCache(): FileCache {
  const contents = new Map<string, string>();
  async function storeFile(source: string, path: string): Promise<string> {
    contents.set(path, source);
    return FILE_URI_PREFIX + path;
  }

  return {
    readText: jest.fn(async (path) => contents.get(path) ?? null),
    writeText: jest.fn(async (path, text) => void contents.set(path, text)),
    download: jest.fn(storeFile),
    importFile: jest.fn(storeFile),
    getUri: jest.fn(async (path) => (contents.has(path) ? FILE_URI_PREFIX + path : null)),
    getSize: jest.fn(async () => 1000),
    readBase64: jest.fn(async (uri) => btoa(uri)),
    removeTemporaryFile: jest.fn(async () => undefined),
    remove: jest.fn(async (path) => {
      const directoryPrefix = path.replace(/\/?$/, '/');
      for (const storedPath of contents.keys()) {
        if (storedPath === path || storedPath.startsWith(directoryPrefix)) contents.delete(storedPath);
      }
    }),
  };
}

/** Pass the same device to a second `createTestServices` call to simulate a restart. */
export function createTestDevice(fakeApi: FakeApi = createFakeApi()): DeviceServices {
  const createAsyncMock = () => jest.fn(async () => undefined);

  return {
    api: {
      baseUrl: 'https://api.test',
      adapter: fakeApi.adapter,
      retryBaseDelayMs: 0,
      createMultipartBody: async (content) => content,
    },
    tokenStorage: createMemoryTokenStorage(),
    files: createMemoryFileCache(),
    clock: {
      now: () => Date.now(),
      getMonotonicMs: () => performance.now(),
      getUptimeMs: async () => performance.now(),
    },
    createUuid: randomUUID,
    sharePdf: createAsyncMock(),
    shareFile: createAsyncMock(),
    shareText: createAsyncMock(),
    keepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    screenCapture: { block: createAsyncMock(), allow: createAsyncMock() },
    setFullScreen: jest.fn(),
    openSettings: createAsyncMock(),
    VideoRoom: null,
  };
}
