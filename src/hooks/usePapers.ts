import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getPaper,
  getPaperProgress,
  listHandIns,
  listPaperProgress,
  updatePaper,
  type HandIn,
  type HandInQuery,
  type Paper,
  type PaperInput,
  type PaperProgress,
} from '../lib/papersApi';
import { useApiClient } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { RESULTS_QUERY_KEY } from './useResults';

/** Returns a function that refreshes every view of papers, sheets and their marks. */
export function useRefreshPapers(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const queryKey of [['papers'], RESULTS_QUERY_KEY]) void queryClient.invalidateQueries({ queryKey });
  };
}

export function usePaper(examId: string, enabled = true): UseQueryResult<Paper> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['papers', 'detail', examId],
    queryFn: () => getPaper(apiClient, examId),
    enabled,
  });
}

/** The exams with sheets to correct, followed by the most recent others. */
export function usePaperProgressList(): UseQueryResult<PaperProgress[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['papers', 'progress'],
    queryFn: async () => (await listPaperProgress(apiClient)).items,
  });
}

export function usePaperProgress(examId: string): UseQueryResult<PaperProgress> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['papers', 'progress', examId],
    queryFn: () => getPaperProgress(apiClient, examId),
  });
}

export function useHandIns(
  examId: string,
  filter: Pick<HandInQuery, 'status' | 'search'>,
): PagedQuery<HandIn> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['papers', 'handIns', examId, filter],
    fetchPage: (cursor) => listHandIns(apiClient, examId, { ...filter, cursor }),
    keepPreviousItems: true,
  });
}

export function useUpdatePaper(examId: string): UseMutationResult<Paper, Error, PaperInput> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const refreshPapers = useRefreshPapers();
  return useMutation({
    mutationFn: (input) => updatePaper(apiClient, examId, input),
    // Also after a refusal, which means that another member has set the scheme.
    onSettled() {
      refreshPapers();
      return queryClient.invalidateQueries({ queryKey: ['correction'] });
    },
  });
}
