import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../lib/apiClient';
import { ApiError, isApiError } from '../lib/apiError';
import { createSerialRunner } from '../utils/serialRunner';
import type { Upload, UploadRecord, UploadStorage } from './uploadStorage';

export type UploadTransfer = { onProgress: (fraction: number) => void; signal: AbortSignal };

export type UploadHandlers<Payload> = {
  /** Must be idempotent: an upload whose response was lost is sent again. */
  send: (apiClient: ApiClient, upload: Upload<Payload>, transfer: UploadTransfer) => Promise<unknown>;
  /** Whether an upload that the server refuses stays in the queue, unsent, until it is removed. */
  keepsRefusedUploads: boolean;
  /** Awaited before the upload leaves the queue. */
  onDelivered?: (upload: Upload<Payload>) => unknown;
};

export type QueuedUpload<Payload> = UploadRecord<Payload> & {
  status: 'waiting' | 'sending' | 'retrying' | 'refused';
  progress: number;
};

export type UploadsStore<Payload> = StoreApi<{ uploads: QueuedUpload<Payload>[] }>;

export type MemberUploads<Payload> = {
  store: UploadsStore<Payload>;
  list: () => Promise<QueuedUpload<Payload>[]>;
  enqueue: (upload: Upload<Payload>) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Sends the uploads oldest first, and rejects at the first failure that a retry may overcome. */
  deliver: (apiClient: ApiClient) => Promise<void>;
};

function isRefusal(error: unknown): error is ApiError {
  return isApiError(error) && !error.isTransient && error.status !== 401;
}

/** One member's uploads in one queue. */
export function createMemberUploads<Payload>(
  storage: UploadStorage<Payload>,
  handlers: UploadHandlers<Payload>,
): MemberUploads<Payload> {
  const store: UploadsStore<Payload> = createStore(() => ({ uploads: [] as QueuedUpload<Payload>[] }));
  const runStorageOperation = createSerialRunner();
  const runDelivery = createSerialRunner();
  let isRestored = false;
  let activeTransfer: { id: string; controller: AbortController } | undefined;

  const getUploads = () => store.getState().uploads;
  const isQueued = ({ revisionId }: UploadRecord<Payload>) =>
    getUploads().some((upload) => upload.revisionId === revisionId);

  function toQueuedUpload(record: UploadRecord<Payload>): QueuedUpload<Payload> {
    return { ...record, status: record.refusal ? 'refused' : 'waiting', progress: 0 };
  }

  function updateUpload({ revisionId }: UploadRecord<Payload>, changes: Partial<QueuedUpload<Payload>>) {
    const uploads = getUploads().map((upload) =>
      upload.revisionId === revisionId ? { ...upload, ...changes } : upload,
    );
    store.setState({ uploads });
  }

  function runAfterRestore<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runStorageOperation(async () => {
      if (!isRestored) store.setState({ uploads: (await storage.list()).map(toQueuedUpload) });
      isRestored = true;
      return operation();
    });
  }

  async function removeUpload(record: UploadRecord<Payload> | undefined) {
    if (!record || !isQueued(record)) return;
    await storage.remove(record);
    store.setState({ uploads: getUploads().filter((upload) => upload.id !== record.id) });
  }

  async function recordRefusal(record: UploadRecord<Payload>, { status, body }: ApiError) {
    if (!handlers.keepsRefusedUploads) return removeUpload(record);
    if (!isQueued(record)) return;
    updateUpload(record, { status: 'refused', refusal: { status, body } });
    await storage.update({ ...record, refusal: { status, body } });
  }

  async function sendUpload(apiClient: ApiClient, record: UploadRecord<Payload>) {
    const controller = new AbortController();
    activeTransfer = { id: record.id, controller };
    updateUpload(record, { status: 'sending', progress: 0 });
    try {
      const files = await storage.getFiles(record);
      if (!files)
        throw new ApiError(400, { code: 'queued_file_missing', message: `upload ${record.id} lost a file` });
      const upload = { id: record.id, payload: record.payload, files };
      const onProgress = (progress: number) => updateUpload(record, { progress });
      await handlers.send(apiClient, upload, { onProgress, signal: controller.signal });
      await handlers.onDelivered?.(upload);
      await runStorageOperation(() => removeUpload(record));
    } catch (error) {
      if (isRefusal(error)) return runStorageOperation(() => recordRefusal(record, error));
      updateUpload(record, { status: 'retrying', progress: 0 });
      if (!controller.signal.aborted) throw error;
    } finally {
      activeTransfer = undefined;
    }
  }

  const list = () => runAfterRestore(async () => getUploads());
  const findNextUpload = async () => (await list()).find((upload) => upload.status !== 'refused');

  return {
    store,
    list,
    enqueue: (upload) =>
      runAfterRestore(async () => {
        const replaced = getUploads().find(({ id }) => id === upload.id);
        const record = await storage.add(upload, (getUploads().at(-1)?.sequenceNumber ?? 0) + 1);
        store.setState({
          uploads: [...getUploads().filter(({ id }) => id !== upload.id), toQueuedUpload(record)],
        });
        if (replaced) await storage.removeFiles(replaced);
      }),
    remove: (id) =>
      runAfterRestore(async () => {
        if (activeTransfer?.id === id) activeTransfer.controller.abort();
        await removeUpload(getUploads().find((upload) => upload.id === id));
      }),
    deliver: (apiClient) =>
      runDelivery(async () => {
        for (let upload = await findNextUpload(); upload; upload = await findNextUpload()) {
          await sendUpload(apiClient, upload);
        }
      }),
  };
}
