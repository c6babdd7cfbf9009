import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { selectCurrentQuestion, type AttemptStore } from '../../store/attemptStore';
import { FontScaleProvider } from '../../theme';
import { QuestionScrollView } from '../question/QuestionScrollView';
import { QuestionView } from '../question/QuestionView';
import { PlayerNotices } from './PlayerNotices';

export function CurrentQuestion({ store }: { store: AttemptStore }): ReactElement | null {
  const { fontSize } = useDisplayPrefs();
  const { attempt, setAnswer } = store.getState();
  const question = useStore(store, selectCurrentQuestion);
  const answer = useStore(store, (state) => question && state.answers[question.id]);
  if (!question) return null;

  return (
    <QuestionScrollView key={question.id}>
      <PlayerNotices store={store} />
      <FontScaleProvider fontSize={fontSize}>
        <QuestionView
          question={question}
          assets={attempt.assets}
          answer={answer}
          onAnswerChange={(nextAnswer) => setAnswer(question.id, nextAnswer)}
        />
      </FontScaleProvider>
    </QuestionScrollView>
  );
}
