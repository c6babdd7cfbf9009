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
