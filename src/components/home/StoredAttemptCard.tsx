import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAttemptSyncStore } from '../../hooks/useStoredAttempts';
import { isResumable, type AttemptSummary } from '../../sync/attemptStorage';
import { HeroCard, Notice } from '../ui';

/** Needs no connection: it leads back into an attempt that this phone holds. */
export function StoredAttemptCard({ attempt }: { attempt: AttemptSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubmitting = useStore(useAttemptSyncStore(), (state) =>
    state.submittingAttemptIds.includes(attempt.id),
  );
  const openPlayer = () => navigation.navigate('ExamPlayer', { attemptId: attempt.id });
  const openProctoringCheck = () =>
    navigation.navigate('ProctoringCheck', { examId: attempt.examId, purpose: 'start' });

  if (isSubmitting) {
    return (
      <Notice
        tone="warning"
        icon="offline"
        title={attempt.examTitle}
        message={t('player.home.submissionUnsent')}
        action={{ label: t('player.home.details'), onPress: openPlayer }}
      />
    );
  }
  if (isResumable(attempt)) {
    return (
      <HeroCard
        eyebrow={t('player.home.inProgress')}
        title={attempt.examTitle}
        facts={[{ icon: 'phone', label: t('player.home.worksOffline') }]}
        action={{
          label: t('player.resumeExam'),
          onPress: attempt.proctored ? openProctoringCheck : openPlayer,
        }}
      />
    );
  }
  if (attempt.status.lateChangeCount === 0) return null;

  return (
    <Notice
      tone="warning"
      title={attempt.examTitle}
      message={t('player.uncounted.title')}
      action={{ label: t('player.home.details'), onPress: openPlayer }}
    />
  );
}
