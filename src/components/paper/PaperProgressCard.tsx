import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaperProgress } from '../../lib/papersApi';
import { formatDateTime } from '../../utils/dates';
import { Card, Fact, Icon, LinearProgress, Row, Stack, Text } from '../ui';

type Props = { progress: PaperProgress; onPress?: () => void };

export function PaperProgressCard({ progress, onPress }: Props) {
  const { t } = useTranslation();
  const { correctedCount, missingCount, heldCount } = progress;
  const handedInCount = progress.assignedCount - missingCount;
  const summary =
    handedInCount > 0
      ? t('paper.queue.progress', { correctedCount, handedInCount })
      : t('paper.queue.noHandIns');

  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="xs" style={styles.texts}>
          <Text variant="heading">{progress.title}</Text>
          <Text variant="caption" color="textSecondary">
            {t('paper.exam.dueAt', { time: formatDateTime(progress.closesAt) })} ·{' '}
            {t('common.marks', { count: progress.totalMarks })}
          </Text>
        </Stack>
        {onPress && <Icon name="forward" color="textSecondary" />}
      </Row>
      <LinearProgress
        height={8}
        tone={correctedCount === handedInCount ? 'success' : 'primary'}
        progress={correctedCount / Math.max(handedInCount, 1)}
        label={summary}
      />
      <Row wrap justify="space-between">
        <Text variant="captionStrong" tabular>
          {summary}
        </Text>
        {onPress && missingCount > 0 && (
          <Fact icon="members" label={t('paper.queue.missing', { count: missingCount })} />
        )}
        {onPress && heldCount > 0 && <Fact icon="lock" label={t('paper.queue.held', { count: heldCount })} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
