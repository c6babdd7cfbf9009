import { useTranslation } from 'react-i18next';

import type { GradebookSummary } from '../../lib/gradebookApi';
import { formatPercent } from '../../utils/numbers';
import { BarChart, type Bar } from '../charts/BarChart';
import { TopicBars } from '../charts/TopicBars';
import { Card, EmptyState, Row, StatTile, Text } from '../ui';

type Props = { summary: GradebookSummary; onShowCandidates: () => void };

export function GradebookOverview({ summary, onShowCandidates }: Props) {
  const { t } = useTranslation();
  const { meanPercent, medianPercent, passedCount, scoredCount, assignedCount, histogram, topicAverages } =
    summary;
  if (meanPercent === null || medianPercent === null) {
    return (
      <EmptyState
        icon="gradebook"
        title={t('gradebook.noScores')}
        message={t('gradebook.noScoresMessage')}
        action={{
          label: t('gradebook.showCandidates'),
          icon: 'members',
          variant: 'tonal',
          onPress: onShowCandidates,
        }}
      />
    );
  }

  const bars = histogram.map(({ fromPercent, candidateCount }): Bar => ({
    label: String(fromPercent),
    value: candidateCount,
    valueText: candidateCount > 0 ? String(candidateCount) : '',
    color: candidateCount > 0 ? 'primary' : 'muted',
  }));
  const descriptions = histogram.map(
    (bin) =>
      `${formatPercent(bin.fromPercent)}–${formatPercent(bin.toPercent)}: ${t('common.candidates', { count: bin.candidateCount })}`,
  );

  return (
    <>
      <Row>
        <StatTile tone="primary" value={formatPercent(meanPercent, 1)} label={t('gradebook.mean')} />
        <StatTile value={formatPercent(medianPercent, 1)} label={t('gradebook.median')} />
        {passedCount === null ? (
          <StatTile value={`${scoredCount}/${assignedCount}`} label={t('gradebook.filters.scored')} />
        ) : (
          <StatTile tone="success" value={`${passedCount}/${scoredCount}`} label={t('results.passed')} />
        )}
      </Row>
      <Card>
        <Text variant="label" role="heading">
          {t('gradebook.distribution')}
        </Text>
        <BarChart bars={bars} description={descriptions.join(', ')} />
        <Text variant="caption" color="textSecondary">
          {t('gradebook.distributionHint')}
        </Text>
      </Card>
      <TopicBars
        title={t('gradebook.topicAverages')}
        topicScores={topicAverages.map((topic) => ({ ...topic, score: topic.percent, totalMarks: 100 }))}
        formatValue={({ score }) => formatPercent(score, 0)}
      />
    </>
  );
}
