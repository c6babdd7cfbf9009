import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

import { createNavigationTheme, createPaperTheme } from './libraryThemes';
import { darkColors, lightColors, type Colors } from './tokens';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

type Theme = { colors: Colors; isDark: boolean; paperTheme: MD3Theme; navigationTheme: NavigationTheme };

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    colors,
    isDark,
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);
const ThemeContext = createContext(lightTheme);

type Props = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: Props) {
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  return <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per palette and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
