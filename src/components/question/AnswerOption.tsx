import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContentAssets } from '../../lib/richText/contentAssets';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { createThemedStyles, radius, spacing, useFontScale, useToneColors } from '../../theme';
import { RichText } from '../content/RichText';
import { Icon, Text, Touchable } from '../ui';

const MARKER_SIZE = 30;

export type AnswerOutcome = 'correct' | 'incorrect';

type Props = {
  optionIndex: number;
  text: string;
  assets?: ContentAssets;
  isMultiple: boolean;
  isSelected: boolean;
  verdict?: AnswerOutcome;
  onPress?: () => void;
};

const VERDICT_TONES = { correct: 'success', incorrect: 'danger' } as const;
const VERDICT_ICONS = { correct: 'check', incorrect: 'close' } as const;

export function AnswerOption(props: Props): ReactElement {
  const { optionIndex, text, assets, isMultiple, isSelected, verdict, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const markerSize = MARKER_SIZE * useFontScale();
  const tone = verdict ? VERDICT_TONES[verdict] : 'primary';
  const { foreground, background } = useToneColors(tone);
  const isHighlighted = isSelected || verdict !== undefined;
  const letter = String.fromCharCode('A'.charCodeAt(0) + optionIndex);
  const verdictLabel = verdict && t(isSelected ? `question.chosen.${verdict}` : 'question.correctAnswer');

  const containerProps = {
    role: isMultiple ? ('checkbox' as const) : ('radio' as const),
    'aria-checked': isSelected,
    'aria-label': [`${letter}. ${summarizeRichText(text)}`, verdictLabel].filter(Boolean).join(', '),
    style: [styles.option, isHighlighted && { borderColor: foreground, backgroundColor: background }],
  };

  const content = (
    <>
      <View
        style={[
          styles.marker,
          { minWidth: markerSize, minHeight: markerSize },
          isMultiple && styles.squareMarker,
          isHighlighted && { backgroundColor: foreground },
        ]}
      >
        {verdict ? (
          <Icon name={VERDICT_ICONS[verdict]} size={16} color="onPrimary" />
        ) : (
          <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textSecondary'}>
            {letter}
          </Text>
        )}
      </View>
      <View style={styles.text}>
        <RichText source={text} assets={assets} variant="option" />
        {verdictLabel && (
          <Text variant="captionStrong" color={tone}>
            {verdictLabel}
          </Text>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible aria-disabled>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  squareMarker: { borderRadius: spacing.sm },
  text: { flex: 1 },
}));
