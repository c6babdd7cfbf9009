/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows without a size. Its own jestSetup.js also replaces FlashList with an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

require('react-native-reanimated').setUpTests();

// TanStack Query and FlashList set state from a timer and an animation frame, which no test step can wrap.
notifyManager.setNotifyFunction((notify) => act(() => notify()));
const requestUnwrappedFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestUnwrappedFrame((timeMs) => act(() => void callback(timeMs)));

// The default of one second fails on a busy machine, where a first render also loads modules.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await require('@react-native-async-storage/async-storage').clear();
});
