import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Lesson } from '../lib/lessonsApi';
import type { MyLessonsState } from '../store/myLessonsStore';
import type { SavedLesson } from '../sync/lessonCache';
import { useAppServices } from './useAppServices';
import { useMember } from './useSession';

export function useMyLessonsStore<Selected>(selector: (state: MyLessonsState) => Selected): Selected {
  const { myLessonsStore } = useAppServices().content.getMemberContent(useMember().id);
  return useStore(myLessonsStore, selector);
}

/** Returns null while the index is read from disk. */
export function useSavedLessons(): SavedLesson[] | null {
  const restore = useMyLessonsStore((state) => state.restore);
  useEffect(() => void restore(), [restore]);
  return useMyLessonsStore((state) => state.savedLessons);
}

export function useSavedLesson(lessonId: string): SavedLesson | undefined {
  return useSavedLessons()?.find(({ id }) => id === lessonId);
}

/** A query, so that it runs on mount, on reconnection and when the app returns to the foreground. */
export function useMyLessonsSync(): UseQueryResult<null> {
  const synchronize = useMyLessonsStore((state) => state.synchronize);
  return useQuery({
    queryKey: ['myLessonsSync'],
    queryFn: () => synchronize().then(() => null),
    enabled: useMember().role === 'candidate',
    staleTime: 0,
  });
}

/** Prefers the saved copy, and loads again when a synchronization replaces it. */
export function useReadableLesson(lessonId: string): UseQueryResult<Lesson> {
  const loadLesson = useMyLessonsStore((state) => state.loadLesson);
  const savedVersion = useSavedLesson(lessonId)?.version;
  return useQuery({
    queryKey: ['lessons', 'readable', lessonId, savedVersion],
    queryFn: () => loadLesson(lessonId),
    placeholderData: (previousLesson) => previousLesson,
    gcTime: 0,
  });
}

export function useImportLesson(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useMyLessonsStore((state) => state.importLesson) });
}

export function useRemoveLesson(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useMyLessonsStore((state) => state.removeLesson) });
}
