const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Rounds to at most `maxDecimals` and drops trailing zeros. */
export function formatNumber(value: number, maxDecimals = 2): string {
  return String(Number(value.toFixed(maxDecimals)));
}

export function formatScore(score: number, totalMarks: number): string {
  return `${formatNumber(score)} / ${formatNumber(totalMarks)}`;
}

export function formatPercent(percent: number, maxDecimals = 2): string {
  return `${formatNumber(percent, maxDecimals)}%`;
}

/** Returns null unless `text` is a decimal number. Accepts a comma, the only separator on some locales' keypads. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
