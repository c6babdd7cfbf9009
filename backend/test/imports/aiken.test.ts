import { describe, expect, it } from 'vitest';
import { listQuestions, listSkipped, parseText } from './support.js';

const parsePasted = (...lines: string[]) => parseText('', lines.join('\n'));
const PERU = { type: 'single', stem: 'Capital of Peru?', options: ['Quito', 'Lima'], correct: 1 };

describe('Aiken and pasted questions', () => {
  it.each([
    ['the standard form', ['Capital of Peru?', 'A) Quito', 'B) Lima', 'ANSWER: B']],
    ['a question number and lower case', ['1. Capital of Peru?', '(a) Quito', '(b) Lima', 'Ans: b']],
    ['empty lines between all lines', ['Capital of Peru?', '', 'A. Quito', '', 'B. Lima', '', 'Answer: B']],
    ['options on one line', ['Capital of Peru?', 'A) Quito   B) Lima', 'Answer: B']],
    ['options set apart by one space', ['Capital of Peru?', 'A) Quito B) Lima', 'Answer: B']],
    ['a key with no colon', ['Capital of Peru?', 'A. Quito', 'B. Lima', 'Answer B']],
    ['a key in a sentence', ['Capital of Peru?', 'A. Quito', 'B. Lima', 'The correct answer is B']],
    ['a key on the next line', ['Capital of Peru?', 'A. Quito', 'B. Lima', 'Answer:', 'B']],
    ['a key with its text', ['Capital of Peru?', 'A. Quito', 'B. Lima', 'Answer: B (Lima)']],
    ['a starred option', ['Capital of Peru?', 'A. Quito', '*B. Lima']],
    ["the answer's text", ['Capital of Peru?', 'A. Quito', 'B. Lima', 'Correct answer: Lima']],
  ])('reads %s', async (_name, lines) => {
    expect((await parsePasted(...lines)).entries).toMatchObject([{ question: PERU }]);
  });

  it('reads several letters as multiple choice', async () => {
    const parsedFile = await parsePasted('Even?', 'A. 2', 'B. 3', 'C. 4', 'ANSWER: A, C');

    expect(listQuestions(parsedFile)).toMatchObject([{ type: 'multi', correct: [0, 2] }]);
  });

  it('reads an explanation after the key', async () => {
    const parsedFile = await parsePasted('Even?', 'A. 2', 'B. 3', 'ANSWER: A', 'Explanation: It halves.');

    expect(listQuestions(parsedFile)[0]?.explanation).toBe('It halves.');
  });

  it('joins an option that wraps', async () => {
    const parsedFile = await parsePasted('Why?', 'A. Because it', 'is so', 'B. No reason', 'ANSWER: A');

    expect(listQuestions(parsedFile)[0]?.options).toEqual(['Because it is so', 'No reason']);
  });

  it('keeps a stem that starts like an option', async () => {
    const parsedFile = await parsePasted('A. Lincoln was a?', 'A. President', 'B. Painter', 'ANSWER: A');

    expect(listQuestions(parsedFile)).toMatchObject([
      { stem: 'A. Lincoln was a?', options: ['President', 'Painter'] },
    ]);
  });

  it("never gives a question without a key the next question's key", async () => {
    const parsedFile = await parsePasted(
      'First?',
      'A. x',
      'B. y',
      'Capital of Peru?',
      'A. Quito',
      'B. Lima',
      'ANSWER: B',
    );

    expect(parsedFile.entries).toMatchObject([
      { line: 1, reason: { code: 'missingKey' } },
      { question: PERU },
    ]);
  });

  it('skips a question with a missing letter', async () => {
    const parsedFile = await parsePasted('Which?', 'A. x', 'C. y', 'D. z', 'ANSWER: C');

    expect(listSkipped(parsedFile)).toEqual([{ line: 1, code: 'optionsOutOfOrder' }]);
  });

  it('keeps an initial inside its option', async () => {
    const parsedFile = await parsePasted('Who?', 'A. Susan B. Anthony', 'B. Ida Wells', 'ANSWER: A');

    expect(listQuestions(parsedFile)[0]?.options).toEqual(['Susan B. Anthony', 'Ida Wells']);
  });

  it.each([
    ['two answer lines', ['Which?', 'A. x', 'B. y', 'ANSWER: A', 'ANSWER: B']],
    ['a star and an answer line', ['Which?', 'A. x', '*B. y', 'ANSWER: A']],
  ])('skips a question when %s disagree', async (_name, lines) => {
    expect(listSkipped(await parsePasted(...lines))).toEqual([{ line: 1, code: 'conflictingKeys' }]);
  });

  it('skips a number that could be a position or a text', async () => {
    const parsedFile = await parsePasted('1 + 1?', 'A. 2', 'B. 3', 'Answer: 2');

    expect(listSkipped(parsedFile)).toEqual([{ line: 1, code: 'unknownKey' }]);
  });

  it.each([
    ['an empty line', ['1. Explain osmosis.', '', '2. Capital of Peru?']],
    ['no empty line', ['1. Explain osmosis.', '2. Capital of Peru?']],
  ])('reports an open question that precedes the next number with %s', async (_name, lines) => {
    const parsedFile = await parsePasted(...lines, 'A. Quito', 'B. Lima', 'ANSWER: B');

    expect(parsedFile.entries).toMatchObject([{ reason: { code: 'tooFewOptions' } }, { question: PERU }]);
  });

  it.each([
    ['numbered', ['1. Consider:', '1. Cats bark', '2. Dogs bark', 'Which is true?']],
    ['lettered', ['1. Consider:', 'a) Cats bark', 'b) Dogs bark', 'Which is true?']],
  ])('keeps %s statements in the stem', async (_name, lines) => {
    const parsedFile = await parsePasted(...lines, 'A. First', 'B. Second', 'ANSWER: B');

    expect(parsedFile.entries).toMatchObject([
      { question: { stem: expect.stringMatching(/^Consider.*Cats.*Dogs.*true\?$/s), correct: 1 } },
    ]);
  });

  it('reports a title instead of adding it to the first stem', async () => {
    const parsedFile = await parsePasted(
      'Geography quiz',
      '',
      'Capital of Peru?',
      'A. Quito',
      'B. Lima',
      'ANSWER: B',
    );

    expect(parsedFile.entries).toMatchObject([
      { reason: { code: 'notAQuestion' } },
      { line: 3, question: PERU },
    ]);
  });
});

describe('an answer list after the questions', () => {
  const QUESTIONS = ['1. One?', 'A. x', 'B. y', '', '2. Two?', 'A. x', 'B. y', ''];
  const listKeys = async (...lines: string[]) =>
    listQuestions(await parsePasted(...lines)).map(({ correct }) => correct);

  it.each([
    ['on one line', ['Answers: 1. B 2. A']],
    ['on several lines', ['Answer key', '1-b', '2-a']],
    ['out of order', ['Answer key', '2) A', '1) B']],
  ])('is matched by question number when it is %s', async (_name, lines) => {
    expect(await listKeys(...QUESTIONS, ...lines)).toEqual([1, 0]);
  });

  it('is not applied when sections repeat the question numbers', async () => {
    expect(await listKeys(...QUESTIONS, ...QUESTIONS, 'Answers: 1. B 2. A')).toEqual([]);
  });

  it("is not taken for the last question's key when it has no numbers", async () => {
    expect(await listKeys(...QUESTIONS, 'Answer key: A, B')).toEqual([]);
  });
});
