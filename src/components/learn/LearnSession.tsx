import { useImagePrefetch } from '../../hooks/useContentImages';
import { useLearnRound } from '../../hooks/useLearnSession';
import type { Attempt } from '../../lib/attemptsApi';
import { LearnQuestion } from './LearnQuestion';
import { RoundSummary } from './RoundSummary';

type Props = { attempt: Attempt; onDone: () => void };

export function LearnSession({ attempt, onDone }: Props) {
  const round = useLearnRound(attempt.questions);
  const question = round.questions[round.cardIndex];
  useImagePrefetch(attempt);

  if (!question) return <RoundSummary attempt={attempt} round={round} onDone={onDone} />;
  return (
    <LearnQuestion
      key={`${round.roundNumber}:${question.id}`}
      attempt={attempt}
      question={question}
      round={round}
    />
  );
}
