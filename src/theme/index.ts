export * from './FontScaleProvider';
export * from './icons';
export * from './ThemeProvider';
export * from './tokens';
export * from './tones';
