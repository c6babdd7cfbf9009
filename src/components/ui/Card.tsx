import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing, useToneColors, type Tone } from '../../theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  selected?: boolean;
  padded?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  tone,
  selected,
  padded = true,
  'aria-label': ariaLabel,
  style,
}: Props) {
  const styles = useStyles();
  const { background } = useToneColors(tone ?? 'neutral');
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    tone && { backgroundColor: background, borderColor: background },
    selected && styles.selected,
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={ariaLabel ? 'group' : undefined} aria-label={ariaLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));
