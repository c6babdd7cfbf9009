import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { AttemptStore, SaveState } from '../../store/attemptStore';
import type { IconName, Tone } from '../../theme';
import { StatusPill } from '../ui';

const MIN_WIDTH_FOR_LONG_LABEL = 375;

const APPEARANCES: Record<SaveState, { tone: Tone; icon: IconName }> = {
  saved: { tone: 'success', icon: 'saved' },
  saving: { tone: 'neutral', icon: 'saving' },
  offline: { tone: 'warning', icon: 'offline' },
  unstored: { tone: 'danger', icon: 'error' },
};

export function SaveStatePill({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const saveState = useStore(store, (state) => state.saveState);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LONG_LABEL;
  const labelKey = saveState === 'offline' && isNarrow ? 'offlineShort' : saveState;

  return <StatusPill label={t(`player.saveStates.${labelKey}`)} {...APPEARANCES[saveState]} />;
}
