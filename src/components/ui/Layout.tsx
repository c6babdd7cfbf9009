import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme, type SpacingName } from '../../theme';

type StackProps = ViewProps & { gap?: SpacingName };

export function Stack({ gap = 'md', style, ...viewProps }: StackProps) {
  return <View style={[gapStyles[gap], style]} {...viewProps} />;
}

type RowProps = StackProps & {
  wrap?: boolean;
  justify?: ViewStyle['justifyContent'];
  align?: ViewStyle['alignItems'];
};

export function Row({ gap = 'sm', wrap, justify, align = 'center', style, ...viewProps }: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: justify,
    alignItems: align,
  };
  return <Stack gap={gap} style={[rowStyle, style]} {...viewProps} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const gapStyles = StyleSheet.create({
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
  xxl: { gap: spacing.xxl },
});
