import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { CandidateExam } from '../lib/attemptsApi';
import { isResumable } from '../sync/attemptStorage';
import { useDevice } from './useAppServices';
import { MY_EXAMS_QUERY_KEY } from './useMyExams';
import { REVIEWS_QUERY_KEY } from './useResults';
import { useAttemptSyncStore } from './useStoredAttempts';

/** Starts or resumes the exam with the given ID, and resolves to the attempt's ID. */
export function useStartAttempt(): UseMutationResult<string, Error, string> {
  const syncStore = useAttemptSyncStore();
  const queryClient = useQueryClient();
  const device = useDevice();
  // One ID for every tap and retry on this screen, so that they create at most one attempt.
  const [newAttemptId] = useState(() => device.createUuid());

  return useMutation({
    async mutationFn(examId: string) {
      await syncStore.getState().restore();
      const { summaries, downloadAttempt } = syncStore.getState();
      const storedAttempt = Object.values(summaries).find(
        (summary) => summary.examId === examId && isResumable(summary),
      );
      if (storedAttempt) return storedAttempt.id;

      const exam = queryClient.getQueryData<CandidateExam>([...MY_EXAMS_QUERY_KEY, examId]);
      const attempt = await downloadAttempt(examId, exam?.openAttemptId ?? newAttemptId);
      return attempt.id;
    },
    // The server refuses a review during an attempt, but a cached one would open without asking it.
    onSuccess: () => queryClient.removeQueries({ queryKey: REVIEWS_QUERY_KEY }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: MY_EXAMS_QUERY_KEY }),
  });
}
