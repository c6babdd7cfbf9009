import { randomUUID } from 'expo-crypto';
import { getUptimeAsync } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { setStatusBarHidden } from 'expo-status-bar';
import { Linking, Platform } from 'react-native';

import { nativeFileCache } from './nativeFileCache';
import { nativeSharing } from './nativeSharing';
import type { DeviceServices, MultipartContent } from './types';

// Keeps tokens out of backups that are restored on another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function createMultipartBody({ fields, files }: MultipartContent): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) formData.append(fieldName, value);
  for (const [fieldName, fieldFiles] of Object.entries(files)) {
    // React Native streams a `{ uri, name, type }` part from disk; the DOM types know only Blob.
    for (const { uri, name, type } of fieldFiles)
      formData.append(fieldName, { uri, name, type } as unknown as Blob);
  }
  return formData;
}

function setFullScreen(isFullScreen: boolean): void {
  setStatusBarHidden(isFullScreen, 'fade');
  if (Platform.OS === 'android') NavigationBar.setHidden(isFullScreen);
}

export function createNativeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    api: {
      baseUrl: apiBaseUrl.replace(/\/+$/, ''),
      adapter: 'xhr',
      retryBaseDelayMs: 500,
      createMultipartBody,
    },
    tokenStorage: {
      get: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      set: (key, token) => SecureStore.setItemAsync(key, token, KEYCHAIN_OPTIONS),
      remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    files: nativeFileCache,
    clock: { now: () => Date.now(), getMonotonicMs: () => performance.now(), getUptimeMs: getUptimeAsync },
    createUuid: randomUUID,
    ...nativeSharing,
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    screenCapture: { block: () => preventScreenCaptureAsync(), allow: () => allowScreenCaptureAsync() },
    setFullScreen,
    openSettings: () => Linking.openSettings(),
    VideoRoom: null,
  };
}
