import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRowTitle } from '../../lib/paper/formatRowTitle';
import type { SchemeRow } from '../../lib/papersApi';
import { MIN_TOUCH_SIZE } from '../../theme';
import { clamp, formatNumber, formatScore } from '../../utils/numbers';
import { BottomSheet, Button, FormNumberField, IconButton, Row, Stack, Text, Touchable } from '../ui';
import { QuickScores } from './QuickScores';

const SCORE_STEP = 0.5;

type Props = {
  row: SchemeRow;
  score: number | undefined;
  /** `isFinal` is false for a step, after which the examiner may step again. */
  onChange: (score: number, isFinal: boolean) => void;
};

/** One question's mark: a tap for a whole mark, steps for halves, and the keypad for any other value. */
export function MarkRow({ row, score, onChange }: Props) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const title = formatRowTitle(row.label);
  const scoreText =
    score === undefined ? `– / ${formatNumber(row.maxMarks)}` : formatScore(score, row.maxMarks);
  const stepBy = (delta: number) =>
    onChange(clamp(Number(formatNumber((score ?? 0) + delta)), 0, row.maxMarks), false);

  return (
    <Stack gap="sm">
      <Row gap="xs">
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          {row.topicName && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {row.topicName}
            </Text>
          )}
        </View>
        <IconButton
          icon="subtract"
          variant="tonal"
          label={t('common.decrease', { label: title })}
          disabled={score === 0}
          onPress={() => stepBy(-SCORE_STEP)}
        />
        <Touchable
          aria-label={t('paper.correction.typeMark', { title, score: scoreText })}
          onPress={() => setIsTyping(true)}
          style={styles.value}
        >
          <Text variant="label" tabular>
            {scoreText}
          </Text>
        </Touchable>
        <IconButton
          icon="add"
          variant="tonal"
          label={t('common.increase', { label: title })}
          disabled={score === row.maxMarks}
          onPress={() => stepBy(SCORE_STEP)}
        />
      </Row>

      <QuickScores
        title={title}
        maxMarks={row.maxMarks}
        score={score}
        onSelect={(quickScore) => onChange(quickScore, true)}
      />

      {isTyping && (
        <MarkEntrySheet row={row} score={score} onChange={onChange} onClose={() => setIsTyping(false)} />
      )}
    </Stack>
  );
}

function MarkEntrySheet({ row, score, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { score: score ?? null } });

  const submit = handleSubmit((values) => {
    onClose();
    onChange(Number(formatNumber(values.score ?? 0)), true);
  });

  return (
    <BottomSheet
      visible
      title={formatRowTitle(row.label)}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={() => void submit()} />}
    >
      <FormNumberField
        control={control}
        name="score"
        label={t('paper.correction.markOutOf', { max: formatNumber(row.maxMarks) })}
        min={0}
        max={row.maxMarks}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  value: { minWidth: 60, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
