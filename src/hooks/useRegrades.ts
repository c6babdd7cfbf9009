import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import type { RequestBody } from '../lib/apiTypes';
import {
  applyRegrade,
  getExamAnalysis,
  listCorrections,
  overrideMark,
  previewRegrade,
  type CorrectionRecord,
  type ExamAnalysis,
  type RegradePreview,
} from '../lib/regradesApi';
import { useApiClient, useDevice } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { RESULTS_QUERY_KEY } from './useResults';

type CorrectionMutation<Body> = UseMutationResult<CorrectionRecord, Error, Omit<Body, 'id'>>;

export function useExamAnalysis(examId: string): UseQueryResult<ExamAnalysis> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'analysis', examId],
    queryFn: ({ signal }) => getExamAnalysis(apiClient, examId, signal),
  });
}

export function useCorrections(examId: string): PagedQuery<CorrectionRecord> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'corrections', examId],
    fetchPage: (cursor, signal) => listCorrections(apiClient, examId, cursor, signal),
  });
}

export function useRegradePreview(
  examId: string,
  body: RequestBody<'previewRegrade'>,
): UseQueryResult<RegradePreview> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['regradePreview', examId, body],
    queryFn: () => previewRegrade(apiClient, examId, body),
    gcTime: 0,
  });
}

/** Sending the same input again keeps its ID and records one correction. The server ignores new input under a known ID. */
function useCorrectionMutation<Input>(
  send: (id: string, input: Input) => Promise<CorrectionRecord>,
): UseMutationResult<CorrectionRecord, Error, Input> {
  const queryClient = useQueryClient();
  const { createUuid } = useDevice();
  const lastRequest = useRef<{ id: string; inputJson: string }>(undefined);

  return useMutation({
    mutationFn(input: Input) {
      const inputJson = JSON.stringify(input);
      if (lastRequest.current?.inputJson !== inputJson) lastRequest.current = { id: createUuid(), inputJson };
      return send(lastRequest.current.id, input);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RESULTS_QUERY_KEY }),
  });
}

export function useRegrade(examId: string): CorrectionMutation<RequestBody<'applyRegrade'>> {
  const apiClient = useApiClient();
  return useCorrectionMutation((id, input) => applyRegrade(apiClient, examId, { ...input, id }));
}

export function useMarkOverride(attemptId: string): CorrectionMutation<RequestBody<'overrideMark'>> {
  const apiClient = useApiClient();
  return useCorrectionMutation((id, input) => overrideMark(apiClient, attemptId, { ...input, id }));
}
