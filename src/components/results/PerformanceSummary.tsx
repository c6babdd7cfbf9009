import { useTranslation } from 'react-i18next';

import type { Performance } from '../../lib/resultsApi';
import { formatPercent } from '../../utils/numbers';
import { TopicBars } from '../charts/TopicBars';
import { TrendChart } from '../charts/TrendChart';
import { Card, Row, Text } from '../ui';

type Props = { performance: Performance };

export function PerformanceSummary({
  performance: { averagePercent, trend, strongestTopics, weakestTopics },
}: Props) {
  const { t } = useTranslation();

  function renderTopics(title: string, topics: Performance['strongestTopics']) {
    const topicScores = topics.map((topic) => ({ ...topic, score: topic.percent, totalMarks: 100 }));
    return (
      <TopicBars
        title={title}
        topicScores={topicScores}
        formatValue={({ score }) => formatPercent(score, 0)}
      />
    );
  }

  return (
    <>
      {trend.length > 1 && (
        <Card>
          <Row justify="space-between" wrap>
            <Text variant="label" role="heading">
              {t('results.trend')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('results.averagePercent', { percent: formatPercent(averagePercent ?? 0, 0) })}
            </Text>
          </Row>
          <TrendChart points={trend} />
        </Card>
      )}
      {renderTopics(t('results.strongestTopics'), strongestTopics)}
      {renderTopics(t('results.weakestTopics'), weakestTopics)}
    </>
  );
}
