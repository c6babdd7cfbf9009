import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Performance } from '../../lib/resultsApi';
import { formatPercent } from '../../utils/numbers';
import { TrendChart } from '../charts/TrendChart';
import { Card, Fact, Row, Stack, Text } from '../ui';

type Props = { performance: Performance };

export function PerformanceSummary({
  performance: { averagePercent, trend, strongestTopics, weakestTopics },
}: Props) {
  const { t } = useTranslation();
  const topicColumns = [
    { title: t('results.strongestTopics'), topics: strongestTopics, icon: 'trendUp', color: 'success' },
    { title: t('results.weakestTopics'), topics: weakestTopics, icon: 'target', color: 'warning' },
  ] as const;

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
      <Row gap="md" align="stretch" wrap>
        {topicColumns
          .filter(({ topics }) => topics.length > 0)
          .map(({ title, topics, icon, color }) => (
            <Card key={title} style={styles.topicCard}>
              <Fact icon={icon} color={color} label={title} />
              <Stack gap="xs">
                {topics.map(({ topicId, name, percent }) => (
                  <Row
                    key={topicId}
                    gap="xs"
                    accessible
                    role="img"
                    aria-label={`${name}: ${formatPercent(percent, 0)}`}
                  >
                    <Text variant="caption" style={styles.fill}>
                      {name}
                    </Text>
                    <Text variant="captionStrong" tabular>
                      {formatPercent(percent, 0)}
                    </Text>
                  </Row>
                ))}
              </Stack>
            </Card>
          ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ topicCard: { flexGrow: 1, flexBasis: 164 }, fill: { flex: 1 } });
