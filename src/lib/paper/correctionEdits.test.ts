import { layOutAnnotations, rotatePoint } from './annotationLayout';
import { applyStamp, listPartialScores, sumScores } from './correctionEdits';
import { createNextRow } from './schemeRows';

const POINT = { x: 0.25, y: 0.125 };

describe('rotation', () => {
  it('moves a point near the top left to the top right after one clockwise turn', () => {
    expect(rotatePoint(POINT, 1)).toEqual({ x: 0.875, y: 0.25 });
  });

  it.each([1, 2, 3])('maps a point back after %i turns', (quarterTurns) => {
    expect(rotatePoint(rotatePoint(POINT, quarterTurns), -quarterTurns)).toEqual(POINT);
  });

  it('keeps a tick on the same spot of the rotated page', () => {
    const markup = { quarterTurns: 1, annotations: [{ kind: 'tick' as const, ...POINT }] };

    const layout = layOutAnnotations({ uri: '', width: 100, height: 200, markup });

    expect(layout).toMatchObject({
      viewBox: '0 0 1000 500',
      strokes: [{ path: expect.stringMatching(/^M875.0 125.0/) }],
    });
  });
});

describe('stamping', () => {
  it('removes the same stamp', () => {
    expect(applyStamp([{ kind: 'tick', ...POINT }], 'tick', POINT)).toEqual([]);
  });

  it('replaces the other stamp', () => {
    expect(applyStamp([{ kind: 'tick', ...POINT }], 'cross', POINT)).toEqual([{ kind: 'cross', ...POINT }]);
  });
});

it.each([
  [0.5, [0]],
  [2.5, [0, 1, 2]],
  [25, [0, 3, 6, 9, 12, 15, 18, 21, 24]],
])('offers one-tap scores below a maximum of %d', (maxMarks, expectedScores) => {
  expect(listPartialScores(maxMarks)).toEqual(expectedScores);
});

it('sums scores without floating-point error', () => {
  expect(sumScores([0.1, 0.2])).toBe(0.3);
});

it.each([
  ['9', '10'],
  ['3a', '3b'],
  ['Essay', '2'],
])('follows the row label %s with %s', (label, expectedLabel) => {
  expect(createNextRow([{ label, maxMarks: 4, topicId: null }]).label).toBe(expectedLabel);
});
