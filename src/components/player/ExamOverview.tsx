import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CandidateExam } from '../../lib/attemptsApi';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { ListRow, Notice, Row, ScoreRing, SectionHeading, StatTile } from '../ui';
import { ExamRules } from './ExamRules';

const AVAILABILITY_TONES = { upcoming: 'primary', open: 'success', closed: 'neutral' } as const;

export function ExamOverview({ exam }: { exam: CandidateExam }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: examId, availability, bestResult } = exam;
  const time = formatDateTimeWithZone(availability === 'upcoming' ? exam.opensAt : exam.closesAt);

  return (
    <>
      {exam.openAttemptId ? (
        <Notice tone="warning" icon="timer" message={t('player.introduction.inProgress')} />
      ) : (
        <Notice
          tone={AVAILABILITY_TONES[availability]}
          icon="calendar"
          message={t(`player.introduction.availability.${availability}`, { time })}
        />
      )}
      <Row align="stretch">
        <StatTile
          value={String(exam.questionCount)}
          label={t('player.introduction.questions', { count: exam.questionCount })}
        />
        <StatTile
          value={String(exam.durationMin)}
          label={t('player.introduction.minutes', { count: exam.durationMin ?? 0 })}
        />
        <StatTile
          value={formatNumber(exam.totalMarks)}
          label={t('player.introduction.marks', { count: exam.totalMarks })}
        />
      </Row>
      {bestResult && (
        <ListRow
          leading={<ScoreRing percent={bestResult.percent} size={48} />}
          title={t('player.introduction.result', { count: exam.usedAttemptCount })}
          subtitle={t('player.score', {
            score: formatNumber(bestResult.score),
            total: formatNumber(bestResult.totalMarks),
          })}
          onPress={() => navigation.navigate('AttemptResult', { attemptId: bestResult.attemptId })}
        />
      )}
      {exam.canLearn && (
        <ListRow
          icon="learn"
          tone="success"
          title={t('player.introduction.learn')}
          subtitle={t('player.introduction.learnDescription')}
          onPress={() => navigation.navigate('LearnSession', { examId })}
        />
      )}
      {exam.proctored && availability !== 'closed' && !exam.openAttemptId && (
        <ListRow
          icon="camera"
          title={t('player.introduction.checkPhone')}
          subtitle={t('player.introduction.checkPhoneDescription')}
          onPress={() => navigation.navigate('ProctoringCheck', { examId, purpose: 'rehearsal' })}
        />
      )}
      <SectionHeading title={t('player.introduction.rules')} />
      <ExamRules exam={exam} />
    </>
  );
}
