import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { selectCurrentQuestion, type AttemptStore } from '../../store/attemptStore';
import { FontScaleProvider } from '../../theme';
import { QuestionScrollView } from '../question/QuestionScrollView';
import { QuestionView } from '../question/QuestionView';
import { Text } from '../ui';
import { PlayerNotices } from './PlayerNotices';

export function CurrentQuestion({ store }: { store: AttemptStore }): ReactElement | null {
  const { t } = useTranslation();
  const { fontSize } = useDisplayPrefs();
  const { attempt, setAnswer } = store.getState();
  const question = useStore(store, selectCurrentQuestion);
  const answer = useStore(store, (state) => question && state.answers[question.id]);
  if (!question) return null;

  return (
    <QuestionScrollView key={question.id}>
      <PlayerNotices store={store} />
      <Text variant="caption" color="textSecondary">
        {t('player.questionDetails', {
          type: t(`common.questionTypes.${question.type}`),
          marks: t('common.marks', { count: question.marks }),
        })}
      </Text>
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
