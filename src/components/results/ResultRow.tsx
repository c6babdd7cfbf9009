import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ResultSummary } from '../../lib/attemptsApi';
import { formatRelativeTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { IconTile, ListRow, ScoreRing } from '../ui';

type Props = { result: ResultSummary };

/** Opens the result, online or paper. */
export function ResultRow({
  result: { id, kind, examTitle, completedAt, score, totalMarks, percent, isPassed },
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [
    score === null
      ? t('results.awaitingCorrection')
      : t('results.scoreOfTotal', { score: formatNumber(score), total: formatNumber(totalMarks) }),
    isPassed !== null && t(isPassed ? 'results.passed' : 'results.notPassed'),
    formatRelativeTime(completedAt),
  ];

  return (
    <ListRow
      title={examTitle}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        percent === null ? (
          <IconTile icon="paper" tone="warning" size={48} />
        ) : (
          <ScoreRing percent={percent} size={48} />
        )
      }
      onPress={() =>
        kind === 'paper'
          ? navigation.navigate('PaperResult', { sheetId: id })
          : navigation.navigate('AttemptResult', { attemptId: id })
      }
    />
  );
}
