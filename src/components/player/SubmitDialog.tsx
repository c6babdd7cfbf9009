import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectAnsweredCount, type AttemptStore } from '../../store/attemptStore';
import { ConfirmationDialog } from '../ui';

type Props = { store: AttemptStore; onDismiss: () => void };

export function SubmitDialog({ store, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, submit } = store.getState();
  const unansweredCount = attempt.questions.length - useStore(store, selectAnsweredCount);
  const bookmarkCount = useStore(store, (state) => state.bookmarks.length);
  const sentences = [
    unansweredCount > 0
      ? t('player.submit.unanswered', { count: unansweredCount })
      : t('player.submit.allAnswered'),
    bookmarkCount > 0 && t('player.submit.bookmarked', { count: bookmarkCount }),
    t('player.submit.final'),
  ];

  function confirmSubmission() {
    onDismiss();
    submit();
  }

  return (
    <ConfirmationDialog
      visible
      title={t('player.submit.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('player.submit.confirm')}
      cancelLabel={t('player.keepWorking')}
      onConfirm={confirmSubmission}
      onCancel={onDismiss}
    />
  );
}
