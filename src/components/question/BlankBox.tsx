import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, useToneColors } from '../../theme';
import { Icon, Text } from '../ui';
import { getBlankTone } from './blanks';

export const MIN_BLANK_WIDTH = 104;

type Props = {
  blankNumber: number;
  /** The blank's content; an empty blank shows its number. */
  children?: ReactNode;
  isHighlighted?: boolean;
  isCorrect?: boolean;
};

export function BlankBox({ blankNumber, children, isHighlighted, isCorrect }: Props): ReactElement {
  const styles = useStyles();
  const { foreground, background } = useToneColors(getBlankTone(isCorrect));
  const isTinted = Boolean(children) || isHighlighted || isCorrect !== undefined;

  return (
    <View
      style={[
        styles.box,
        !children && styles.empty,
        isTinted && { borderColor: foreground, backgroundColor: background },
      ]}
    >
      {isCorrect !== undefined && (
        <Icon name={isCorrect ? 'check' : 'close'} size={16} color={isCorrect ? 'success' : 'danger'} />
      )}
      <View style={styles.content}>
        {children || (
          <Text variant="captionStrong" color="textSecondary">
            {blankNumber}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_BLANK_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.outline,
  },
  empty: { borderStyle: 'dashed' },
  content: { flexShrink: 1 },
}));
