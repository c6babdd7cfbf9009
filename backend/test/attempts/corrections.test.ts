import { expect, it } from 'vitest';
import type { Answer } from '../../src/modules/attempts/answers.js';
import { scoreWithCorrections, type Correction } from '../../src/modules/attempts/corrections.js';
import type { ScorableQuestion } from '../../src/modules/attempts/scoring.js';

const question: ScorableQuestion = {
  key: { type: 'single', correct: 0 },
  options: ['Lysosome', 'Ribosome', 'Vacuole'],
  marks: 2,
};

function correctKey(correct: number, options = question.options): Correction {
  return { kind: 'key', key: { type: 'single', correct }, options };
}

function getMarks(answer: Answer | null, corrections: Correction[], scored = question): number {
  return scoreWithCorrections(scored, answer, corrections, 0).awardedMarks;
}

it('finds the corrected option by text in a version with another option order', () => {
  expect(getMarks(1, [correctKey(2, ['Vacuole', 'Lysosome', 'Ribosome'])])).toBe(2);
});

it('finds the corrected option by index when only its text was edited', () => {
  expect(getMarks(1, [correctKey(1, ['Lysosome', 'The ribosome', 'Vacuole'])])).toBe(2);
});

it('keeps the pinned key when the corrected option is not in the pinned version', () => {
  expect(getMarks(0, [correctKey(3, [...question.options, 'Nucleus'])])).toBe(2);
});

it('accepts an added text in its own blank only', () => {
  const fill: ScorableQuestion = {
    key: { type: 'fill', correct: [['a'], ['b']] },
    options: [],
    marks: 2,
  };

  expect(getMarks(['c', 'c'], [{ kind: 'acceptedAnswer', blankIndex: 1, text: 'C' }], fill)).toBe(1);
});

it('awards full marks to an unanswered question', () => {
  expect(getMarks(null, [{ kind: 'fullMarks' }])).toBe(2);
});

it('revokes full marks when the key is corrected afterwards', () => {
  expect(getMarks(2, [{ kind: 'fullMarks' }, correctKey(1)])).toBe(0);
});

it('keeps an override after a later regrade', () => {
  expect(getMarks(1, [{ kind: 'override', marks: 0.5 }, correctKey(1)])).toBe(0.5);
});
