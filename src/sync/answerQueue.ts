import AsyncStorage from '@react-native-async-storage/async-storage';
import { isApiError } from '../lib/apiError';
import { getChangeKey, sortChanges, type AttemptChange } from './attemptChanges';
import { readRecords, writeRecord } from './jsonStorage';

/** Resolves when the server has stored every one of the changes. */
export type ChangeSender = (attemptId: string, changes: AttemptChange[]) => Promise<unknown>;

type Entry = { change: AttemptChange; isRefused: boolean };

export type AnswerQueue = {
  /** Loads the stored entries. Await it before any other call. */
  restore: () => Promise<void>;
  enqueue: (change: AttemptChange) => Promise<void>;
  /** Sends what is queued now, once. Rejects when a change remains unsent. */
  deliver: (sendChanges: ChangeSender, attemptId?: string) => Promise<void>;
  listUnsentChanges: (attemptId?: string) => AttemptChange[];
  listRefusedChanges: (attemptId: string) => AttemptChange[];
  /** Whether an unsent change exists only in memory, because the device's storage failed. */
  hasUnstoredChanges: () => boolean;
  subscribe: (listener: () => void) => () => void;
};

/** One member's unsent changes. Each has its own storage key, which a newer change of the same answer reuses. */
export function createAnswerQueue(memberId: string): AnswerQueue {
  const keyPrefix = `answerQueue/${memberId}/`;
  const entries = new Map<string, Entry>();
  const unstoredKeys = new Set<string>();
  const listeners = new Set<() => void>();
  let restoration: Promise<void> | undefined;
  let lastStorageOperation = Promise.resolve();
  let lastDelivery = Promise.resolve();

  const notifyListeners = () => listeners.forEach((listener) => listener());
  const isLatest = (change: AttemptChange) => entries.get(getChangeKey(change))?.change === change;

  function listChanges(isRefused: boolean, attemptId?: string): AttemptChange[] {
    const changes = [...entries.values()]
      .filter((entry) => entry.isRefused === isRefused)
      .map((entry) => entry.change);
    return sortChanges(changes.filter((change) => attemptId === undefined || change.attemptId === attemptId));
  }

  async function loadEntries() {
    try {
      for (const entry of await readRecords<Entry>(keyPrefix)) entries.set(getChangeKey(entry.change), entry);
    } catch (error) {
      restoration = undefined;
      throw error;
    }
  }

  // Storage operations run in call order, so that a removal never overtakes a newer write of its key.
  function runStorageOperation(operation: () => Promise<void>): Promise<void> {
    lastStorageOperation = lastStorageOperation.then(operation);
    return lastStorageOperation;
  }

  function storeEntry(entry: Entry): Promise<void> {
    const key = getChangeKey(entry.change);
    entries.set(key, entry);
    const operation = runStorageOperation(async () => {
      try {
        await writeRecord(keyPrefix + key, entry);
        unstoredKeys.delete(key);
      } catch {
        unstoredKeys.add(key);
        notifyListeners();
      }
    });
    notifyListeners();
    return operation;
  }

  function removeChanges(changes: AttemptChange[]): Promise<void> {
    const keys = changes.filter(isLatest).map(getChangeKey);
    if (keys.length === 0) return Promise.resolve();
    keys.forEach((key) => entries.delete(key));
    // After a failed removal the changes are sent again, which the server ignores.
    const operation = runStorageOperation(() =>
      AsyncStorage.multiRemove(keys.map((key) => keyPrefix + key)).catch(() => undefined),
    );
    notifyListeners();
    return operation;
  }

  // A refused request is halved until the invalid change is alone, so that it blocks no other.
  async function deliverBatch(sendChanges: ChangeSender, changes: AttemptChange[]): Promise<void> {
    const [firstChange] = changes;
    if (!firstChange) return;
    try {
      await sendChanges(firstChange.attemptId, changes);
      await removeChanges(changes);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (changes.length > 1) {
        const middleIndex = Math.ceil(changes.length / 2);
        await deliverBatch(sendChanges, changes.slice(0, middleIndex));
        await deliverBatch(sendChanges, changes.slice(middleIndex));
      } else if (firstChange.kind === 'submission') {
        throw error;
      } else if (isLatest(firstChange)) {
        await storeEntry({ change: firstChange, isRefused: true });
      }
    }
  }

  async function deliverAttempts(sendChanges: ChangeSender, attemptId?: string) {
    const changes = listChanges(false, attemptId);
    await lastStorageOperation;
    const attemptIds = [...new Set(changes.map((change) => change.attemptId))];
    const results = await Promise.allSettled(
      attemptIds.map((id) =>
        deliverBatch(
          sendChanges,
          changes.filter((change) => change.attemptId === id),
        ),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  return {
    restore: () => (restoration ??= loadEntries()),
    enqueue: (change) => storeEntry({ change, isRefused: false }),
    deliver(sendChanges, attemptId) {
      const delivery = lastDelivery.then(() => deliverAttempts(sendChanges, attemptId));
      lastDelivery = delivery.catch(() => undefined);
      return delivery;
    },
    listUnsentChanges: (attemptId) => listChanges(false, attemptId),
    listRefusedChanges: (attemptId) => listChanges(true, attemptId),
    hasUnstoredChanges: () => [...unstoredKeys].some((key) => entries.has(key)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const REFUSAL_CODES = ['invalid_answer', 'invalid_progress', 'bookmarks_not_allowed'];

/** Whether the server refused the request's content. Any other failure, a proxy's included, is retried. */
function isRefusal(error: unknown): boolean {
  if (!isApiError(error)) return false;
  const hasInvalidFields = error.status === 400 && Object.keys(error.fields ?? {}).length > 0;
  return hasInvalidFields || error.status === 413 || REFUSAL_CODES.includes(error.code);
}
