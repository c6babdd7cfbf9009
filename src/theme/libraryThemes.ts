import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, type Colors } from './tokens';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
});

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const raisedSurface = isDark ? colors.muted : colors.surface;

  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryTint,
      onTertiaryContainer: colors.primary,
      error: colors.danger,
      onError: colors.onPrimary,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryTint,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: raisedSurface,
        level3: colors.surface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
