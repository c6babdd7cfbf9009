import { useTranslation } from 'react-i18next';

import { formatScore } from '../../utils/numbers';
import { Card, Text } from '../ui';
import { BarRow } from './BarRow';

const WEAK_RATIO = 0.5;

type TopicScore = { topicId: string; name: string; score: number; totalMarks: number };

type Props = { topicScores: TopicScore[]; title?: string; formatValue?: (topic: TopicScore) => string };

export function TopicBars({
  topicScores,
  title,
  formatValue = (topic) => formatScore(topic.score, topic.totalMarks),
}: Props) {
  const { t } = useTranslation();
  if (topicScores.length === 0) return null;

  return (
    <Card>
      <Text variant="label" role="heading">
        {title ?? t('results.scoreByTopic')}
      </Text>
      {topicScores.map((topic) => {
        const ratio = topic.totalMarks > 0 ? topic.score / topic.totalMarks : 0;
        return (
          <BarRow
            key={topic.topicId}
            label={topic.name}
            valueText={formatValue(topic)}
            ratio={ratio}
            color={ratio < WEAK_RATIO ? 'warning' : 'primary'}
          />
        );
      })}
    </Card>
  );
}
