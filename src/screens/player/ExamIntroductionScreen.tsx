import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamOverview } from '../../components/player/ExamOverview';
import { SignedInCandidate } from '../../components/player/SignedInCandidate';
import { Button, ErrorNotice, QueryView, ScreenLayout } from '../../components/ui';
import { useMyExam } from '../../hooks/useMyExams';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { CandidateExam } from '../../lib/attemptsApi';
import type { StackScreenProps } from '../../navigation/types';

export function ExamIntroductionScreen({
  navigation,
  route,
}: StackScreenProps<'ExamIntroduction'>): ReactElement {
  const { examId } = route.params;
  const { t } = useTranslation();
  const examQuery = useMyExam(examId);
  const startAttempt = useStartAttempt();
  const [isReloading, setIsReloading] = useState(false);
  const exam = examQuery.data;

  /** Proctoring may have been turned on or waived since the screen loaded. An open attempt keeps its own. */
  async function loadIsProctored() {
    if (exam?.openAttemptId) return exam.proctored;
    setIsReloading(true);
    const { data: currentExam } = await examQuery.refetch();
    setIsReloading(false);
    return currentExam?.proctored;
  }

  async function enterExam() {
    if (await loadIsProctored()) return navigation.navigate('ProctoringCheck', { examId, purpose: 'start' });
    startAttempt.mutate(examId, {
      onSuccess: (attemptId) => navigation.replace('ExamPlayer', { attemptId }),
    });
  }

  return (
    <ScreenLayout
      title={exam?.title}
      onRefresh={examQuery.refetch}
      belowHeader={startAttempt.error && <ErrorNotice error={startAttempt.error} />}
      footer={
        exam && (
          <Button
            grow
            label={t(getActionKey(exam))}
            disabled={!exam.canStart && !exam.openAttemptId}
            loading={isReloading || startAttempt.isPending}
            onPress={() => void enterExam()}
          />
        )
      }
    >
      <QueryView query={examQuery}>
        {(loadedExam) => (
          <>
            <SignedInCandidate onSwitch={() => navigation.popTo('Tabs', { screen: 'Profile' })} />
            <ExamOverview exam={loadedExam} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function getActionKey({ openAttemptId, canStart, usedAttemptCount, availability }: CandidateExam) {
  if (openAttemptId) return 'player.resumeExam';
  if (!canStart) return `player.introduction.unavailable.${availability}` as const;
  return usedAttemptCount > 0 ? 'player.introduction.startAgain' : 'player.introduction.start';
}
