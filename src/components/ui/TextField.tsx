import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { fonts, useTheme, type IconName } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { Icon } from './Icon';

export type TextFieldProps = TextInputProps &
  FieldMessageProps & {
    label: string;
    /** Keeps `label` as the accessible name only. */
    hideLabel?: boolean;
    icon?: IconName;
    trailing?: ReactNode;
    containerStyle?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint} style={containerStyle}>
      <View
        style={[
          fieldStyles.box,
          Boolean(trailing) && styles.withTrailing,
          Boolean(error) && fieldStyles.invalid,
          isFocused && (error ? fieldStyles.focusedInvalid : fieldStyles.focused),
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 2 },
  // The surrounding box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
