import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../device/types';
import { logOut } from '../lib/accountsApi';
import { createApiClient } from '../lib/apiClient';
import { isApiError } from '../lib/apiError';
import { getBackoffDelayMs } from '../utils/backoff';
import { createSerialRunner } from '../utils/serialRunner';
import type { MemberData } from './memberData';

/** The same key holds the member ID in AsyncStorage and the token in secure storage, which cannot list keys. */
const KEY_PREFIX = 'retainedSession.';

export type RetainedSessions = {
  /** Keeps a signed-out user's token until their queues are delivered, then revokes it. */
  retain: (session: { token: string; memberId: string | null }) => Promise<void>;
  /** Runs one delivery pass now. While started, a pass that leaves work schedules the next. */
  deliver: () => Promise<void>;
  start: () => () => void;
};

export function createRetainedSessions(device: DeviceServices, memberData: MemberData): RetainedSessions {
  let isStarted = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createSerialRunner();

  /** Resolves to whether the token is no longer needed. */
  async function deliverAndRevoke(token: string, memberId: string | null): Promise<boolean> {
    let isTokenRejected = false;
    const apiClient = createApiClient({
      ...device.api,
      getToken: () => token,
      onUnauthorized: () => (isTokenRejected = true),
    });
    if (memberId) {
      await memberData.deliverUnsentItems(memberId, apiClient);
      // With a rejected token the items stay queued until the member's next sign-in.
      if ((await memberData.countUnsentItems(memberId)) > 0) return isTokenRejected;
    }
    try {
      await logOut(apiClient);
      return true;
    } catch (error) {
      return isApiError(error) && !error.isTransient;
    }
  }

  /** Resolves to whether every retained session was released. */
  async function releaseSessions(): Promise<boolean> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    let isComplete = true;
    for (const key of keys) {
      const token = await device.tokenStorage.get(key);
      const memberId = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as string | null;
      if (token === null || (await deliverAndRevoke(token, memberId))) {
        await device.tokenStorage.remove(key);
        await AsyncStorage.removeItem(key);
      } else {
        isComplete = false;
      }
    }
    return isComplete;
  }

  function deliver(): Promise<void> {
    return enqueueTask(async () => {
      clearTimeout(retryTimer);
      const isComplete = await releaseSessions().catch(() => false);
      failureCount = isComplete ? 0 : failureCount + 1;
      if (isStarted && !isComplete) retryTimer = setTimeout(deliver, getBackoffDelayMs(failureCount));
    });
  }

  return {
    async retain({ token, memberId }) {
      const key = `${KEY_PREFIX}${device.createUuid()}`;
      await device.tokenStorage.set(key, token);
      await AsyncStorage.setItem(key, JSON.stringify(memberId));
    },
    deliver,
    start() {
      isStarted = true;
      void deliver();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
      };
    },
  };
}
