import { useTranslation } from 'react-i18next';

import type { ExamAnalysis } from '../../lib/regradesApi';
import { formatNumber } from '../../utils/numbers';
import { Row, StatTile, Text } from '../ui';
import { formatStatistic } from './formatStatistic';

// The customary lower bound of Cronbach's alpha for a classroom test.
const MIN_CONSISTENT_ALPHA = 0.7;

type Props = { analysis: ExamAnalysis };

export function AnalysisSummary({
  analysis: { meanScore, totalMarks, standardDeviation, cronbachAlpha },
}: Props) {
  const { t } = useTranslation();
  const consistency =
    cronbachAlpha === null ? 'unknown' : cronbachAlpha >= MIN_CONSISTENT_ALPHA ? 'high' : 'low';

  return (
    <>
      <Row>
        <StatTile
          tone="primary"
          value={formatStatistic(meanScore)}
          label={t('gradebook.analysis.mean', { total: formatNumber(totalMarks) })}
        />
        <StatTile
          value={formatStatistic(standardDeviation)}
          label={t('gradebook.analysis.standardDeviation')}
        />
        <StatTile value={formatStatistic(cronbachAlpha)} label={t('gradebook.analysis.alpha')} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`gradebook.analysis.consistency.${consistency}`)}
      </Text>
    </>
  );
}
