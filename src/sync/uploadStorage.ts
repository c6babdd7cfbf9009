import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices, LocalFile } from '../device/types';
import type { ApiError } from '../lib/apiError';
import { parseStoredJson, readRecords, writeRecord } from './jsonStorage';

/** Android cannot read an AsyncStorage row of over 2 MB, and a character takes up to 3 bytes. */
const MAX_INLINE_PAYLOAD_LENGTH = 500_000;

export type Upload<Payload> = { id: string; payload: Payload; files: LocalFile[] };

export type UploadRecord<Payload> = {
  id: string;
  payload: Payload;
  /** Distinguishes this record, and its directory, from an earlier one with the same `id`. */
  revisionId: string;
  sequenceNumber: number;
  files: Omit<LocalFile, 'uri'>[];
  refusal?: Pick<ApiError, 'status' | 'body'>;
};

/** A record whose payload is too long for its row has the payload in a file. */
type StoredRecord<Payload> = UploadRecord<Payload> | Omit<UploadRecord<Payload>, 'payload'>;

export type UploadStorage<Payload> = {
  /** Oldest first. */
  list: () => Promise<UploadRecord<Payload>[]>;
  /** Copies the files before it writes the record, so that a stored record always has its files. */
  add: (upload: Upload<Payload>, sequenceNumber: number) => Promise<UploadRecord<Payload>>;
  update: (record: UploadRecord<Payload>) => Promise<void>;
  remove: (record: UploadRecord<Payload>) => Promise<void>;
  removeFiles: (record: UploadRecord<Payload>) => Promise<void>;
  /** Null when one of the files no longer exists. */
  getFiles: (record: UploadRecord<Payload>) => Promise<LocalFile[] | null>;
};

export function createUploadStorage<Payload>(
  device: Pick<DeviceServices, 'files' | 'createUuid'>,
  queueName: string,
  memberId: string,
): UploadStorage<Payload> {
  const prefix = `uploads/${queueName}/${memberId}/`;
  const getFilePath = (revisionId: string, index: number) => `${prefix}${revisionId}/${index}`;
  const getPayloadPath = (revisionId: string) => `${prefix}${revisionId}/payload.json`;
  const removeFiles = ({ revisionId }: UploadRecord<Payload>) => device.files.remove(prefix + revisionId);

  async function update(record: UploadRecord<Payload>) {
    const { payload, ...recordWithoutPayload } = record;
    const payloadJson = JSON.stringify(payload);
    if (payloadJson.length <= MAX_INLINE_PAYLOAD_LENGTH) return writeRecord(prefix + record.id, record);

    await device.files.writeText(getPayloadPath(record.revisionId), payloadJson);
    await writeRecord(prefix + record.id, recordWithoutPayload);
  }

  /** Undefined when the payload's file is missing or damaged. */
  async function loadPayload(record: StoredRecord<Payload>): Promise<UploadRecord<Payload> | undefined> {
    if ('payload' in record) return record;
    const payload = parseStoredJson<Payload>(await device.files.readText(getPayloadPath(record.revisionId)));
    return payload === undefined ? undefined : { ...record, payload };
  }

  return {
    update,
    removeFiles,
    async list() {
      const storedRecords = await readRecords<StoredRecord<Payload>>(prefix);
      const records = await Promise.all(storedRecords.map(loadPayload));
      return records
        .filter((record) => record !== undefined)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    },
    async add({ id, payload, files }, sequenceNumber) {
      const revisionId = device.createUuid();
      const record = {
        id,
        payload,
        revisionId,
        sequenceNumber,
        files: files.map(({ name, type }) => ({ name, type })),
      };
      try {
        for (const [index, { uri }] of files.entries())
          await device.files.importFile(uri, getFilePath(revisionId, index));
        await update(record);
      } catch (error) {
        await removeFiles(record);
        throw error;
      }
      return record;
    },
    async remove(record) {
      await AsyncStorage.removeItem(prefix + record.id);
      await removeFiles(record);
    },
    async getFiles({ revisionId, files }) {
      const localFiles: LocalFile[] = [];
      for (const [index, file] of files.entries()) {
        const uri = await device.files.getUri(getFilePath(revisionId, index));
        if (uri === null) return null;
        localFiles.push({ ...file, uri });
      }
      return localFiles;
    },
  };
}
