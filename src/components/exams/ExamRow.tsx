import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExamSummary } from '../../lib/examsApi';
import { spacing } from '../../theme';
import { ListRow, Row, StatusPill, Text } from '../ui';
import { describeSchedule, getExamPhase, PHASE_APPEARANCES } from './examPhases';

type Props = { exam: ExamSummary; onPress: () => void };

export function ExamRow({ exam, onPress }: Props) {
  const { t } = useTranslation();
  const phase = getExamPhase(exam);
  const isPaper = exam.kind === 'paper';
  const details = [
    isPaper ? t('exams.kinds.paper') : t('common.questions', { count: exam.questionCount }),
    t('common.candidates', { count: exam.candidateCount }),
  ];

  return (
    <ListRow
      icon={isPaper ? 'paper' : 'exam'}
      tone={isPaper ? 'warning' : 'primary'}
      title={exam.title}
      subtitle={details.join(' · ')}
      onPress={onPress}
    >
      <Row wrap style={styles.status}>
        <StatusPill label={t(`exams.phases.${phase}`)} tone={PHASE_APPEARANCES[phase].tone} />
        <Text variant="caption" color="textSecondary">
          {describeSchedule(exam)}
        </Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs, rowGap: spacing.xs },
});
