import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttemptStore } from '../../store/attemptStore';
import { EmptyState } from '../ui';

type Props = { store: AttemptStore; onShowResult: () => void };

/** Moves on to the result by itself, unless the candidate must first learn that answers did not count. */
export function FinalizedView({ store, onShowResult }: Props): ReactElement | null {
  const { t } = useTranslation();
  const lateCount = useStore(store, (state) => state.status.lateChangeCount);
  const refusedCount = useStore(store, (state) => state.refusedQuestionIds.length);
  const hasUncountedAnswers = lateCount + refusedCount > 0;
  const showResult = useEffectEvent(onShowResult);

  useEffect(() => {
    if (!hasUncountedAnswers) showResult();
  }, [hasUncountedAnswers]);

  const sentences = [
    lateCount > 0 && t('player.uncounted.late', { count: lateCount }),
    refusedCount > 0 && t('player.uncounted.refused', { count: refusedCount }),
  ];

  if (!hasUncountedAnswers) return null;
  return (
    <EmptyState
      icon="history"
      tone="warning"
      title={t('player.uncounted.title')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
