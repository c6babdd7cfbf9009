import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../lib/apiClient';
import { useApiClient } from './useAppServices';

export type AuthoringMutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

// These resources embed each other's names, counts and marks, so a write to one can change all three.
const AUTHORING_RESOURCES = ['questions', 'topics', 'exams'];

/** A write to a question, topic or exam that refreshes the queries of all three. */
export function useAuthoringMutation<Result, Variables>(
  write: (apiClient: ApiClient, variables: Variables) => Promise<Result>,
): AuthoringMutation<Result, Variables> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables: Variables) => write(apiClient, variables),
    onSuccess: () => {
      for (const resource of AUTHORING_RESOURCES)
        void queryClient.invalidateQueries({ queryKey: [resource] });
    },
  });
}
