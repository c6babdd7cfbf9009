import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getLatestResult,
  getMyExam,
  listMyExams,
  type CandidateExam,
  type ResultSummary,
} from '../lib/attemptsApi';
import { useApiClient } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const MY_EXAMS_QUERY_KEY = ['myExams'];

const MAX_REFETCH_DELAY_MS = 10 * 60_000;
// Spreads the requests of a hall of phones that wait for the same opening time.
const OPENING_JITTER_MS = 3000;

export function useMyExams(): PagedQuery<CandidateExam> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: [...MY_EXAMS_QUERY_KEY, 'list'],
    fetchPage: (cursor, signal) => listMyExams(apiClient, cursor, signal),
  });
}

/** Refetches when the exam opens. The delay comes from the server's time, since the phone's can be wrong. */
export function useMyExam(examId: string): UseQueryResult<CandidateExam> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...MY_EXAMS_QUERY_KEY, examId],
    queryFn: async ({ signal }) => ({
      ...(await getMyExam(apiClient, examId, signal)),
      jitterMs: Math.random() * OPENING_JITTER_MS,
    }),
    staleTime: 0,
    refetchInterval: ({ state: { data: exam } }) =>
      exam?.availability === 'upcoming' &&
      Math.min(MAX_REFETCH_DELAY_MS, Date.parse(exam.opensAt) - Date.parse(exam.serverTime)) + exam.jitterMs,
  });
}

export function useLatestResult(): UseQueryResult<ResultSummary | null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...MY_EXAMS_QUERY_KEY, 'latestResult'],
    queryFn: ({ signal }) => getLatestResult(apiClient, signal),
  });
}
