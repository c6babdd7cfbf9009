import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { AnswerKey } from '../../src/modules/attempts/answers.js';
import { arrangeQuestions, toAuthoredAnswer, toDisplayedKey } from '../../src/modules/attempts/shuffling.js';

const options = ['a', 'b', 'c', 'd', 'e'];
const keys: AnswerKey[] = [
  { type: 'single', correct: 1 },
  { type: 'multi', correct: [0, 2] },
  { type: 'dragdrop', correct: [0, 1, 2] },
];
const questions = keys.map((key) => ({ key, options }));

function arrangeQuestion(shuffleSeed: string, isShuffled: boolean) {
  const settings = { shuffleSeed, shuffleQuestions: isShuffled, shuffleOptions: isShuffled };
  return arrangeQuestions(questions, settings);
}

it('keeps the arrangement of a seed that stored answers depend on', () => {
  const summary = arrangeQuestion('seed', true).map(
    ({ question, optionOrder }) => `${question.key.type} ${optionOrder.join('')}`,
  );

  expect(summary.join(', ')).toMatchInlineSnapshot(`"single 12034, multi 24301, dragdrop 41320"`);
});

it('keeps the authored order of choice options when shuffling is off', () => {
  expect(arrangeQuestion('seed', false)[0].optionOrder).toEqual([0, 1, 2, 3, 4]);
});

it('shuffles chips when shuffling is off', () => {
  expect(arrangeQuestion('seed', false)[2].optionOrder).not.toEqual([0, 1, 2, 3, 4]);
});

it('maps the displayed key back to the authored key', () => {
  fc.assert(
    fc.property(fc.uuid(), (seed) => {
      const { optionOrder } = arrangeQuestion(seed, false)[2];
      const displayedKey = toDisplayedKey(keys[2], optionOrder) as number[];

      expect(toAuthoredAnswer(displayedKey, optionOrder)).toEqual(keys[2].correct);
    }),
    { seed: 1 },
  );
});
