import { describe, expect, it } from 'vitest';
import type { MappingChoices } from '../../src/modules/imports/spreadsheet/columnMapping.js';
import { listCorrectTexts, listQuestions, listSkipped, listWarningCodes, parseText } from './support.js';

const HEADER = 'Question;A;B;C;D;E;Answer';

const parseLines = (...lines: string[]) => parseText('bank.csv', lines.join('\n'));

async function readCorrectTexts(lines: string[], choices?: MappingChoices) {
  return listQuestions(await parseText('bank.csv', lines.join('\n'), choices)).map(listCorrectTexts);
}

describe('a key', () => {
  it.each([
    ['A e C', ['one', 'three']],
    ['A y C', ['one', 'three']],
    ['A und C', ['one', 'three']],
    ['A, E', ['one', 'five']],
    ['Opción B', ['two']],
    ['Ans: B', ['two']],
  ])('written as %s is read', async (key, expected) => {
    expect(await readCorrectTexts([HEADER, `Which?;one;two;three;four;five;${key}`])).toEqual([expected]);
  });

  it('is not guessed when "e" could be an option or a conjunction', async () => {
    const lines = [HEADER, 'Which?;one;two;three;four;five;a e c'];

    expect(await readCorrectTexts(lines, { keyConvention: 'letter' })).toEqual([]);
  });

  it('that repeats a numbered header counts from 1', async () => {
    const lines = ['Question;Option 1;Option 2;Option 3;Answer', 'Which?;one;two;three;Option 2'];

    expect(await readCorrectTexts(lines)).toEqual([['two']]);
  });

  it('that is a decimal option is not a list of positions', async () => {
    const lines = [HEADER, '1.1 + 0.2?;1.1;1.2;1.3;;;1.3'];

    expect(await readCorrectTexts(lines, { keyConvention: 'oneBased' })).toEqual([['1.3']]);
  });

  it("that is too large for a position is the option's text", async () => {
    const lines = [HEADER, '2 + 10?;11;12;13;;;12'];

    expect(await readCorrectTexts(lines, { keyConvention: 'letter' })).toEqual([['12']]);
  });

  it('of F names the option False', async () => {
    expect(await readCorrectTexts([HEADER, 'Ice sinks.;True;False;;;;F'])).toEqual([['False']]);
  });

  it('of F for a question with no options gets a warning', async () => {
    const parsedFile = await parseLines('Question;Answer', 'What is the symbol of fluorine?;F');

    expect(listWarningCodes(parsedFile)).toEqual(['assumedTrueFalse']);
  });
});

describe('a key in several columns', () => {
  it.each([
    ['letters', 'Question;A;B;C;Correct 1;Correct 2', 'Which?;one;two;three;A;C'],
    ['texts', 'Question;A;B;C;Correct answer 1;Correct answer 2', 'Which?;one;two;three;one;three'],
    ['a flag beside each option', 'Question;A;Correct;B;Correct;C;Correct', 'Which?;one;1;two;0;three;1'],
    [
      'numbered flags',
      'Question;A;B;C;Correct 1;Correct 2;Correct 3',
      'Which?;one;two;three;TRUE;FALSE;TRUE',
    ],
  ])('is read from %s', async (_name, header, row) => {
    expect(await readCorrectTexts([header, row])).toEqual([['one', 'three']]);
  });
});

describe('options', () => {
  it.each([
    ['an empty item', 'one||three|four', 'C', 'three'],
    ['thousands separators', '1,000, 2,000, 3,000', 'B', '2,000'],
    ['labels and commas', 'A) red, blue B) green C) black', 'B', 'green'],
  ])('in one cell keep their positions with %s', async (_name, options, key, expected) => {
    const lines = ['Question;Options;Answer', `Which?;${options};${key}`];

    expect(await readCorrectTexts(lines)).toEqual([[expected]]);
  });

  it('are taken from the question cell that lists them', async () => {
    const parsedFile = await parseLines(HEADER, '"Capital of Peru?\nA) Quito\nB) Lima";;;;;;B');

    expect(listQuestions(parsedFile)).toMatchObject([
      { stem: 'Capital of Peru?', options: ['Quito', 'Lima'], correct: 1 },
    ]);
  });

  it('whose own letters differ from their columns are reported', async () => {
    const parsedFile = await parseLines(HEADER, 'Which?;B. one;A. two;C. three;;;A');

    expect(listSkipped(parsedFile)).toEqual([{ line: 2, code: 'optionsOutOfOrder' }]);
  });
});

describe('the author is asked about', () => {
  it.each([
    ['one row per option', ['Question;Answer;Is correct', 'Capital?;Quito;no', 'Capital?;Lima;yes']],
    [
      'a second key column that few rows fill',
      [`${HEADER};Answer`, 'One?;x;y;z;;;A;C', 'Two?;x;y;z;;;B', 'Three?;x;y;z;;;B'],
    ],
    ['a distractor column beside lettered options', [`${HEADER};Distractor`, 'One?;x;y;z;;;B;C']],
    ['columns headed True and False', ['Question;True;False;Answer', 'Ice sinks.;True;False;False']],
  ])('%s', async (_name, lines) => {
    expect(await parseLines(...lines)).toMatchObject({
      entries: [],
      layout: { problem: expect.any(String) },
    });
  });
});

describe('a question is reported', () => {
  it('when it is above the header', async () => {
    const parsedFile = await parseLines('One?;x;y;z;;;A', HEADER, 'Two?;x;y;z;;;B');

    expect(listSkipped(parsedFile)).toEqual([{ line: 1, code: 'aboveHeader' }]);
  });

  it('when it is below a second header with other columns', async () => {
    const parsedFile = await parseLines(
      HEADER,
      'One?;x;y;z;;;A',
      'Question;Answer;A;B;C;D;E',
      'Two?;B;E;D;C;B;A',
    );

    expect(listSkipped(parsedFile)).toContainEqual({ line: 4, code: 'belowOtherHeader' });
  });
});
