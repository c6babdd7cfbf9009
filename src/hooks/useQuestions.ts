import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import * as questionsApi from '../lib/questionsApi';
import type { Question, QuestionFilters, QuestionInput, QuestionSample } from '../lib/questionsApi';
import { useApiClient } from './useAppServices';
import { useAuthoringMutation, type AuthoringMutation } from './useAuthoringMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useQuestions(filters: QuestionFilters): PagedQuery<Question> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['questions', 'list', filters],
    fetchPage: (cursor, signal) => questionsApi.listQuestions(apiClient, { ...filters, cursor }, signal),
    keepPreviousItems: true,
  });
}

/** Never served from the cache, because an editor that starts from a stale version ends in a conflict. */
export function useQuestionForEditing(questionId: string): UseQueryResult<Question> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['questionForEditing', questionId],
    queryFn: ({ signal }) => questionsApi.getQuestion(apiClient, questionId, signal),
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useSaveQuestion(): AuthoringMutation<Question, { id: string; input: QuestionInput }> {
  return useAuthoringMutation((apiClient, { id, input }) => questionsApi.saveQuestion(apiClient, id, input));
}

export function useDeleteQuestion(): AuthoringMutation<void, string> {
  return useAuthoringMutation(questionsApi.deleteQuestion);
}

export function useDeleteQuestions(): AuthoringMutation<{ keptIds: string[] }, string[]> {
  return useAuthoringMutation(questionsApi.deleteQuestions);
}

export function useMoveQuestions(): AuthoringMutation<void, { questionIds: string[]; topicId: string }> {
  return useAuthoringMutation(questionsApi.moveQuestions);
}

export function useSampleQuestions(): UseMutationResult<Question[], Error, QuestionSample> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (sample) => questionsApi.sampleQuestions(apiClient, sample) });
}
