import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttemptStore, SaveState } from '../../store/attemptStore';
import type { IconName, Tone } from '../../theme';
import { StatusPill } from '../ui';

const APPEARANCES: Record<SaveState, { tone: Tone; icon: IconName }> = {
  saved: { tone: 'success', icon: 'saved' },
  saving: { tone: 'neutral', icon: 'saving' },
  offline: { tone: 'warning', icon: 'offline' },
  unstored: { tone: 'danger', icon: 'error' },
};

export function SaveStatePill({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const saveState = useStore(store, (state) => state.saveState);

  return <StatusPill label={t(`player.saveStates.${saveState}`)} {...APPEARANCES[saveState]} />;
}
