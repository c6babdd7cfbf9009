import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttemptStore } from '../../store/attemptStore';
import { DisplaySettingsButton } from './DisplaySettingsButton';
import { ExamTimer } from './ExamTimer';
import { PauseButton } from './PauseButton';

export function PlayerControls({ store }: { store: AttemptStore }): ReactElement {
  return (
    <View style={styles.controls}>
      <ExamTimer store={store} />
      {store.getState().attempt.allowPause && <PauseButton store={store} />}
      <DisplaySettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
