import type { DeviceServices } from '../device/types';
import type { Attempt, AttemptStatus } from '../lib/attemptsApi';
import { applyChanges, getChangeKey, type AttemptChange } from './attemptChanges';
import { parseStoredJson, readRecords, removeRecords, writeRecord } from './jsonStorage';

/** What the app needs of a stored attempt without reading its questions. */
export type AttemptSummary = Pick<Attempt, 'id' | 'examId' | 'examTitle' | 'proctored'> & {
  /** The epoch that the server issued to this phone. */
  deviceEpoch: number;
  status: AttemptStatus;
};

/** Whether this phone may continue the attempt without taking it over from another. */
export function isResumable({ status, deviceEpoch }: AttemptSummary): boolean {
  return !status.finalizedAt && status.deviceEpoch <= deviceEpoch;
}

export type AttemptStorage = {
  listSummaries: () => Promise<AttemptSummary[]>;
  saveSummary: (summary: AttemptSummary) => Promise<void>;
  saveAttempt: (attempt: Attempt) => Promise<void>;
  saveChange: (change: AttemptChange) => Promise<void>;
  /** Returns the downloaded attempt with its saved changes and unsentChanges applied. */
  readAttempt: (attemptId: string, unsentChanges: AttemptChange[]) => Promise<Attempt | undefined>;
  removeAttempt: (attemptId: string) => Promise<void>;
  removeAllAttempts: () => Promise<void>;
};

/**
 * One member's attempts, kept for offline use. The downloaded attempt is a file, because it can exceed
 * AsyncStorage's 2 MB value limit on Android. Each later change is a small record of its own.
 */
export function createAttemptStorage(memberId: string, files: DeviceServices['files']): AttemptStorage {
  const rootPath = `attempts/${memberId}`;
  const summaryPrefix = `${rootPath}/summaries/`;
  const changePrefix = `${rootPath}/changes/`;
  const getFilePath = (attemptId: string) => `${rootPath}/${attemptId}.json`;

  return {
    listSummaries: () => readRecords(summaryPrefix),
    saveSummary: (summary) => writeRecord(summaryPrefix + summary.id, summary),
    saveAttempt: (attempt) => files.writeText(getFilePath(attempt.id), JSON.stringify(attempt)),
    saveChange: (change) => writeRecord(changePrefix + getChangeKey(change), change),

    async readAttempt(attemptId, unsentChanges) {
      const attempt = parseStoredJson<Attempt>(await files.readText(getFilePath(attemptId)));
      const savedChanges = await readRecords<AttemptChange>(`${changePrefix}${attemptId}/`);
      return attempt && applyChanges(attempt, [...savedChanges, ...unsentChanges]);
    },

    async removeAttempt(attemptId) {
      await removeRecords(summaryPrefix + attemptId);
      await files.remove(getFilePath(attemptId));
      await removeRecords(`${changePrefix}${attemptId}/`);
    },

    async removeAllAttempts() {
      await removeRecords(`${rootPath}/`);
      await files.remove(rootPath);
    },
  };
}
