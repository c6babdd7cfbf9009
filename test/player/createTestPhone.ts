import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { FakeApi } from '../../dev/fakeApi';
import { buildMe, FAKE_TOKEN } from '../../dev/fakeApi/rows/auth';
import { createAppServices, type AppServices } from '../../src/createAppServices';
import type { AttemptState } from '../../src/store/attemptStore';
import { writeSession } from '../../src/store/sessionStorage';
import { createTestDevice } from '../createTestDevice';

const ATTEMPT_ID = 'attempt-1';

export type TestPhone = {
  /** Signs the candidate in, starts the app and opens the attempt. */
  launch: () => Promise<void>;
  /** Stops the app and discards its memory. */
  kill: () => void;
  /** Like `kill`, and resets the uptime. */
  reboot: () => void;
  getState: () => AttemptState;
  getServices: () => AppServices;
  setAppState: (appState: AppStateStatus) => Promise<void>;
  setConnected: (isConnected: boolean) => Promise<void>;
  moveWallClock: (differenceMs: number) => void;
  /** Deep sleep: real time passes while the monotonic clock and the uptime stand still. */
  sleep: (durationMs: number) => void;
};

const killFunctions: (() => void)[] = [];
afterEach(() => killFunctions.splice(0).forEach((kill) => kill()));

/** The app's real services without React, on a phone whose clocks a test controls. Needs fake timers. */
export function createTestPhone(fakeApi: FakeApi): TestPhone {
  let wallClockErrorMs = 0;
  let bootTimeMs = Date.now() - 60_000;
  let launchTimeMs = Date.now();
  let app: { services: AppServices; getState: () => AttemptState; stop: () => void } | undefined;
  const device = {
    ...createTestDevice(fakeApi),
    clock: {
      now: () => Date.now() + wallClockErrorMs,
      getMonotonicMs: () => Date.now() - launchTimeMs,
      getUptimeMs: async () => Date.now() - bootTimeMs,
    },
  };
  const appStateListeners = new Set<(appState: AppStateStatus) => void>();
  const networkListeners = new Set<(network: never) => void>();

  function getApp() {
    if (!app) throw new Error('the app is not running; call launch first');
    return app;
  }

  function kill() {
    app?.stop();
    app = undefined;
  }
  killFunctions.push(kill);

  function captureListeners() {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    });
  }

  return {
    async launch() {
      launchTimeMs = Date.now();
      const me = buildMe('candidate');
      fakeApi.session.me = me;
      await writeSession(device.tokenStorage, { token: FAKE_TOKEN, me });
      const services = createAppServices(device);
      await services.restore();
      captureListeners();
      const stopServices = services.start();
      const store = await services.player.loadAttemptStore(me.member?.id ?? '', ATTEMPT_ID);
      const deactivate = store.getState().activate();
      const stop = () => [stopServices, deactivate].forEach((stopPart) => stopPart());
      app = { services, getState: store.getState, stop };
      await jest.advanceTimersByTimeAsync(0);
    },
    kill,
    reboot() {
      kill();
      bootTimeMs = Date.now();
    },
    getState: () => getApp().getState(),
    getServices: () => getApp().services,
    async setAppState(appState) {
      appStateListeners.forEach((listener) => listener(appState));
      await jest.advanceTimersByTimeAsync(0);
    },
    async setConnected(isConnected) {
      fakeApi.setOffline(!isConnected);
      networkListeners.forEach((listener) => listener({ isConnected } as never));
      await jest.advanceTimersByTimeAsync(0);
    },
    moveWallClock(differenceMs) {
      wallClockErrorMs += differenceMs;
    },
    sleep(durationMs) {
      jest.setSystemTime(Date.now() + durationMs);
      bootTimeMs += durationMs;
      launchTimeMs += durationMs;
    },
  };
}
