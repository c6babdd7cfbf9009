import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AttemptStore } from '../../store/attemptStore';
import { Notice } from '../ui';

/** Reports answers that are at risk: refused by the server, or missing from the phone's storage. */
export function PlayerNotices({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const isUnstored = useStore(store, (state) => state.saveState === 'unstored');
  const refusedIds = useStore(
    store,
    useShallow((state) => state.refusedQuestionIds),
  );
  const { questions } = store.getState().attempt;
  const numbers = refusedIds.map((id) => questions.findIndex((question) => question.id === id) + 1);

  return (
    <>
      {isUnstored && <Notice tone="danger" message={t('player.unstoredNotice')} />}
      {numbers.length > 0 && (
        <Notice
          tone="danger"
          message={t('player.refusedNotice', { count: numbers.length, numbers: numbers.join(', ') })}
        />
      )}
    </>
  );
}
