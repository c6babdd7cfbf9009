import { Keyboard, StyleSheet } from 'react-native';

import { spacing, type IconName } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldMessageProps & {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
};

/** A field that shows a chosen value and opens a picker. */
export function SelectField({ label, value, placeholder = '', icon, onPress, error, hint, disabled }: Props) {
  const fieldStyles = useFieldStyles();
  const text = value || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        onPress={handlePress}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid, disabled && fieldStyles.disabled]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Text
          variant="option"
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="down" size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
