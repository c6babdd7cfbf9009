import { layOutAnnotations, rotatePoint } from './annotationLayout';
import { applyStamp, createPenStroke, listQuickScores, sumScores } from './correctionEdits';
import { createNextRow } from './schemeRows';

const POINT = { x: 0.25, y: 0.125 };

describe('rotation', () => {
  it('moves a point near the top left to the top right after one clockwise turn', () => {
    expect(rotatePoint(POINT, 1)).toEqual({ x: 0.875, y: 0.25 });
  });

  it.each([1, 2, 3])('maps a point back after %i turns', (quarterTurns) => {
    expect(rotatePoint(rotatePoint(POINT, quarterTurns), -quarterTurns)).toEqual(POINT);
  });

  it('keeps a tick at the same position of the rotated page', () => {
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

it('drops the points of a stroke that are too near to see, except its last', () => {
  const points = [0.1, 0.1005, 0.101, 0.2, 0.2005].map((x) => ({ x, y: 0.5 }));

  expect(createPenStroke(points)).toMatchObject({ points: [{ x: 0.1 }, { x: 0.2 }, { x: 0.2005 }] });
});

it.each([
  [0.5, [0, 0.5]],
  [2.5, [0, 1, 2, 2.5]],
  [6, [0, 1, 2, 3, 4, 5, 6]],
  [25, [0, 5, 10, 15, 20, 25]],
])('offers at most 7 one-tap scores for a maximum of %d', (maxMarks, expectedScores) => {
  expect(listQuickScores(maxMarks, 7)).toEqual(expectedScores);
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
