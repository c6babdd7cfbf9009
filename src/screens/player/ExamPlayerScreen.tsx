import type { ReactElement } from 'react';

import { ExamPlayer } from '../../components/player/ExamPlayer';
import { QueryView, ScreenLayout } from '../../components/ui';
import { useAttemptStore } from '../../hooks/useAttemptStore';
import { useImagePrefetch } from '../../hooks/useContentImages';
import { useExamDisplay } from '../../hooks/useExamDisplay';
import { useAttemptSyncStore } from '../../hooks/useStoredAttempts';
import type { StackScreenProps } from '../../navigation/types';

export function ExamPlayerScreen({ navigation, route }: StackScreenProps<'ExamPlayer'>): ReactElement {
  const { attemptId } = route.params;
  const syncStore = useAttemptSyncStore();
  const storeQuery = useAttemptStore(attemptId);
  const store = storeQuery.data;
  useExamDisplay();
  useImagePrefetch(store?.getState().attempt ?? null);

  function showResult() {
    void syncStore.getState().removeAttempt(attemptId);
    navigation.replace('AttemptResult', { attemptId });
  }

  if (!store) {
    return (
      <ScreenLayout>
        <QueryView query={storeQuery}>{() => null}</QueryView>
      </ScreenLayout>
    );
  }

  return (
    <ExamPlayer
      store={store}
      onLeave={() => navigation.goBack()}
      onContinueHere={() => navigation.popTo('ExamIntroduction', { examId: store.getState().attempt.examId })}
      onShowResult={showResult}
    />
  );
}
