import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ApiClient } from '../lib/apiClient';
import { isApiError } from '../lib/apiError';
import {
  getAttempt,
  getAttemptStatus,
  startAttempt,
  type Attempt,
  type AttemptStatus,
} from '../lib/attemptsApi';
import type { AnswerQueue, ChangeSender } from '../sync/answerQueue';
import { assertAttemptStatus, sendChanges, type AttemptChange } from '../sync/attemptChanges';
import type { AttemptStorage, AttemptSummary } from '../sync/attemptStorage';
import { mergeStatus } from '../sync/attemptTimer';
import { createDeliveryScheduler } from '../sync/deliveryScheduler';
import type { ServerClock } from '../sync/serverClock';

// Long enough to send typed characters, or an answer and the move to the next question, together.
const DELIVERY_DELAY_MS = 600;

type StatusRequest<Status> = (apiClient: ApiClient) => Promise<Status>;

export type AttemptSyncState = {
  /** The attempts stored on this phone, by ID. */
  summaries: Record<string, AttemptSummary>;
  /** The attempts whose submission waits in the queue. */
  submittingAttemptIds: string[];
  /** False from a failed request or a lost connection until the next response. */
  isServerReachable: boolean;
  isForeground: boolean;
  restore: () => Promise<void>;
  /** Starts the attempt, or takes over the open one, and stores it. */
  downloadAttempt: (examId: string, attemptId: string) => Promise<Attempt>;
  /** Reads the stored attempt, and downloads it only when this phone does not have it. */
  loadAttempt: (attemptId: string) => Promise<Attempt>;
  recordChange: (change: AttemptChange) => void;
  /** Sends a request, and applies its response to the server clock and the stored attempt. */
  requestStatus: (attemptId: string, request: StatusRequest<AttemptStatus>) => Promise<void>;
  refreshStatus: (attemptId: string) => Promise<void>;
  /** Delivers the queue without waiting for a backoff, refreshes open attempts and removes finished ones. */
  synchronize: () => void;
  removeAttempt: (attemptId: string) => Promise<void>;
  removeAllAttempts: () => Promise<void>;
  start: () => Promise<void>;
  stop: () => void;
};

export type AttemptSyncStore = StoreApi<AttemptSyncState>;

type Dependencies = {
  queue: AnswerQueue;
  storage: AttemptStorage;
  serverClock: ServerClock;
  apiClient: ApiClient;
  onAttemptFinalized: () => void;
};

// The stored attempt is a cache: the queue and the server hold every answer when it cannot be written.
const ignoreCacheFailure = () => undefined;

