import { useTranslation } from 'react-i18next';

import { describeAmendment } from '../../lib/paper/describeAmendment';
import { formatRowScore } from '../../lib/paper/formatRowScore';
import { formatRowTitle } from '../../lib/paper/formatRowTitle';
import type { SheetMarks } from '../../lib/sheetsApi';
import { formatDate } from '../../utils/dates';
import { TopicBars } from '../charts/TopicBars';
import { ScoreCard } from '../results/ScoreCard';
import { Avatar, Card, Icon, ListRow, Notice, Row, Text } from '../ui';

function getOutcome({ score, maxMarks, isUnchosen }: SheetMarks['marks'][number]) {
  if (isUnchosen) return { name: 'subtract', color: 'textSecondary' } as const;
  if (score === maxMarks) return { name: 'success', color: 'success' } as const;
  return score === 0
    ? ({ name: 'incorrect', color: 'danger' } as const)
    : ({ name: 'percent', color: 'warning' } as const);
}

export function SheetMarksView({ result, totalMarks }: { result: SheetMarks; totalMarks: number }) {
  const { t } = useTranslation();

  return (
    <>
      {result.isHeld && <Notice tone="warning" icon="lock" message={t('paper.result.held')} />}
      <ScoreCard
        score={result.totalScore}
        totalMarks={totalMarks}
        percent={result.percent}
        isPassed={result.isPassed}
        caption={t('paper.result.correctedBy', {
          name: result.correctedByName,
          date: formatDate(result.correctedAt),
        })}
      />
      {result.amendments.map((amendment) => (
        <Notice key={amendment.id} icon="history" {...describeAmendment(amendment)} />
      ))}
      {result.comment !== '' && (
        <Card>
          <Row>
            <Avatar name={result.correctedByName} size={28} />
            <Text variant="label" role="heading">
              {t('paper.result.comment')}
            </Text>
          </Row>
          <Text selectable>{result.comment}</Text>
        </Card>
      )}
      <TopicBars topicScores={result.topicScores} />
      <Card>
        <Text variant="label" role="heading">
          {t('paper.result.marksPerQuestion')}
        </Text>
        {result.marks.map((row) => (
          <ListRow
            key={row.label}
            plain
            leading={<Icon {...getOutcome(row)} />}
            title={formatRowTitle(row.label)}
            subtitle={row.topicName ?? undefined}
            trailing={
              <Text variant="label" color={row.isUnchosen ? 'textSecondary' : 'text'} tabular>
                {formatRowScore(row)}
              </Text>
            }
          />
        ))}
      </Card>
    </>
  );
}
