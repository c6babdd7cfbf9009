import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { selectAnsweredCount, type AttemptStore } from '../../store/attemptStore';
import { LinearProgress, Row, Text } from '../ui';
import { SaveStatePill } from './SaveStatePill';

export function PlayerProgress({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const questionIndex = useStore(store, (state) => state.currentQuestionIndex);
  const answeredCount = useStore(store, selectAnsweredCount);
  const total = store.getState().attempt.questions.length;

  return (
    <>
      <LinearProgress
        progress={answeredCount / total}
        label={t('player.answeredCount', { answeredCount, total })}
      />
      <Row justify="space-between">
        <Text variant="captionStrong" color="textSecondary" style={styles.position}>
          {t('player.position', { number: questionIndex + 1, total })}
        </Text>
        <SaveStatePill store={store} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ position: { flexShrink: 1 } });
