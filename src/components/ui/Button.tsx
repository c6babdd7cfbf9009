import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, touchableStyles } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tonal: 'primary',
  text: 'primary',
  danger: 'onPrimary',
  inverse: 'primary',
} satisfies Record<string, ColorName>;

/** A labelled action that a composite component renders as a button. */
export type Action = { label: string; onPress: () => void; icon?: IconName };

type Props = Action & {
  variant?: keyof typeof CONTENT_COLORS;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  grow?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  trailingIcon,
  loading = false,
  disabled = false,
  compact,
  grow,
  'aria-label': ariaLabel,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        disabled && touchableStyles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {!loading && icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant={compact ? 'label' : 'button'} color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radius.tile },
  grow: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.primaryTint },
  text: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.danger },
  inverse: { backgroundColor: colors.onPrimary },
}));
