import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '../device/types';
import { createApiClient, type ApiClient } from '../lib/apiClient';
import { createQueryClient } from '../lib/queryClient';
import { createDisplayPrefsStore, type DisplayPrefsStore } from '../store/displayPrefsStore';
import { createSessionStore, selectMemberId, type SessionStore } from '../store/sessionStore';
import { createMemberData, type MemberDataHandler } from '../sync/memberData';
import { createRetainedSessions } from '../sync/retainedSessions';
import { configureReachability, subscribeToForeground, subscribeToReconnect } from './appLifecycle';

/** The services that every feature builds on. */
export type CoreServices = {
  device: DeviceServices;
  apiClient: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  displayPrefsStore: DisplayPrefsStore;
  /** A client that sends a token only while `memberId` is signed in, so a queue never uses the next user's. */
  getMemberApiClient: (memberId: string) => ApiClient;
  registerMemberData: (handler: MemberDataHandler) => void;
  /** Loads the stored preferences and session. */
  restore: () => Promise<void>;
  /** Starts background work and returns the function that stops it. */
  start: () => () => void;
};

export function createCoreServices(device: DeviceServices): CoreServices {
  configureReachability(device.api.baseUrl);

  const queryClient = createQueryClient();
  const memberData = createMemberData();
  const retainedSessions = createRetainedSessions(device, memberData);
  const sessionStore = createSessionStore({ device, memberData, retainedSessions });
  const displayPrefsStore = createDisplayPrefsStore();
  const { expire, refresh, restore: restoreSession } = sessionStore.getState();

  // On failure the stored `/me` response stays in use.
  const refreshSession = () => void refresh().catch(() => undefined);

  function resumeRequests(): void {
    refreshSession();
    void retainedSessions.deliver();
  }

  function followActiveMember(): () => void {
    const startMember = (memberId: string | null) => (memberId ? memberData.start(memberId) : undefined);
    let stopMember = startMember(selectMemberId(sessionStore.getState()));

    const unsubscribe = sessionStore.subscribe((state, previousState) => {
      if (previousState.status === 'restoring') refreshSession();
      if (selectMemberId(state) === selectMemberId(previousState)) return;
      stopMember?.();
      queryClient.clear();
      stopMember = startMember(selectMemberId(state));
    });

    return () => {
      unsubscribe();
      stopMember?.();
    };
  }

  return {
    device,
    queryClient,
    sessionStore,
    displayPrefsStore,
    apiClient: createApiClient({
      ...device.api,
      getToken: () => sessionStore.getState().token,
      onUnauthorized: expire,
      // A 403 can mean that an administrator changed this member's role or removed them.
      onForbidden: refreshSession,
    }),
    getMemberApiClient: (memberId) =>
      createApiClient({
        ...device.api,
        getToken() {
          const state = sessionStore.getState();
          return selectMemberId(state) === memberId ? state.token : null;
        },
        onUnauthorized: expire,
      }),
    registerMemberData: memberData.register,
    async restore() {
      await displayPrefsStore.getState().restore();
      await restoreSession();
    },
    start() {
      const stopFunctions = [
        followActiveMember(),
        retainedSessions.start(),
        subscribeToForeground(resumeRequests),
        subscribeToReconnect(resumeRequests),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
