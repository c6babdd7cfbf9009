// Variances use n − 1, and a statistic that is undefined for its input is null.

/** A variance below this is rounding noise from subtracting decimal marks. */
const MIN_VARIANCE = 1e-12;

const HISTOGRAM_BIN_WIDTH = 10;

export type HistogramBin = { fromPercent: number; toPercent: number; candidateCount: number };

export type QuestionStatistics = {
  meanMarks: number | null;
  standardDeviation: number | null;
  facilityIndex: number | null;
  discriminationIndex: number | null;
};

export type ExamStatistics = {
  meanScore: number | null;
  medianScore: number | null;
  standardDeviation: number | null;
  cronbachAlpha: number | null;
  standardErrorOfMeasurement: number | null;
  questions: QuestionStatistics[];
};

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}

/** Returns the one or two values whose mean is the median. */
export function listMiddleValues(values: readonly number[]): number[] {
  const sorted = Float64Array.from(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return [...sorted.subarray(Math.floor(middleIndex), Math.ceil(middleIndex) + 1)];
}

export function calculateMedian(values: readonly number[]): number | null {
  return calculateMean(listMiddleValues(values));
}

/** A bin includes `fromPercent` and excludes `toPercent`, except that the last one includes 100. */
export function buildHistogram(percents: readonly number[]): HistogramBin[] {
  const binCount = 100 / HISTOGRAM_BIN_WIDTH;
  const binIndexes = percents.map((percent) =>
    Math.min(binCount - 1, Math.floor(percent / HISTOGRAM_BIN_WIDTH)),
  );
  return Array.from({ length: binCount }, (_, binIndex) => ({
    fromPercent: binIndex * HISTOGRAM_BIN_WIDTH,
    toPercent: (binIndex + 1) * HISTOGRAM_BIN_WIDTH,
    candidateCount: binIndexes.filter((index) => index === binIndex).length,
  }));
}

function calculateCovariance(first: readonly number[], second: readonly number[]): number | null {
  if (first.length < 2) return null;
  const firstMean = sumValues(first) / first.length;
  const secondMean = sumValues(second) / second.length;
  const productSum = first.reduce(
    (total, value, index) => total + (value - firstMean) * ((second[index] ?? 0) - secondMean),
    0,
  );
  return productSum / (first.length - 1);
}

function calculateVariance(values: readonly number[]): number | null {
  const variance = calculateCovariance(values, values);
  return variance !== null && variance < MIN_VARIANCE ? 0 : variance;
}

export function calculateStandardDeviation(values: readonly number[]): number | null {
  const variance = calculateVariance(values);
  return variance === null ? null : Math.sqrt(variance);
}

function calculateCorrelation(first: readonly number[], second: readonly number[]): number | null {
  const covariance = calculateCovariance(first, second);
  const firstDeviation = calculateStandardDeviation(first);
  const secondDeviation = calculateStandardDeviation(second);
  if (covariance === null || !firstDeviation || !secondDeviation) return null;
  return covariance / (firstDeviation * secondDeviation);
}

function calculateCronbachAlpha(columns: readonly number[][], totals: number[]): number | null {
  const totalVariance = calculateVariance(totals);
  if (columns.length < 2 || !totalVariance) return null;
  const varianceSum = sumValues(columns.map((column) => calculateVariance(column) ?? 0));
  return (columns.length / (columns.length - 1)) * (1 - varianceSum / totalVariance);
}

function analyzeColumn(column: number[], totals: number[], maxMarks: number): QuestionStatistics {
  const meanMarks = calculateMean(column);
  const restScores = totals.map((total, index) => total - (column[index] ?? 0));
  return {
    meanMarks,
    standardDeviation: calculateStandardDeviation(column),
    facilityIndex: meanMarks === null || maxMarks === 0 ? null : meanMarks / maxMarks,
    discriminationIndex: calculateCorrelation(column, restScores),
  };
}

/** `markRows` has one row per candidate and one column per entry of `maxMarks`. */
export function analyzeMarks(
  markRows: readonly (readonly number[])[],
  maxMarks: readonly number[],
): ExamStatistics {
  const totals = markRows.map(sumValues);
  const columns = maxMarks.map((_, index) => markRows.map((row) => row[index] ?? 0));
  const standardDeviation = calculateStandardDeviation(totals);
  const cronbachAlpha = calculateCronbachAlpha(columns, totals);
  return {
    meanScore: calculateMean(totals),
    medianScore: calculateMedian(totals),
    standardDeviation,
    cronbachAlpha,
    standardErrorOfMeasurement:
      standardDeviation === null || cronbachAlpha === null
        ? null
        : standardDeviation * Math.sqrt(Math.max(0, 1 - cronbachAlpha)),
    questions: columns.map((column, index) => analyzeColumn(column, totals, maxMarks[index] ?? 0)),
  };
}
