import { useTranslation } from 'react-i18next';

import type { AttemptResult } from '../../lib/resultsApi';
import { formatCountdown, formatDuration } from '../../utils/durations';
import { BarChart, type Bar } from '../charts/BarChart';
import { BarRow } from '../charts/BarRow';
import { Card, Fact, Row, Text } from '../ui';

// Fewer columns would leave the chart mostly empty.
const MIN_COLUMN_COUNT = 5;

type Props = { questions: AttemptResult['questions'] };

export function TimePerQuestionCard({ questions }: Props) {
  const { t } = useTranslation();
  const averageSec = questions.reduce((sum, { timeSec }) => sum + timeSec, 0) / questions.length;
  const longestSec = Math.max(...questions.map(({ timeSec }) => timeSec));
  const hasOutcomes = questions.some(({ outcome }) => outcome !== null);

  const bars = questions.map(({ timeSec, outcome }, index): Bar => ({
    label: String(index + 1),
    value: timeSec,
    valueText: formatCountdown(timeSec),
    color: outcome === 'incorrect' || outcome === 'unanswered' ? 'danger' : 'primary',
  }));
  const descriptions = questions.map(({ timeSec, outcome }, index) =>
    [
      t('results.questionNumber', { number: index + 1 }),
      formatDuration(timeSec),
      outcome && t(`results.outcomes.${outcome}`),
    ]
      .filter(Boolean)
      .join(', '),
  );

  if (longestSec === 0) {
    return (
      <Card>
        <Text variant="label" role="heading">
          {t('results.timePerQuestion')}
        </Text>
        <Text color="textSecondary">{t('results.noQuestionTimes')}</Text>
      </Card>
    );
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="label" role="heading">
          {t('results.timePerQuestion')}
        </Text>
        <Text variant="caption" color="textSecondary" tabular>
          {t('results.averageTime', { time: formatCountdown(Math.round(averageSec)) })}
        </Text>
      </Row>
      {bars.length >= MIN_COLUMN_COUNT ? (
        <BarChart bars={bars} description={descriptions.join('. ')} />
      ) : (
        bars.map(({ value, color }, index) => (
          <BarRow
            key={index}
            label={t('results.questionNumber', { number: index + 1 })}
            valueText={formatDuration(value)}
            ratio={value / longestSec}
            color={color}
            description={descriptions[index]}
          />
        ))
      )}
      {hasOutcomes && (
        <Row gap="lg" wrap>
          <Fact icon="check" color="primary" label={t('results.earnedMarks')} />
          <Fact icon="close" color="danger" label={t('results.noMarks')} />
        </Row>
      )}
    </Card>
  );
}
