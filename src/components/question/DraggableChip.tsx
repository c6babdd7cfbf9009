import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { ContentAssets } from '../../lib/richText/contentAssets';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { RichText } from '../content/RichText';
import { Touchable } from '../ui';
import { useChipDrag, type ChipDragHandlers } from './useChipDrag';

type ChipProps = { text: string; assets?: ContentAssets };

type Props = ChipProps & {
  chipIndex: number;
  isSelected: boolean;
  isDragged: boolean;
  dragHandlers: ChipDragHandlers;
  onPress: () => void;
};

export function DraggableChip(props: Props): ReactElement {
  const { chipIndex, text, assets, isSelected, isDragged, dragHandlers, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, pressProps, setOriginView, animatedStyle } = useChipDrag(
    { kind: 'chip', index: chipIndex },
    dragHandlers,
    onPress,
  );
  const isActive = isSelected || isDragged;

  return (
    <View ref={setOriginView} collapsable={false} style={[styles.origin, isDragged && styles.raised]}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={animatedStyle}>
          <Touchable
            role="radio"
            aria-label={summarizeRichText(text)}
            aria-checked={isSelected}
            accessibilityHint={t('question.chipHint')}
            {...pressProps}
            style={[styles.chip, isActive && styles.activeChip]}
          >
            <RichText
              source={text}
              assets={assets}
              variant="option"
              color={isActive ? 'onPrimary' : 'text'}
            />
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** A used chip keeps its size, so that the other chips stay where they are. */
export function StaticChip({ text, assets, isUsed }: ChipProps & { isUsed: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.origin} aria-hidden={isUsed}>
      <View style={[styles.chip, isUsed && styles.hidden]}>
        <RichText source={text} assets={assets} variant="option" />
      </View>
    </View>
  );
}

type FloatingChipProps = ChipProps & { position: SharedValue<{ x: number; y: number }> };

/** A blank cannot be raised above the words around it, so this copy of its chip follows the finger. */
export function FloatingChip({ text, assets, position }: FloatingChipProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.chip, styles.activeChip, styles.floating, animatedStyle]}>
      <RichText source={text} assets={assets} variant="option" color="onPrimary" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  origin: { maxWidth: '100%', borderRadius: radius.tile, backgroundColor: colors.muted },
  raised: { zIndex: 1 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  floating: { position: 'absolute', top: 0, left: 0, maxWidth: '100%', pointerEvents: 'none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
