import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getMonitoredCandidate,
  getMonitorSummary,
  listLiveExams,
  listMonitoredCandidates,
  listTimelineEntries,
  type CandidateFilter,
  type CandidateKey,
  type LiveExam,
  type MonitoredCandidate,
  type MonitoredCandidateDetail,
  type MonitorSummary,
  type TimelineEntry,
  type TimelineFilter,
} from '../lib/monitorApi';
import { useApiClient } from './useAppServices';
import { useJitteredInterval } from './useJitteredInterval';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const MONITOR_QUERY_KEY = ['monitor'];

function usePollingWhileFocused(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: useJitteredInterval(8_000, 12_000) };
}

export function useLiveExams(): PagedQuery<LiveExam> {
  const apiClient = useApiClient();
  return usePagedQuery({
    ...usePollingWhileFocused(),
    queryKey: [...MONITOR_QUERY_KEY, 'liveExams'],
    fetchPage: (cursor) => listLiveExams(apiClient, cursor),
  });
}

export function useMonitorSummary(examId: string): UseQueryResult<MonitorSummary> {
  const apiClient = useApiClient();
  return useQuery({
    ...usePollingWhileFocused(),
    queryKey: [...MONITOR_QUERY_KEY, examId, 'summary'],
    queryFn: () => getMonitorSummary(apiClient, examId),
  });
}

export function useMonitoredCandidates(
  examId: string,
  search: string,
  filter: CandidateFilter,
): PagedQuery<MonitoredCandidate> {
  const apiClient = useApiClient();
  return usePagedQuery({
    ...usePollingWhileFocused(),
    queryKey: [...MONITOR_QUERY_KEY, examId, 'candidates', search, filter],
    fetchPage: (cursor) =>
      listMonitoredCandidates(apiClient, examId, { search: search || undefined, filter, cursor }),
    keepPreviousItems: true,
  });
}

export function useMonitoredCandidate(key: CandidateKey): UseQueryResult<MonitoredCandidateDetail> {
  const apiClient = useApiClient();
  return useQuery({
    ...usePollingWhileFocused(),
    queryKey: [...MONITOR_QUERY_KEY, key.examId, key.memberId],
    queryFn: () => getMonitoredCandidate(apiClient, key),
  });
}

export function useTimeline(key: CandidateKey, filter: TimelineFilter): PagedQuery<TimelineEntry> {
  const apiClient = useApiClient();
  return usePagedQuery({
    ...usePollingWhileFocused(),
    queryKey: [...MONITOR_QUERY_KEY, key.examId, key.memberId, 'timeline', filter],
    fetchPage: (cursor) => listTimelineEntries(apiClient, key, { filter, cursor }),
    keepPreviousItems: true,
  });
}
