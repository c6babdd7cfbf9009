import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../../src/device/types';
import { createBlobFormData } from './blobs';
import { previewFileCache } from './previewFileCache';
import { previewSharing } from './previewSharing';

async function doNothing(): Promise<void> {}

/** Browser stand-ins for the native modules that have no web implementation. */
export function createPreviewDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    api: {
      baseUrl: apiBaseUrl,
      adapter: 'xhr',
      retryBaseDelayMs: 500,
      createMultipartBody: createBlobFormData,
    },
    tokenStorage: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, token) => localStorage.setItem(key, token),
      remove: async (key) => localStorage.removeItem(key),
    },
    files: previewFileCache,
    clock: {
      now: () => Date.now(),
      getMonotonicMs: () => performance.now(),
      // A browser has no uptime. This value likewise keeps growing across reloads.
      getUptimeMs: async () => performance.timeOrigin + performance.now(),
    },
    createUuid: randomUUID,
    ...previewSharing,
    keepAwake: { activate: doNothing, deactivate: doNothing },
    screenCapture: { block: doNothing, allow: doNothing },
    setFullScreen: doNothing,
    openSettings: async () => alert('On a phone this opens the system settings for Markwell.'),
    VideoRoom: null,
  };
}
