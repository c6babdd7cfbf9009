import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { clamp, formatScore } from '../../utils/numbers';
import { Card, Row, Stack, Text } from '../ui';

const BAR_HEIGHT = 8;
const WEAK_RATIO = 0.5;

type TopicScore = { topicId: string; name: string; score: number; totalMarks: number };

type Props = { topicScores: TopicScore[]; title?: string; formatValue?: (topic: TopicScore) => string };

export function TopicBars({
  topicScores,
  title,
  formatValue = (topic) => formatScore(topic.score, topic.totalMarks),
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (topicScores.length === 0) return null;

  return (
    <Card>
      <Text variant="label" role="heading">
        {title ?? t('results.scoreByTopic')}
      </Text>
      {topicScores.map((topic) => {
        const ratio = topic.totalMarks > 0 ? clamp(topic.score / topic.totalMarks, 0, 1) : 0;
        return (
          <View key={topic.topicId} accessible role="img" aria-label={`${topic.name}: ${formatValue(topic)}`}>
            <Stack gap="xs">
              <Row justify="space-between">
                <Text style={styles.name}>{topic.name}</Text>
                <Text variant="label" tabular>
                  {formatValue(topic)}
                </Text>
              </Row>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.muted} />
                <Rect
                  width={`${ratio * 100}%`}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={ratio < WEAK_RATIO ? colors.warning : colors.primary}
                />
              </Svg>
            </Stack>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
