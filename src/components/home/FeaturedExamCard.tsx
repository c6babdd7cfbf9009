import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CandidateExam } from '../../lib/attemptsApi';
import { formatDateTime, formatTime } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { HeroCard } from '../ui';

export function FeaturedExamCard({ exam }: { exam: CandidateExam }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closingTime = isToday(exam.closesAt) ? formatTime(exam.closesAt) : formatDateTime(exam.closesAt);

  return (
    <HeroCard
      eyebrow={
        exam.openAttemptId ? t('player.home.inProgress') : t('player.home.openUntil', { time: closingTime })
      }
      title={exam.title}
      facts={[
        { icon: 'question', label: t('common.questions', { count: exam.questionCount }) },
        { icon: 'timer', label: formatDuration((exam.durationMin ?? 0) * 60) },
        ...(exam.proctored ? [{ icon: 'camera' as const, label: t('player.home.proctored') }] : []),
      ]}
      action={{
        label: t('player.home.viewExam'),
        onPress: () => navigation.navigate('ExamIntroduction', { examId: exam.id }),
      }}
    />
  );
}
