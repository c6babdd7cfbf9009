import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '../App';
import { createAppServices } from '../src/createAppServices';
import { createNativeDeviceServices } from '../src/device/createNativeDeviceServices';
import { DEFAULT_API_PORT } from './apiPort';
import { PlaceholderVideoRoom } from './PlaceholderVideoRoom';
import { createPreviewDeviceServices } from './preview/createPreviewDeviceServices';
import { readApiPortOverride, takeInitialRoute } from './preview/previewSettings';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;

function createPreviewApp() {
  const device = createPreviewDeviceServices(
    `http://${location.hostname}:${readApiPortOverride() ?? apiPort}`,
  );
  const services = createAppServices({ ...device, VideoRoom: PlaceholderVideoRoom });
  // Applies display preferences that another tab or the screenshot gallery has stored.
  addEventListener('storage', services.displayPrefsStore.getState().restore);
  return createApp(services, takeInitialRoute());
}

function createPhoneApp() {
  // The machine that serves the bundle also runs the server. Only Expo Go is told that machine's address.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  const device = createNativeDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${apiPort}`);
  return createApp(createAppServices({ ...device, VideoRoom: PlaceholderVideoRoom }));
}

registerRootComponent(Platform.OS === 'web' ? createPreviewApp() : createPhoneApp());
