import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttemptStore } from '../../store/attemptStore';
import { IconButton } from '../ui';
import { ExamTimer } from './ExamTimer';
import { PauseButton } from './PauseButton';

type Props = { store: AttemptStore; onOpenDisplaySettings: () => void };

export function PlayerControls({ store, onOpenDisplaySettings }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.controls}>
      <ExamTimer store={store} />
      {store.getState().attempt.allowPause && <PauseButton store={store} />}
      <IconButton icon="fontSize" label={t('player.display.title')} onPress={onOpenDisplaySettings} />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
