import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CandidateExam } from '../../lib/attemptsApi';
import type { IconName, Tone } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { ListRow } from '../ui';

export function CandidateExamRow({ exam }: { exam: CandidateExam }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaper = exam.kind === 'paper';
  const subtitleLines = [
    isPaper && t('player.home.paperExam'),
    exam.canLearn && t('player.home.learnMode', { count: exam.questionCount }),
    describeState(exam, t),
  ];

  return (
    <ListRow
      {...getAppearance(exam)}
      title={exam.title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate(isPaper ? 'PaperExam' : 'ExamIntroduction', { examId: exam.id })}
    />
  );
}

function getAppearance(exam: CandidateExam): { icon: IconName; tone: Tone } {
  if (exam.kind === 'paper') return { icon: 'paper', tone: 'warning' };
  if (exam.canLearn) return { icon: 'learn', tone: 'success' };
  return { icon: 'exam', tone: exam.availability === 'closed' ? 'neutral' : 'primary' };
}

function describeState(exam: CandidateExam, t: TFunction): string {
  const { availability, bestResult, sheet } = exam;
  if (exam.openAttemptId) return t('player.home.inProgress');
  if (sheet)
    return t(sheet.state === 'corrected' ? 'player.home.corrected' : 'player.home.awaitingCorrection');
  if (bestResult && !exam.canStart) {
    return t('player.home.scored', {
      score: formatNumber(bestResult.score),
      total: formatNumber(bestResult.totalMarks),
    });
  }
  const time = formatDateTime(availability === 'upcoming' ? exam.opensAt : exam.closesAt);
  const isDue = exam.kind === 'paper' && availability === 'open';
  return t(isDue ? 'player.home.due' : `player.home.availability.${availability}`, { time });
}
