import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { createAppServices } from './src/createAppServices';
import { createNativeDeviceServices } from './src/device/createNativeDeviceServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address at build time');

registerRootComponent(createApp(createAppServices(createNativeDeviceServices(apiBaseUrl))));
