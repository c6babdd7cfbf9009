import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteTopic, listAllTopics, saveTopic, type Topic } from '../lib/topicsApi';
import { useApiClient } from './useAppServices';
import { useAuthoringMutation, type AuthoringMutation } from './useAuthoringMutation';

export function useTopics(): UseQueryResult<Topic[]> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: ['topics'], queryFn: ({ signal }) => listAllTopics(apiClient, signal) });
}

export function useSaveTopic(): AuthoringMutation<Topic, { id: string; name: string }> {
  return useAuthoringMutation((apiClient, { id, name }) => saveTopic(apiClient, id, name));
}

export function useDeleteTopic(): AuthoringMutation<void, string> {
  return useAuthoringMutation(deleteTopic);
}
