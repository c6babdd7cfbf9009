import Papa from 'papaparse';
import { z } from 'zod';
import { analyzeMarks } from '../../src/modules/gradebook/statistics.js';
import type { Comparison } from './comparison.js';

const figureSchema = z.number().nullish();

export const expectedStatisticsSchema = z.object({
  tolerance: z.number(),
  overall: z.object({
    meanTotal: figureSchema,
    medianTotal: figureSchema,
    sdTotal: figureSchema,
    cronbachAlpha: figureSchema,
    standardErrorOfMeasurement: figureSchema,
  }),
  items: z.array(
    z.object({
      column: z.string(),
      maxMark: z.number(),
      mean: figureSchema,
      sd: figureSchema,
      itemRestCorrelation: figureSchema,
    }),
  ),
});

type Figure = [name: string, actual: number | null | undefined, expected: number | null | undefined];

/** Compares the question analysis of a CSV with one row per candidate against published figures. */
export function compareStatistics(
  csv: string,
  expected: z.infer<typeof expectedStatisticsSchema>,
): Comparison {
  const { overall, items, tolerance } = expected;
  const rows = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
  const analysis = analyzeMarks(
    rows.map((row) => items.map(({ column }) => Number(row[column]))),
    items.map(({ maxMark }) => maxMark),
  );
  const allFigures: Figure[] = [
    ['meanTotal', analysis.meanScore, overall.meanTotal],
    ['medianTotal', analysis.medianScore, overall.medianTotal],
    ['sdTotal', analysis.standardDeviation, overall.sdTotal],
    ['cronbachAlpha', analysis.cronbachAlpha, overall.cronbachAlpha],
    ['standardErrorOfMeasurement', analysis.standardErrorOfMeasurement, overall.standardErrorOfMeasurement],
    ...items.flatMap((item, index): Figure[] => {
      const question = analysis.questions[index];
      return [
        [`${item.column} mean`, question?.meanMarks, item.mean],
        [`${item.column} sd`, question?.standardDeviation, item.sd],
        [`${item.column} itemRestCorrelation`, question?.discriminationIndex, item.itemRestCorrelation],
      ];
    }),
  ];
  const figures = allFigures.filter(([, , figure]) => figure !== undefined);
  const differences = figures
    .filter(
      ([, actual, figure]) =>
        actual !== figure && !(Math.abs((actual ?? NaN) - (figure ?? NaN)) <= tolerance),
    )
    .map(([name, actual, figure]) => `${name} is ${actual}, expected ${figure}`);
  return { summary: `${figures.length} figures for ${rows.length} candidates`, differences };
}
