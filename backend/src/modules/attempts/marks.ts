// Marks have at most 2 decimals. Arithmetic runs on integer hundredths, so no binary
// floating-point error reaches a score.

function toHundredths(value: number): number {
  return Math.round(value * 100);
}

function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function sumMarks(marks: readonly number[]): number {
  return marks.reduce((total, value) => total + toHundredths(value), 0) / 100;
}

/** Returns `marks × numerator ÷ denominator`, rounded half up to 2 decimals. */
export function scaleMarks(marks: number, numerator: number, denominator: number): number {
  const dividend = toHundredths(marks) * toHundredths(numerator);
  return divideRoundingHalfUp(dividend, toHundredths(denominator)) / 100;
}

/** Returns the mean, rounded half up to 2 decimals, or null when `marks` is empty. */
export function averageMarks(marks: readonly number[]): number | null {
  return marks.length === 0 ? null : scaleMarks(sumMarks(marks), 1, marks.length);
}

export function calculatePercent(score: number, totalMarks: number): number {
  return totalMarks === 0 ? 0 : scaleMarks(score, 100, totalMarks);
}

/** Compares the percent that the candidate sees. Returns null when `passPercent` is null. */
export function isPassingScore(
  score: number,
  totalMarks: number,
  passPercent: number | null,
): boolean | null {
  return passPercent === null ? null : calculatePercent(score, totalMarks) >= passPercent;
}
