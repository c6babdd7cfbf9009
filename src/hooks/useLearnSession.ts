import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { startAttempt, type Attempt, type AttemptQuestion } from '../lib/attemptsApi';
import { revealLearnCard, type LearnCard } from '../lib/resultsApi';
import type { Answer } from '../utils/answers';
import { useApiClient, useDevice } from './useAppServices';

export type LearnRound = {
  roundNumber: number;
  questions: AttemptQuestion[];
  /** Equals the number of questions when the round is over. */
  cardIndex: number;
  missedQuestions: AttemptQuestion[];
  rateCard: (isKnown: boolean) => void;
  startRound: (questions: AttemptQuestion[]) => void;
};

export function useLearnAttempt(examId: string): UseQueryResult<Attempt> {
  const apiClient = useApiClient();
  const { createUuid } = useDevice();
  const [id] = useState(createUuid);

  return useQuery({
    queryKey: ['learnAttempt', examId, id],
    queryFn: () => startAttempt(apiClient, { id, examId, mode: 'learn' }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** With an answer, the server also marks it. */
export function useLearnCard(
  attemptId: string,
  questionId: string,
): UseMutationResult<LearnCard, Error, Answer | null> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (answer: Answer | null) =>
      revealLearnCard(apiClient, { id: attemptId, questionId }, { answer }),
  });
}

export function useLearnRound(allQuestions: AttemptQuestion[]): LearnRound {
  const [round, setRound] = useState({
    roundNumber: 1,
    questions: allQuestions,
    knownFlags: [] as boolean[],
  });

  return {
    roundNumber: round.roundNumber,
    questions: round.questions,
    cardIndex: round.knownFlags.length,
    missedQuestions: round.questions.filter((_, index) => round.knownFlags[index] === false),
    rateCard: (isKnown) => setRound({ ...round, knownFlags: [...round.knownFlags, isKnown] }),
    startRound: (questions) => setRound({ roundNumber: round.roundNumber + 1, questions, knownFlags: [] }),
  };
}
