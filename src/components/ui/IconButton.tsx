import {
  BUTTON_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  type ColorName,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';
import { Touchable, touchableStyles } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'tonal';
  color?: ColorName;
  /** Passing either boolean makes the button a toggle for screen readers. */
  selected?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', color, selected, disabled }: Props) {
  const styles = useStyles();
  const isTinted = selected || variant === 'tonal';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        variant === 'outlined' && styles.outlined,
        isTinted && styles.tinted,
        disabled && touchableStyles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? (isTinted ? 'primary' : 'text')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  outlined: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
