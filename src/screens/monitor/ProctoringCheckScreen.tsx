import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessRefusals } from '../../components/proctoring/AccessRefusals';
import { CameraCheck, type CameraCheckState } from '../../components/proctoring/CameraCheck';
import { ProctoringDisclosure } from '../../components/proctoring/ProctoringDisclosure';
import { Button, ErrorNotice, ScreenLayout } from '../../components/ui';
import { useDevice } from '../../hooks/useAppServices';
import { useMyExam } from '../../hooks/useMyExams';
import { isAccessRefused, needsSettings, useProctoringAccess } from '../../hooks/useProctoringAccess';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { StackScreenProps } from '../../navigation/types';

export function ProctoringCheckScreen({ navigation, route }: StackScreenProps<'ProctoringCheck'>) {
  const { examId, purpose } = route.params;
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  // Nothing waits for this query, so that an attempt also resumes offline.
  const { data: exam } = useMyExam(examId);
  const { access, error, requestAccess, isRequesting } = useProctoringAccess();
  const startAttempt = useStartAttempt();
  const [cameraState, setCameraState] = useState<CameraCheckState>('checking');

  const states = access ? Object.values(access) : [];
  const isGranted = access?.camera === 'granted' && access.location === 'granted';
  const isRefused = states.some(isAccessRefused);
  const canAskAgain = !access || !needsSettings(access);
  const isReady = isGranted && cameraState === 'passed';
  const openAttemptId = exam?.openAttemptId ?? null;

  function openPlayer() {
    startAttempt.mutate(examId, {
      onSuccess: (attemptId) => navigation.replace('ExamPlayer', { attemptId }),
    });
  }

  function renderActions() {
    if (isRefused) {
      return (
        <>
          <Button
            grow
            variant="secondary"
            label={t(canAskAgain ? 'monitor.check.askAgain' : 'monitor.check.goBack')}
            loading={isRequesting}
            onPress={canAskAgain ? requestAccess : () => navigation.goBack()}
          />
          <Button grow label={t('monitor.check.openSettings')} onPress={() => void openSettings()} />
        </>
      );
    }
    if (!isGranted)
      return <Button grow label={t('monitor.check.allow')} loading={isRequesting} onPress={requestAccess} />;
    if (purpose === 'rehearsal')
      return <Button grow label={t('common.done')} onPress={() => navigation.goBack()} />;
    return (
      <Button
        grow
        icon="play"
        label={t(openAttemptId ? 'monitor.check.resume' : 'monitor.check.start')}
        // A failing camera must not keep a candidate from a running timer; the monitor flags it.
        disabled={!isReady && !openAttemptId}
        loading={startAttempt.isPending}
        onPress={openPlayer}
      />
    );
  }

  function getTitle() {
    if (isRefused) return t(purpose === 'start' ? 'monitor.check.cannotStart' : 'monitor.check.notReady');
    if (isReady) return t('monitor.check.ready');
    return t(purpose === 'start' ? 'monitor.check.title' : 'monitor.check.rehearsalTitle');
  }

  return (
    <ScreenLayout headerTitle={exam?.title} title={getTitle()} footer={renderActions()}>
      <ErrorNotice error={startAttempt.error ?? error} />
      {access && isRefused && <AccessRefusals access={access} openAttemptId={openAttemptId} />}
      {isGranted && <CameraCheck state={cameraState} onStateChange={setCameraState} />}
      <ProctoringDisclosure />
    </ScreenLayout>
  );
}
