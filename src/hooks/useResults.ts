import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ResultSummary } from '../lib/attemptsApi';
import {
  getAttemptResult,
  getAttemptReview,
  getMyPerformance,
  listMyResults,
  type AttemptResult,
  type AttemptReview,
  type Performance,
} from '../lib/resultsApi';
import { useApiClient } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const RESULTS_QUERY_KEY = ['results'];

export function useMyResults(): PagedQuery<ResultSummary> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'list'],
    fetchPage: (cursor, signal) => listMyResults(apiClient, cursor, signal),
  });
}

/** Refetched whenever the result list is, so that one pull refreshes both. */
export function useMyPerformance(listUpdatedAt: number): UseQueryResult<Performance> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'performance', listUpdatedAt],
    queryFn: ({ signal }) => getMyPerformance(apiClient, signal),
    enabled: listUpdatedAt > 0,
    placeholderData: keepPreviousData,
  });
}

export function useAttemptResult(attemptId: string): UseQueryResult<AttemptResult> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, attemptId],
    queryFn: ({ signal }) => getAttemptResult(apiClient, attemptId, signal),
  });
}

export function useAttemptReview(attemptId: string): UseQueryResult<AttemptReview> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, attemptId, 'review'],
    queryFn: ({ signal }) => getAttemptReview(apiClient, attemptId, signal),
  });
}
