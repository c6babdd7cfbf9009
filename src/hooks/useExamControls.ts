import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import {
  acceptLateChanges,
  addExamTime,
  createAnnouncement,
  endAttempt,
  grantAttempt,
  listAttemptAnnouncements,
  listExamAnnouncements,
  listLateChanges,
  saveAccommodation,
  type Accommodation,
  type Announcement,
  type AttemptCount,
  type LateChange,
} from '../lib/examControlsApi';
import type { CandidateKey } from '../lib/monitorApi';
import { useApiClient } from './useAppServices';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useJitteredInterval } from './useJitteredInterval';
import { MONITOR_QUERY_KEY } from './useMonitor';

/** Without `memberId`, adds the minutes to every open attempt. */
export function useAddTime(
  examId: string,
  memberId?: string,
): UseMutationResult<AttemptCount, Error, number> {
  const apiClient = useApiClient();
  return useIdempotentMutation(MONITOR_QUERY_KEY, (addedMin: number, id) =>
    addExamTime(apiClient, examId, { id, memberId, addedMin }),
  );
}

export function useSaveAccommodation(key: CandidateKey): UseMutationResult<void, Error, Accommodation> {
  const apiClient = useApiClient();
  return useIdempotentMutation(MONITOR_QUERY_KEY, (accommodation: Accommodation) =>
    saveAccommodation(apiClient, key, accommodation),
  );
}

export function useGrantAttempt(examId: string): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useIdempotentMutation(MONITOR_QUERY_KEY, (memberId: string, id) =>
    grantAttempt(apiClient, examId, { id, memberId }),
  );
}

export function useEndAttempt(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useIdempotentMutation(MONITOR_QUERY_KEY, (attemptId: string) => endAttempt(apiClient, attemptId));
}

/** Without `attemptId`, accepts the late changes of every attempt. */
export function useAcceptLateChanges(
  examId: string,
  attemptId?: string,
): UseMutationResult<AttemptCount, Error, void> {
  const apiClient = useApiClient();
  return useIdempotentMutation<void, AttemptCount>(MONITOR_QUERY_KEY, () =>
    acceptLateChanges(apiClient, examId, { attemptId }),
  );
}

export function useLateChanges(attemptId: string): UseQueryResult<LateChange[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...MONITOR_QUERY_KEY, 'lateChanges', attemptId],
    queryFn: () => listLateChanges(apiClient, attemptId),
  });
}

export function useCreateAnnouncement(examId: string): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useIdempotentMutation(MONITOR_QUERY_KEY, (message: string, id) =>
    createAnnouncement(apiClient, examId, { id, message }),
  );
}

export function useExamAnnouncements(examId: string): UseQueryResult<Announcement[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...MONITOR_QUERY_KEY, examId, 'announcements'],
    queryFn: () => listExamAnnouncements(apiClient, examId),
  });
}

/** Polls often enough that a connected player shows an announcement within 30 seconds. */
export function useAttemptAnnouncements(attemptId: string): UseQueryResult<Announcement[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['announcements', attemptId],
    queryFn: () => listAttemptAnnouncements(apiClient, attemptId),
    refetchInterval: useJitteredInterval(22_000, 28_000),
  });
}
