import type { DeviceServices, LocalFile } from '../device/types';
import type { ProctorEvent } from '../lib/proctorEventsApi';
import { createSerialRunner } from '../utils/serialRunner';
import { readRecords, removeRecords, writeRecord } from './jsonStorage';
import type { ServerClock } from './serverClock';
import type { UploadQueue } from './uploadQueue';

/** Shorter interruptions are system overlays, such as a swipe that was not completed. */
const MIN_EXIT_DURATION_SEC = 2;

export type ProctoringSensor = 'camera' | 'location';

export type Coordinates = { lat: number; lng: number; accuracyM: number | null };

export type ProctorReporter = {
  reportLocation: (coordinates: Coordinates) => Promise<void>;
  reportSnapshot: (image: LocalFile) => Promise<void>;
  reportRevokedAccess: (sensor: ProctoringSensor) => Promise<void>;
  /** Stores the time of leaving on disk, so that the exit is reported even if the app is killed. */
  beginExit: () => Promise<void>;
  /** Reports the stored exit, if any, with its duration. */
  completeExit: () => Promise<void>;
};

type Options = {
  attemptId: string;
  uploadQueue: Pick<UploadQueue<ProctorEvent>, 'enqueue'>;
  serverClock: Pick<ServerClock, 'getTimeMs' | 'resume'>;
  createUuid: DeviceServices['createUuid'];
};

type StoredExit = { id: string; leftAtMs: number };

export function createProctorReporter({
  attemptId,
  uploadQueue,
  serverClock,
  createUuid,
}: Options): ProctorReporter {
  const exitKey = `proctoring/exit/${attemptId}`;
  // A return that overtook the write of its exit would leave that exit open until the next return.
  const runSerially = createSerialRunner();

  const createEventFields = (id = createUuid(), atMs = serverClock.getTimeMs()) => ({
    id,
    attemptId,
    at: new Date(atMs).toISOString(),
  });

  async function enqueueEvent(event: ProctorEvent, files: LocalFile[] = []) {
    await uploadQueue.enqueue({ id: event.id, payload: event, files });
  }

  async function storeExit(exit: StoredExit) {
    const [earlierExit] = await readRecords<StoredExit>(exitKey);
    if (!earlierExit) await writeRecord(exitKey, exit);
  }

  async function reportStoredExit() {
    const [exit] = await readRecords<StoredExit>(exitKey);
    if (!exit) return;
    // The clock includes the time that the phone slept only after it has resumed.
    await serverClock.resume();
    const durationSec = Math.round((serverClock.getTimeMs() - exit.leftAtMs) / 1000);
    if (durationSec >= MIN_EXIT_DURATION_SEC) {
      await enqueueEvent({ ...createEventFields(exit.id, exit.leftAtMs), kind: 'appExit', durationSec });
    }
    await removeRecords(exitKey);
  }

  return {
    reportLocation: (coordinates) =>
      enqueueEvent({ ...createEventFields(), kind: 'location', ...coordinates }),

    reportSnapshot: (image) => enqueueEvent({ ...createEventFields(), kind: 'snapshot' }, [image]),

    reportRevokedAccess: (sensor) => enqueueEvent({ ...createEventFields(), kind: `${sensor}Revoked` }),

    beginExit() {
      const exit = { id: createUuid(), leftAtMs: serverClock.getTimeMs() };
      return runSerially(() => storeExit(exit));
    },

    completeExit: () => runSerially(reportStoredExit),
  };
}
