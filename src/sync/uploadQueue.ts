import { createStore } from 'zustand/vanilla';

import type { DeviceServices, LocalFile } from '../device/types';
import type { ApiClient } from '../lib/apiClient';
import { createDeliveryScheduler, type DeliveryScheduler } from './deliveryScheduler';
import type { MemberDataHandler } from './memberData';
import {
  createMemberUploads,
  type MemberUploads,
  type QueuedUpload,
  type UploadHandlers,
  type UploadsStore,
} from './memberUploads';
import { createUploadStorage } from './uploadStorage';

export type UploadQueueOptions<Payload> = UploadHandlers<Payload> & {
  /** The storage namespace. Queues with different names never delay each other. */
  name: string;
  /** How long a new upload waits, so that a burst of replacements is sent once. */
  deliveryDelayMs?: number;
};

type Dependencies = {
  device: Pick<DeviceServices, 'files' | 'createUuid'>;
  getMemberApiClient: (memberId: string) => ApiClient;
};

/** Requests, with their files, that stay on disk until the server has them. The methods act on the active member's. */
export type UploadQueue<Payload> = {
  store: UploadsStore<Payload>;
  /** Like the store's `uploads`, but waits until the stored ones are loaded. */
  list: () => Promise<QueuedUpload<Payload>[]>;
  /** Resolves once the upload is on disk. It replaces a queued upload with the same `id`. */
  enqueue: (upload: { id: string; payload: Payload; files?: LocalFile[] }) => Promise<void>;
  /** Also aborts the upload's transfer. */
  remove: (id: string) => Promise<void>;
  retryNow: () => void;
  memberData: Required<Omit<MemberDataHandler, 'clearCachedContent'>>;
};

export function createUploadQueue<Payload>(
  { device, getMemberApiClient }: Dependencies,
  { name, deliveryDelayMs = 0, ...handlers }: UploadQueueOptions<Payload>,
): UploadQueue<Payload> {
  const store: UploadsStore<Payload> = createStore(() => ({ uploads: [] as QueuedUpload<Payload>[] }));
  const uploadsByMemberId = new Map<string, MemberUploads<Payload>>();
  let active: { uploads: MemberUploads<Payload>; scheduler: DeliveryScheduler } | undefined;

  function getMemberUploads(memberId: string): MemberUploads<Payload> {
    const uploads =
      uploadsByMemberId.get(memberId) ??
      createMemberUploads(createUploadStorage<Payload>(device, name, memberId), handlers);
    uploadsByMemberId.set(memberId, uploads);
    return uploads;
  }

  function start(memberId: string): () => void {
    const uploads = getMemberUploads(memberId);
    const scheduler = createDeliveryScheduler(() => uploads.deliver(getMemberApiClient(memberId)));
    const unsubscribe = uploads.store.subscribe((state) => store.setState(state));
    active = { uploads, scheduler };
    store.setState(uploads.store.getState());
    scheduler.start();

    return () => {
      scheduler.stop();
      unsubscribe();
      active = undefined;
      store.setState({ uploads: [] });
    };
  }

  return {
    store,
    list: async () => active?.uploads.list() ?? [],
    async enqueue({ id, payload, files = [] }) {
      if (!active) throw new Error(`queue ${name} has no active member for upload ${id}`);
      const { uploads, scheduler } = active;
      await uploads.enqueue({ id, payload, files });
      scheduler.schedule(deliveryDelayMs);
    },
    remove: async (id) => active?.uploads.remove(id),
    retryNow: () => active?.scheduler.deliverNow(),
    memberData: {
      start,
      async countUnsentItems(memberId) {
        const uploads = await getMemberUploads(memberId).list();
        return uploads.filter((upload) => upload.status !== 'refused').length;
      },
      deliverUnsentItems: (memberId, apiClient) => getMemberUploads(memberId).deliver(apiClient),
    },
  };
}
