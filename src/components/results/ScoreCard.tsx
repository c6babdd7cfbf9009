import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatScore } from '../../utils/numbers';
import { Card, Row, ScoreRing, Stack, StatusPill, Text } from '../ui';

type Props = {
  score: number;
  totalMarks: number;
  percent: number;
  isPassed: boolean | null;
  caption: string;
};

export function ScoreCard({ score, totalMarks, percent, isPassed, caption }: Props) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="lg">
        <ScoreRing percent={percent} size={116} />
        <Stack gap="xs" style={styles.texts}>
          {isPassed === true && <StatusPill tone="success" icon="check" label={t('results.passed')} />}
          {isPassed === false && <StatusPill tone="danger" icon="close" label={t('results.notPassed')} />}
          <Text variant="title" tabular>
            {formatScore(score, totalMarks)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
