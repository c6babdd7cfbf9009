import {
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteLesson,
  getLesson,
  type Lesson,
  type LessonInput,
  type LessonSummary,
  listLessons,
  saveLesson,
} from '../lib/lessonsApi';
import { useApiClient } from './useAppServices';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type LessonFilter = { search?: string; topicId?: string };

export function useLessons(filter: LessonFilter): PagedQuery<LessonSummary> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['lessons', 'list', filter],
    fetchPage: (cursor, signal) => listLessons(apiClient, { ...filter, cursor }, signal),
    keepPreviousItems: true,
  });
}

/** Returns up to `limit` lessons per topic, in the order of `topicIds`. */
export function useTopicLessons(topicIds: string[], limit: number): LessonSummary[] {
  const apiClient = useApiClient();
  return useQueries({
    queries: topicIds.map((topicId) => ({
      queryKey: ['lessons', 'topic', topicId, limit],
      queryFn: () => listLessons(apiClient, { topicId, limit }),
    })),
    combine: (results) => results.flatMap(({ data }) => data?.items ?? []),
  });
}

/** Never served from the cache: editing a stale copy would end in a conflict. */
export function useEditableLesson(lessonId: string): UseQueryResult<Lesson> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['editableLesson', lessonId],
    queryFn: ({ signal }) => getLesson(apiClient, lessonId, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveLesson(lessonId: string): UseMutationResult<Lesson, Error, LessonInput> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => saveLesson(apiClient, lessonId, input),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['lessons'] }),
  });
}

export function useDeleteLesson(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lessonId) => deleteLesson(apiClient, lessonId),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['lessons', 'list'] }),
  });
}
