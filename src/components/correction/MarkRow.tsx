import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listPartialScores } from '../../lib/paper/correctionEdits';
import { formatRowTitle } from '../../lib/paper/formatRowTitle';
import type { SchemeRow } from '../../lib/papersApi';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { clamp, formatNumber, formatScore } from '../../utils/numbers';
import { BottomSheet, Button, FormNumberField, IconButton, Row, Stack, Text, Touchable } from '../ui';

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
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const title = formatRowTitle(row.label);
  const scoreText =
    score === undefined ? `– / ${formatNumber(row.maxMarks)}` : formatScore(score, row.maxMarks);
  const stepBy = (delta: number) =>
    onChange(clamp(Number(formatNumber((score ?? 0) + delta)), 0, row.maxMarks), false);

  function renderQuickScore(quickScore: number) {
    const isFullMarks = quickScore === row.maxMarks;
    const unselectedColor = isFullMarks ? 'success' : 'text';
    return (
      <Touchable
        key={quickScore}
        aria-label={t('paper.correction.giveMark', { title, count: quickScore })}
        onPress={() => onChange(quickScore, true)}
        style={[
          styles.quickScore,
          isFullMarks && styles.fullScore,
          quickScore === score && styles.selectedScore,
        ]}
      >
        <Text variant="button" tabular color={quickScore === score ? 'onPrimary' : unselectedColor}>
          {formatNumber(quickScore)}
        </Text>
      </Touchable>
    );
  }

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

      {/* Full marks stay outside the scroller, so that they are always one tap away. */}
      <Row gap="xs">
        <ScrollView
          key={row.label}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.quickScores}
        >
          {listPartialScores(row.maxMarks).map(renderQuickScore)}
        </ScrollView>
        <View style={styles.fullMarks}>{renderQuickScore(row.maxMarks)}</View>
      </Row>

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

const useStyles = createThemedStyles((colors) => ({
  titles: { flex: 1 },
  value: { minWidth: 60, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  scroller: { flex: 1 },
  fullMarks: { minWidth: 60 },
  quickScores: { flexGrow: 1, gap: spacing.xs },
  quickScore: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
  fullScore: { backgroundColor: colors.successTint },
  selectedScore: { backgroundColor: colors.primary },
}));
