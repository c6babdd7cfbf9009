import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { spacing } from '../../theme';
import { Card, Fact, IconButton, Row, Stack, Text } from '../ui';
import type { PickedQuestion } from './examForm';

type Props = {
  question: PickedQuestion;
  index: number;
  isLast: boolean;
  isLocked: boolean;
  /** The title of another exam through which the candidates can see this question's key. */
  exposingExamTitle?: string;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
};

export function PickedQuestionCard({
  question,
  index,
  isLast,
  isLocked,
  exposingExamTitle,
  onMove,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <Card style={[styles.card, !isLocked && styles.withControls]}>
      <Stack gap="xs" style={styles.texts}>
        <Text variant="label" numberOfLines={2}>{`${number}. ${summarizeRichText(question.stem)}`}</Text>
        {exposingExamTitle !== undefined && (
          <Fact
            icon="show"
            color="warning"
            label={t('exams.builder.exposedThrough', { title: exposingExamTitle })}
          />
        )}
      </Stack>
      <Row style={styles.controls}>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {`${question.topicName} · ${t('common.marks', { count: question.marks })}`}
        </Text>
        {!isLocked && (
          <>
            <IconButton
              icon="arrowUp"
              color="textSecondary"
              label={t('exams.builder.moveUp', { number })}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrowDown"
              color="textSecondary"
              label={t('exams.builder.moveDown', { number })}
              disabled={isLast}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('exams.builder.removeQuestion', { number })}
              onPress={onRemove}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, paddingRight: spacing.xs },
  withControls: { paddingBottom: 0 },
  texts: { paddingRight: spacing.md },
  controls: { gap: 0 },
  details: { flex: 1 },
});
