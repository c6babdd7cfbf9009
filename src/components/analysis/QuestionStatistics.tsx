import { useTranslation } from 'react-i18next';

import type { QuestionAnalysis } from '../../lib/regradesApi';
import { formatDuration } from '../../utils/durations';
import { formatPercent } from '../../utils/numbers';
import { Card, DetailRow, Text } from '../ui';
import { formatStatistic } from './formatStatistic';

type Props = { question: QuestionAnalysis };

export function QuestionStatistics({
  question: { facilityIndex, discriminationIndex, medianTimeSec, unansweredCount },
}: Props) {
  const { t } = useTranslation();

  return (
    <Card>
      <DetailRow
        label={t('gradebook.analysis.facility')}
        value={formatStatistic(facilityIndex, (ratio) => formatPercent(100 * ratio, 0))}
      />
      <DetailRow
        label={t('gradebook.analysis.discrimination')}
        value={formatStatistic(discriminationIndex)}
      />
      <DetailRow
        label={t('gradebook.analysis.medianTime')}
        value={formatStatistic(medianTimeSec, formatDuration)}
      />
      <DetailRow label={t('results.outcomes.unanswered')} value={String(unansweredCount)} />
      <Text variant="caption" color="textSecondary">
        {t('gradebook.analysis.definitions')}
      </Text>
    </Card>
  );
}