/** Keeps one member's stored attempts and the server in step, whether or not the player is on screen. */
export function createAttemptSyncStore(dependencies: Dependencies): AttemptSyncStore {
  const { queue, storage, serverClock, apiClient, onAttemptFinalized } = dependencies;

  return createStore<AttemptSyncState>((set, get) => {
    let restoration: Promise<void> | undefined;

    const sendQueuedChanges: ChangeSender = (attemptId, changes) =>
      requestStatus(attemptId, (client) => sendChanges(client, attemptId, changes));

    const scheduler = createDeliveryScheduler(async () => {
      await get().restore();
      await queue.deliver(sendQueuedChanges);
    });

    async function restoreSummaries() {
      const [summaries] = await Promise.all([
        storage.listSummaries(),
        queue.restore(),
        serverClock.restore(),
      ]);
      set({ summaries: Object.fromEntries(summaries.map((summary) => [summary.id, summary])) });
      refreshSubmittingAttemptIds();
      queue.subscribe(refreshSubmittingAttemptIds);
    }

    function refreshSubmittingAttemptIds() {
      const submissions = queue.listUnsentChanges().filter((change) => change.kind === 'submission');
      const submittingAttemptIds = submissions.map((change) => change.attemptId);
      if (!shallow(submittingAttemptIds, get().submittingAttemptIds)) set({ submittingAttemptIds });
    }

    function setSummary(summary: AttemptSummary) {
      set({ summaries: { ...get().summaries, [summary.id]: summary } });
    }

    async function sendRequest<Status extends AttemptStatus>(
      request: StatusRequest<Status>,
    ): Promise<Status> {
      const requestTimeMs = serverClock.getTimeMs();
      try {
        const status = await request(apiClient);
        assertAttemptStatus(status);
        serverClock.synchronize(status.serverTime, requestTimeMs);
        set({ isServerReachable: true });
        return status;
      } catch (error) {
        if (!isApiError(error) || error.isTransient) set({ isServerReachable: false });
        throw error;
      }
    }

    async function requestStatus(attemptId: string, request: StatusRequest<AttemptStatus>) {
      const receivedStatus = await sendRequest(request);
      const summary = get().summaries[attemptId];
      if (!summary) return;
      const status = mergeStatus(summary.status, receivedStatus);
      setSummary({ ...summary, status });
      if (status.finalizedAt && !summary.status.finalizedAt) onAttemptFinalized();
      if (hasStatusChanged(status, summary.status)) {
        await storage.saveSummary({ ...summary, status }).catch(ignoreCacheFailure);
      }
    }

    return {
      summaries: {},
      submittingAttemptIds: [],
      isServerReachable: true,
      isForeground: true,
      requestStatus,

      restore: () =>
        (restoration ??= restoreSummaries().catch((error: unknown) => {
          restoration = undefined;
          throw error;
        })),

      async downloadAttempt(examId, attemptId) {
        await get().restore();
        const hadUnsentChanges = queue.listUnsentChanges().length > 0;
        let attempt = await sendRequest((client) =>
          startAttempt(client, { id: attemptId, examId, mode: 'exam' }),
        );
        const { id, examTitle, proctored, deviceEpoch } = attempt;
        if (hadUnsentChanges) {
          // Only the server can tell whether a queued answer or another phone's is the newer one.
          await queue.deliver(sendQueuedChanges, id);
          attempt = await sendRequest((client) => getAttempt(client, id));
        }
        const summary = { id, examId, examTitle, proctored, deviceEpoch, status: pickStatus(attempt) };
        await storage
          .saveAttempt(attempt)
          .then(() => storage.saveSummary(summary))
          .catch(ignoreCacheFailure);
        setSummary(summary);
        return attempt;
      },

      async loadAttempt(attemptId) {
        await get().restore();
        const storedAttempt = await storage.readAttempt(attemptId, queue.listUnsentChanges(attemptId));
        if (storedAttempt && get().summaries[attemptId]) return storedAttempt;
        const { examId } = await getAttempt(apiClient, attemptId);
        return get().downloadAttempt(examId, attemptId);
      },

      recordChange(change) {
        void queue.enqueue(change);
        if (change.kind === 'submission') return scheduler.deliverNow();
        storage.saveChange(change).catch(ignoreCacheFailure);
        scheduler.schedule(DELIVERY_DELAY_MS);
      },

      // A failure shows as isServerReachable, and the next poll repeats the request.
      refreshStatus: (attemptId) =>
        requestStatus(attemptId, (client) => getAttemptStatus(client, attemptId)).catch(() => undefined),

      synchronize() {
        scheduler.deliverNow();
        for (const { id, status } of Object.values(get().summaries)) {
          const hasNothingToReport = status.lateChangeCount === 0 && queue.listUnsentChanges(id).length === 0;
          if (!status.finalizedAt) void get().refreshStatus(id);
          else if (hasNothingToReport) void get().removeAttempt(id);
        }
      },

      async removeAttempt(attemptId) {
        set({
          summaries: Object.fromEntries(Object.entries(get().summaries).filter(([id]) => id !== attemptId)),
        });
        await storage.removeAttempt(attemptId).catch(ignoreCacheFailure);
      },

      async removeAllAttempts() {
        set({ summaries: {} });
        await storage.removeAllAttempts();
      },

      async start() {
        set({ isForeground: true });
        scheduler.start();
        await get().restore().then(get().synchronize, ignoreCacheFailure);
      },

      stop: scheduler.stop,
    };
  });
}

function pickStatus(attempt: Attempt): AttemptStatus {
  const { state, serverTime, remainingSec, timerVersion, deviceEpoch } = attempt;
  const { resumesAt, finalizedAt, graceEndsAt, lateChangeCount } = attempt;
  const deadlines = { resumesAt, finalizedAt, graceEndsAt };
  return { state, serverTime, remainingSec, timerVersion, deviceEpoch, lateChangeCount, ...deadlines };
}

// serverTime and remainingSec differ in every response, but describe the same deadline.
function hasStatusChanged(status: AttemptStatus, knownStatus: AttemptStatus): boolean {
  const fields = ['timerVersion', 'deviceEpoch', 'finalizedAt', 'lateChangeCount'] as const;
  return fields.some((field) => status[field] !== knownStatus[field]);
}
