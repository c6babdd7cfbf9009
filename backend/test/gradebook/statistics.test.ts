import { expect, it } from 'vitest';
import { analyzeMarks, calculateMedian } from '../../src/modules/gradebook/statistics.js';

const statistics = analyzeMarks(
  [
    [1, 1, 2],
    [1, 1, 0],
    [1, 0, 0],
    [0, 0, 0],
  ],
  [1, 1, 2],
);

it('divides the variance by n − 1', () => {
  expect(statistics.standardDeviation).toBeCloseTo(Math.sqrt(8.75 / 3));
});

it('divides the mean mark by the maximum for facility', () => {
  expect(statistics.questions.map(({ facilityIndex }) => facilityIndex)).toEqual([0.75, 0.5, 0.25]);
});

it('correlates a question with the rest of the score', () => {
  expect(statistics.questions[0].discriminationIndex).toBeCloseTo(1 / Math.sqrt(0.75 * 6));
});

it("calculates Cronbach's alpha", () => {
  expect(statistics.cronbachAlpha).toBeCloseTo(1.5 * (1 - 4.75 / 8.75));
});

it('reports a negative alpha', () => {
  const markRows = [
    [1, 0],
    [0, 1],
    [1, 1],
  ];

  expect(analyzeMarks(markRows, [1, 1]).cronbachAlpha).toBeCloseTo(-2);
});

it('returns null discrimination when every mark is equal', () => {
  const markRows = [0, 1, 2].map((marks) => [0.1, marks]);

  expect(analyzeMarks(markRows, [1, 2]).questions[0].discriminationIndex).toBeNull();
});

it('returns null for the spread of one candidate', () => {
  expect(analyzeMarks([[1, 0]], [1, 1])).toMatchObject({
    standardDeviation: null,
    cronbachAlpha: null,
  });
});

it('returns null for the mean of no candidates', () => {
  expect(analyzeMarks([], [1]).meanScore).toBeNull();
});

it('averages the middle values of an even count for the median', () => {
  expect(calculateMedian([10, 1, 4, 2])).toBe(3);
});
