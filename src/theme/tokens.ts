export const lightColors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  muted: '#ECEEF5',
  border: '#E0E3EE',
  outline: '#858BA3',
  text: '#14172B',
  textSecondary: '#5A6078',
  primary: '#3B4BD8',
  primaryTint: '#ECEEFD',
  onPrimary: '#FFFFFF',
  success: '#0E7A4E',
  successTint: '#E4F5EC',
  warning: '#9A5B00',
  warningTint: '#FDF1DC',
  danger: '#C22C3A',
  dangerTint: '#FCE9EB',
  backdrop: 'rgba(14, 16, 32, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E1020',
  surface: '#191C30',
  muted: '#242842',
  border: '#2E3352',
  outline: '#6B7298',
  text: '#F1F2F9',
  textSecondary: '#A5ABC6',
  primary: '#9AA5FF',
  primaryTint: '#262B55',
  onPrimary: '#0E1020',
  success: '#5FD6A0',
  successTint: '#15352B',
  warning: '#F5BE5E',
  warningTint: '#3A2D14',
  danger: '#FF949D',
  dangerTint: '#41202A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radius = { tile: 12, button: 14, card: 16, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;

/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
  boldItalic: 'Inter_700Bold_Italic',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  question: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 29 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  option: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof typography;
