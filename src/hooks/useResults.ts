import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ResultSummary } from '../lib/attemptsApi';
import {
  getAttemptResult,
  getAttemptReview,
  getPerformance,
  listResults,
  type AttemptResult,
  type AttemptReview,
  type Performance,
} from '../lib/resultsApi';
import { useApiClient } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const RESULTS_QUERY_KEY = ['results'];
export const REVIEWS_QUERY_KEY = [...RESULTS_QUERY_KEY, 'review'];

export function useResults(memberId: string | undefined): PagedQuery<ResultSummary> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'list', memberId],
    fetchPage: (cursor, signal) => listResults(apiClient, memberId, cursor, signal),
  });
}

/** Refetched whenever the result list is, so that one pull refreshes both. */
export function usePerformance(
  memberId: string | undefined,
  listUpdatedAt: number,
): UseQueryResult<Performance> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'performance', memberId, listUpdatedAt],
    queryFn: ({ signal }) => getPerformance(apiClient, memberId, signal),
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
    queryKey: [...REVIEWS_QUERY_KEY, attemptId],
    queryFn: ({ signal }) => getAttemptReview(apiClient, attemptId, signal),
  });
}
