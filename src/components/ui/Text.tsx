import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { useTextStyle, useTheme, type ColorName, type TextVariant } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  tabular?: boolean;
};

export function Text({ variant = 'body', color = 'text', align, tabular, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const variantStyle = useTextStyle(variant);

  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[variantStyle, { color: colors[color], textAlign: align }, tabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
