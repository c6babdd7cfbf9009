import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { RequestBody } from './apiTypes';

const SNAPSHOT_TIMEOUT_MS = 30_000;

type SnapshotEvent = { id: string; attemptId: string; at: string; kind: 'snapshot' };

export type ProctorEvent = RequestBody<'createProctorEvent'> | SnapshotEvent;

/** Makes one try; the upload queue repeats it. `images` holds a snapshot's file. */
export function sendProctorEvent(
  apiClient: ApiClient,
  event: ProctorEvent,
  images: LocalFile[],
  signal: AbortSignal,
): Promise<void> {
  const options = { signal, isRetryEnabled: false };
  if (event.kind !== 'snapshot') return apiClient.post('/proctor-events', { ...options, body: event });

  return apiClient.upload('post', '/proctor-events/snapshots', {
    ...options,
    timeoutMs: SNAPSHOT_TIMEOUT_MS,
    fields: { id: event.id, attemptId: event.attemptId, at: event.at },
    files: { image: images },
  });
}
