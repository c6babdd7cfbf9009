import { describe, expect, it } from 'vitest';
import { listQuestions, listSkipped, listWarningCodes, parseText } from './support.js';

const parseGift = (text: string) => parseText('bank.gift', text);

describe('GIFT', () => {
  it.each([
    ['single choice', 'Pick.{~x =y}', { type: 'single', options: ['x', 'y'], correct: 1 }],
    ['multiple answers', 'Pick.{~%50%x ~%-100%y ~%50%z}', { type: 'multi', correct: [0, 2] }],
    ['true or false', 'Ice sinks.{false}', { type: 'single', options: ['True', 'False'], correct: 1 }],
    ['a short answer', 'Two is {=two =2}.', { type: 'fill', stem: 'Two is [[1]].', correct: [['two', '2']] }],
    ['a missing word', 'Ice {=floats ~sinks} here.', { type: 'single', stem: 'Ice _____ here.' }],
    [
      'unescaped control characters in a stem',
      'Solve: x = 2 #1{=2:1 ~3}',
      { stem: 'Solve: x = 2 #1', options: ['2:1', '3'] },
    ],
    ['an empty line between answers', 'Pick.{\n~x\n\n=y\n}', { options: ['x', 'y'], correct: 1 }],
    ['a LaTeX command that starts with n', 'Is \\(a \\neq b\\)?{T}', { stem: 'Is \\(a \\neq b\\)?' }],
    ['HTML', '[html]<p>H<sub>2</sub>O is <b>wet</b></p>{T}', { stem: 'H<sub>2</sub>O is **wet**' }],
  ])('reads %s', async (_name, text, expected) => {
    expect((await parseGift(text)).entries).toMatchObject([{ question: expected }]);
  });

  it('is recognized when pasted', async () => {
    expect((await parseText('', 'Pick.{~x =y}')).format).toBe('gift');
  });

  it('turns a category into the topic', async () => {
    const parsedFile = await parseGift('$CATEGORY: $course$/top/Biology/Cells\nPick.{~x =y}');

    expect(listQuestions(parsedFile)[0]?.topicName).toBe('Biology / Cells');
  });

  it('turns feedback into the explanation', async () => {
    const parsedFile = await parseGift('Pick.{~x#Too early. =y ####Y is later.}');

    expect(listQuestions(parsedFile)[0]?.explanation).toBe('Y is later.\n\nx → Too early.');
  });

  it('accepts only the answers with full marks', async () => {
    expect(listQuestions(await parseGift('Name it.{=frog =%50%toad}'))[0]?.correct).toEqual([['frog']]);
  });

  it('warns about partial credit', async () => {
    expect(listWarningCodes(await parseGift('Pick.{~%50%x =y}'))).toEqual(['partialCredit']);
  });

  it.each([
    ['numerical', 'Year?{#1822:1}', 'unsupportedType'],
    ['matching', 'Match.{=a -> 1 =b -> 2 =c -> 3}', 'unsupportedType'],
    ['essay', 'Discuss.{}', 'unsupportedType'],
    ['unclosed', 'Pick.{~x =y', 'syntaxError'],
    ['keyless', 'Pick.{~x ~y}', 'missingKey'],
    ['either-answer', 'Pick.{=x =y ~z}', 'severalKeys'],
  ])('reports a %s question with its line and reads on', async (_name, text, code) => {
    const parsedFile = await parseGift(`// Comment\n${text}\n\nIce floats.{T}`);

    expect([listSkipped(parsedFile), listQuestions(parsedFile).length]).toEqual([[{ line: 2, code }], 1]);
  });
});
