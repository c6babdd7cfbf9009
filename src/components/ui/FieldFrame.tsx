import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, createThemedStyles, radius, spacing } from '../../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Text } from './Text';

type Props = FieldMessageProps & { label?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Places a label above a control and its error or hint below. The control carries the accessible name. */
export function FieldFrame({ label, error, hint, style, children }: Props) {
  const styles = useFieldStyles();

  return (
    <View style={[styles.frame, style]}>
      {label ? (
        <Text variant="captionStrong" color="textSecondary" importantForAccessibility="no">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: { gap: 6 },
  box: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.muted, borderColor: colors.border },
}));
