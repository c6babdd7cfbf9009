import type { DeviceServices } from '../device/types';
import { readRecords, writeRecord } from './jsonStorage';

const CHECKPOINT_KEY = 'serverClock/checkpoint';

type Checkpoint = { serverTimeMs: number; wallTimeMs: number; uptimeMs: number };

export type ServerClock = {
  /** The estimated server time in milliseconds since the epoch. */
  getTimeMs: () => number;
  /** Corrects the estimate from a response; requestTimeMs is getTimeMs() when its request was sent. */
  synchronize: (serverTime: string, requestTimeMs: number) => void;
  /** Continues from the checkpoint of the previous process. Later calls have no effect. */
  restore: () => Promise<void>;
  /** Bounds the time that a forced reboot loses, since no suspend precedes it and it resets the uptime. */
  recordCheckpoint: () => void;
  suspend: () => Promise<void>;
  resume: () => Promise<void>;
};

/**
 * Estimates the server's time. In the foreground it advances with the monotonic clock, which ignores
 * changes of the device's date. That clock stops during sleep and resets with the process, so a
 * checkpoint bridges background periods and restarts.
 */
export function createServerClock(deviceClock: DeviceServices['clock']): ServerClock {
  let offsetMs = deviceClock.now() - deviceClock.getMonotonicMs();
  let checkpoint: Promise<Checkpoint> | undefined;
  let restoration: Promise<void> | undefined;
  let isSuspended = false;

  const getTimeMs = () => Math.round(deviceClock.getMonotonicMs() + offsetMs);

  function setTimeMs(timeMs: number) {
    offsetMs = timeMs - deviceClock.getMonotonicMs();
  }

  // Without an uptime the wall clock alone measures the elapsed time.
  const readUptimeMs = () => deviceClock.getUptimeMs().catch(() => 0);

  async function saveCheckpoint() {
    const times = { serverTimeMs: getTimeMs(), wallTimeMs: deviceClock.now() };
    checkpoint = readUptimeMs().then((uptimeMs) => ({ ...times, uptimeMs }));
    // After a failed write the previous checkpoint stays valid.
    await writeRecord(CHECKPOINT_KEY, await checkpoint).catch(() => undefined);
  }

  async function estimateTimeMs({ serverTimeMs, wallTimeMs, uptimeMs }: Checkpoint): Promise<number> {
    const currentUptimeMs = await readUptimeMs();
    const hasRebooted = currentUptimeMs < uptimeMs;
    const elapsedUptimeMs = hasRebooted ? currentUptimeMs : currentUptimeMs - uptimeMs;
    return serverTimeMs + Math.max(deviceClock.now() - wallTimeMs, elapsedUptimeMs);
  }

  async function restoreCheckpoint() {
    const [storedCheckpoint] = await readRecords<Checkpoint>(CHECKPOINT_KEY).catch(() => []);
    if (!storedCheckpoint) return;
    setTimeMs(await estimateTimeMs(storedCheckpoint));
    await saveCheckpoint();
  }

  return {
    getTimeMs,

    synchronize(serverTime, requestTimeMs) {
      if (isSuspended) return;
      // The response is at most one round trip old, so an estimate within that range is kept.
      const estimateMs = getTimeMs();
      const earliestMs = Date.parse(serverTime);
      const latestMs = earliestMs + Math.max(0, estimateMs - requestTimeMs);
      const isAccurate = estimateMs >= earliestMs && estimateMs <= latestMs;
      if (!isAccurate) setTimeMs(estimateMs < earliestMs ? earliestMs : latestMs);
      if (!isAccurate || !checkpoint) void saveCheckpoint();
    },

    restore: () => (restoration ??= restoreCheckpoint()),

    recordCheckpoint() {
      if (!isSuspended) void saveCheckpoint();
    },

    suspend() {
      isSuspended = true;
      return saveCheckpoint();
    },

    async resume() {
      if (!isSuspended || !checkpoint) return;
      const estimateMs = await estimateTimeMs(await checkpoint);
      setTimeMs(Math.max(getTimeMs(), estimateMs));
      isSuspended = false;
      await saveCheckpoint();
    },
  };
}
