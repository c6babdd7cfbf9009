import { useTheme } from './ThemeProvider';
import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export function useToneColors(tone: Tone): { foreground: string; background: string } {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
