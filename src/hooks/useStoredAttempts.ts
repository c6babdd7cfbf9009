import { useStore } from 'zustand';

import type { AttemptSyncStore } from '../store/attemptSyncStore';
import type { AttemptSummary } from '../sync/attemptStorage';
import { useAppServices } from './useAppServices';
import { useMember } from './useSession';

export function useAttemptSyncStore(): AttemptSyncStore {
  return useAppServices().player.getSyncStore(useMember().id);
}

/** The attempts that this phone holds, which are available without a connection. */
export function useStoredAttempts(): AttemptSummary[] {
  return Object.values(useStore(useAttemptSyncStore(), (state) => state.summaries));
}
