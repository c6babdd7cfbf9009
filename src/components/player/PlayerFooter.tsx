import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectCurrentQuestion, type AttemptStore } from '../../store/attemptStore';
import { Button, IconButton } from '../ui';

type Props = { store: AttemptStore; onOpenNavigator: () => void; onSubmit: () => void };

export function PlayerFooter({ store, onOpenNavigator, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, showQuestion, toggleBookmark } = store.getState();
  const questionIndex = useStore(store, (state) => state.currentQuestionIndex);
  const questionId = useStore(store, selectCurrentQuestion)?.id ?? '';
  const isBookmarked = useStore(store, (state) => state.bookmarks.includes(questionId));

  return (
    <>
      <IconButton
        variant="outlined"
        icon="back"
        label={t('player.previousQuestion')}
        disabled={questionIndex === 0}
        onPress={() => showQuestion(questionIndex - 1)}
      />
      <IconButton
        variant="outlined"
        icon="grid"
        label={t('player.navigator.title')}
        onPress={onOpenNavigator}
      />
      {attempt.allowBookmark && (
        <IconButton
          variant="outlined"
          icon={isBookmarked ? 'bookmarkFilled' : 'bookmark'}
          label={t('player.bookmark')}
          selected={isBookmarked}
          onPress={() => toggleBookmark(questionId)}
        />
      )}
      {questionIndex < attempt.questions.length - 1 ? (
        <Button
          grow
          label={t('common.next')}
          trailingIcon="forward"
          onPress={() => showQuestion(questionIndex + 1)}
        />
      ) : (
        <Button grow label={t('player.finish')} onPress={onSubmit} />
      )}
    </>
  );
}
