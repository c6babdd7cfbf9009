import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { createAttemptStore, type AttemptStore } from '../store/attemptStore';
import { createAttemptSyncStore, type AttemptSyncStore } from '../store/attemptSyncStore';
import { createAnswerQueue, type AnswerQueue } from '../sync/answerQueue';
import { assertAttemptStatus, sendChanges } from '../sync/attemptChanges';
import { createAttemptStorage } from '../sync/attemptStorage';
import { createServerClock, type ServerClock } from '../sync/serverClock';
import type { CoreServices } from './createCoreServices';

export type PlayerServices = {
  serverClock: ServerClock;
  getSyncStore: (memberId: string) => AttemptSyncStore;
  loadAttemptStore: (memberId: string, attemptId: string) => Promise<AttemptStore>;
};

type MemberServices = { queue: AnswerQueue; syncStore: AttemptSyncStore };

export function createPlayerServices(core: CoreServices): PlayerServices {
  const { clock, files } = core.device;
  const serverClock = createServerClock(clock);
  // A member keeps one queue across sign-outs, because two queues would overwrite each other's keys.
  const servicesByMemberId = new Map<string, MemberServices>();

  function createMemberServices(memberId: string): MemberServices {
    const queue = createAnswerQueue(memberId);
    const storage = createAttemptStorage(memberId, files);
    const apiClient = core.getMemberApiClient(memberId);
    // A queued submission can be delivered while any screen is showing.
    const onAttemptFinalized = () => void core.queryClient.invalidateQueries();
    const syncStore = createAttemptSyncStore({ queue, storage, serverClock, apiClient, onAttemptFinalized });
    return { queue, syncStore };
  }

  function getMemberServices(memberId: string): MemberServices {
    const services = servicesByMemberId.get(memberId) ?? createMemberServices(memberId);
    servicesByMemberId.set(memberId, services);
    return services;
  }

  async function restoreQueue(memberId: string): Promise<AnswerQueue> {
    const { queue } = getMemberServices(memberId);
    await queue.restore();
    return queue;
  }

  function startSynchronization(memberId: string): () => void {
    const { syncStore } = getMemberServices(memberId);
    const { start, stop, synchronize } = syncStore.getState();
    let wasConnected = true;

    async function handleAppState(appState: AppStateStatus) {
      if (appState === 'background') {
        syncStore.setState({ isForeground: false });
        await serverClock.suspend();
      } else if (appState === 'active') {
        await serverClock.resume();
        syncStore.setState({ isForeground: true });
      }
      synchronize();
    }

    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFromNetwork = NetInfo.addEventListener((network) => {
      const isConnected = network.isConnected !== false;
      if (!isConnected) syncStore.setState({ isServerReachable: false });
      else if (!wasConnected) synchronize();
      wasConnected = isConnected;
    });
    // The app can have returned from the background while no member was signed in.
    void serverClock.resume();
    void start();

    return () => {
      stop();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }

  core.registerMemberData({
    start: startSynchronization,
    async countUnsentItems(memberId) {
      const changes = (await restoreQueue(memberId)).listUnsentChanges();
      const workCount = changes.filter((change) => change.kind !== 'progress').length;
      // Progress alone counts as one item, so that the token is kept until it is delivered too.
      return workCount || Math.min(changes.length, 1);
    },
    async deliverUnsentItems(memberId, apiClient) {
      const queue = await restoreQueue(memberId);
      await queue.deliver(async (attemptId, changes) => {
        assertAttemptStatus(await sendChanges(apiClient, attemptId, changes));
      });
    },
    clearCachedContent: (memberId) => getMemberServices(memberId).syncStore.getState().removeAllAttempts(),
  });

  return {
    serverClock,
    getSyncStore: (memberId) => getMemberServices(memberId).syncStore,
    async loadAttemptStore(memberId, attemptId) {
      const { queue, syncStore } = getMemberServices(memberId);
      const attempt = await syncStore.getState().loadAttempt(attemptId);
      return createAttemptStore(attempt, { queue, syncStore, serverClock, clock });
    },
  };
}
