import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as examsApi from '../lib/examsApi';
import type {
  Exam,
  ExamFilters,
  ExamInput,
  ExamOverlap,
  ExamSummary,
  ExamWithQuestions,
  ExposedQuestion,
  ExposureQuery,
} from '../lib/examsApi';
import { listCandidateIds } from '../lib/membersApi';
import { copyPaper, type Paper } from '../lib/papersApi';
import { useApiClient } from './useAppServices';
import { useAuthoringMutation, type AuthoringMutation } from './useAuthoringMutation';
import { useIdempotentMutation } from './useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useExams(filters: ExamFilters): PagedQuery<ExamSummary> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['exams', 'list', filters],
    fetchPage: (cursor, signal) => examsApi.listExams(apiClient, { ...filters, cursor }, signal),
    keepPreviousItems: true,
  });
}

export function useExam(examId: string, enabled = true): UseQueryResult<Exam> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['exams', 'detail', examId],
    queryFn: ({ signal }) => examsApi.getExam(apiClient, examId, signal),
    enabled,
  });
}

/** Never served from the cache, because a builder that starts from a stale version ends in a conflict. */
export function useExamForEditing(examId: string): UseQueryResult<ExamWithQuestions> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['examForEditing', examId],
    queryFn: ({ signal }) => examsApi.getExamWithQuestions(apiClient, examId, signal),
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** The questions whose key these candidates can already see through another exam. */
export function useExposedQuestions(query: ExposureQuery): UseQueryResult<ExposedQuestion[]> {
  const apiClient = useApiClient();
  const hasCandidates = query.candidateIds.length > 0 || query.groupIds.length > 0;
  const canBeExposed = hasCandidates && query.questionIds.length > 0;

  return useQuery({
    queryKey: ['exams', 'exposedQuestions', query],
    queryFn: ({ signal }) => examsApi.listExposedQuestions(apiClient, query, signal),
    enabled: canBeExposed,
    placeholderData: canBeExposed ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

/** The other exams whose answers this one would reveal. Never served from the cache. */
export function useExamOverlaps(examId: string, enabled: boolean): UseQueryResult<ExamOverlap[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['examOverlaps', examId],
    queryFn: ({ signal }) => examsApi.listExamOverlaps(apiClient, examId, signal),
    enabled,
    gcTime: 0,
  });
}

export function useSaveExam(): AuthoringMutation<Exam, { id: string; input: ExamInput }> {
  return useAuthoringMutation((apiClient, { id, input }) => examsApi.saveExam(apiClient, id, input));
}

export function useAddExamQuestions(): AuthoringMutation<Exam, { id: string; questionIds: string[] }> {
  return useAuthoringMutation((apiClient, { id, questionIds }) =>
    examsApi.addExamQuestions(apiClient, id, questionIds),
  );
}

export function usePublishExam(): AuthoringMutation<Exam, string> {
  return useAuthoringMutation(examsApi.publishExam);
}

export function useCloseExam(): AuthoringMutation<Exam, string> {
  return useAuthoringMutation(examsApi.closeExam);
}

export function useCopyPaperExam(
  sourceId: string,
): UseMutationResult<Paper, Error, { title: string; opensAt: string }> {
  const apiClient = useApiClient();
  return useIdempotentMutation(['exams'], (copy, copyId) =>
    copyPaper(apiClient, sourceId, { ...copy, copyId }),
  );
}

export function useDeleteExam(): AuthoringMutation<void, string> {
  return useAuthoringMutation(examsApi.deleteExam);
}

/** Fetches on demand the IDs of every candidate who matches a search, not only of the loaded pages. */
export function useCandidateIdLookup(): UseMutationResult<string[], Error, string | undefined> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (search) => listCandidateIds(apiClient, { search }) });
}
