import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../dev/workbooks.js';
import { parseQuestionFile } from '../../src/modules/imports/parseQuestionFile.js';
import { listCorrectTexts, listQuestions, listSkipped, listWarningCodes, parseText } from './support.js';

const HEADER = 'Question,Option A,Option B,Option C,Answer';
const CLEAN_CSV = `${HEADER}\nCapital of Peru?,Quito,Lima,Bogotá,B\nLargest ocean?,Pacific,Arctic,Indian,A\n`;

const parseRows = (...rows: string[]) => parseText('bank.csv', [HEADER, ...rows].join('\n'));

describe('a CSV file as people save it', () => {
  it.each([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['a title above the header', `Geography, year 7\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,,\n\n')],
    ['an upper-case header', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
    ['a repeated header', `${CLEAN_CSV}${HEADER}\n`],
  ])('reads the same with %s', async (_name, text) => {
    const expected = listQuestions(await parseText('bank.csv', CLEAN_CSV));

    const parsedFile = await parseText('bank.csv', text);

    expect(parsedFile.entries).toMatchObject(expected.map((question) => ({ question })));
  });

  it('reads cells pasted from a spreadsheet', async () => {
    expect(listQuestions(await parseText('', CLEAN_CSV.replaceAll(',', '\t')))).toHaveLength(2);
  });

  it('refuses an unclosed quote and names its row', async () => {
    await expect(parseRows('One?,a,b,c,A', '"Two?,a,b,c,A')).rejects.toMatchObject({
      code: 'import_quote_invalid',
      line: 3,
    });
  });

  it('skips a row whose cells an unquoted comma shifted', async () => {
    const parsedFile = await parseRows('One?,x,y,z,A', 'Well, two?,A,B,C,A');

    expect(listSkipped(parsedFile)).toEqual([{ line: 3, code: 'tooManyCells' }]);
  });
});

describe('the key column', () => {
  it.each([
    ['b', ['Lima']],
    ['(B)', ['Lima']],
    ['Option B', ['Lima']],
    ['B. Lima', ['Lima']],
    ['lima', ['Lima']],
    ['AC', ['Quito', 'Cusco']],
    ['"A, C"', ['Quito', 'Cusco']],
    ['A and C', ['Quito', 'Cusco']],
    ['Quito; Cusco', ['Quito', 'Cusco']],
    ['0', ['Quito']],
    ['3', ['Cusco']],
    ['"1,3"', ['Quito', 'Cusco']],
  ])('reads %s', async (key, expected) => {
    const [question] = listQuestions(await parseRows(`Which?,Quito,Lima,Cusco,${key}`));

    expect(listCorrectTexts(question)).toEqual(expected);
  });

  it('counts an empty option column when it resolves a letter', async () => {
    const [question] = listQuestions(await parseRows('Which?,Quito,,Cusco,C'));

    expect(question).toMatchObject({ options: ['Quito', 'Cusco'], correct: 1 });
  });

  it.each([
    ['numbers could count from 0 or from 1', ['One?,x,y,z,1', 'Two?,x,y,z,2']],
    ['a number could be a position or a text', ['One?,3,1,2,3']],
    ['a letter could be a label or a text', ['Blood group?,B,A,O,A']],
    ['one row counts from 0 and another from 1', ['One?,x,y,z,0', 'Two?,x,y,z,3', 'Three?,x,y,z,1']],
  ])('asks when %s', async (_name, rows) => {
    expect(await parseRows(...rows)).toMatchObject({ entries: [], layout: { problem: 'ambiguousKey' } });
  });

  it('shows what each convention would make of an ambiguous key', async () => {
    const { layout } = await parseRows('One?,x,y,z,1');

    expect(layout?.keyExample?.readings).toEqual(
      expect.arrayContaining([
        { keyConvention: 'oneBased', answers: ['x'] },
        { keyConvention: 'zeroBased', answers: ['y'] },
      ]),
    );
  });

  it("follows the author's convention", async () => {
    const parsedFile = await parseText('bank.csv', `${HEADER}\nOne?,x,y,z,1`, { keyConvention: 'zeroBased' });

    expect(listCorrectTexts(listQuestions(parsedFile)[0])).toEqual(['y']);
  });

  it('asks when two key columns disagree', async () => {
    const { layout } = await parseText('bank.csv', `${HEADER},Correct text\nOne?,north,south,east,A,south`);

    expect(layout?.problem).toBe('conflictingKeys');
  });

  it('follows the labels when the option columns are out of order', async () => {
    const parsedFile = await parseText('bank.csv', 'Question,B,A,Answer\nOne?,north,south,A');

    expect(listCorrectTexts(listQuestions(parsedFile)[0])).toEqual(['south']);
  });

  it('asks when an option label is left out', async () => {
    const { layout } = await parseText('bank.csv', 'Question,A,B,D,Answer\nOne?,north,south,east,A');

    expect(layout?.problem).toBe('unknownColumns');
  });

  it('skips a row whose key names no option', async () => {
    const parsedFile = await parseRows('One?,x,y,z,A', 'Two?,x,y,z,B', 'Three?,x,y,z,E');

    expect(listSkipped(parsedFile)).toEqual([{ line: 4, code: 'unknownKey' }]);
  });

  it('adds the correct answer to columns of wrong answers', async () => {
    const text = 'Question,Correct answer,Incorrect answer 1,Incorrect answer 2\nTwo and two?,4,1,2';
    const [question] = listQuestions(await parseText('bank.csv', text));

    expect(listCorrectTexts(question)).toEqual(['4']);
  });
});

describe('a file with no key column', () => {
  const rows = Array.from({ length: 12 }, (_, index) => `Question number ${index}?,right,wrong,other`);
  const text = ['question,choice1,choice2,choice3', ...rows].join('\n');
  const parseAsFirstOption = async () =>
    listQuestions(await parseText('bank.csv', text, { keyConvention: 'firstOption' }));

  it('asks how the key is given', async () => {
    expect((await parseText('bank.csv', text)).layout?.problem).toBe('noKeyColumn');
  });

  it('keeps the first option as the key', async () => {
    expect(new Set((await parseAsFirstOption()).flatMap(listCorrectTexts))).toEqual(new Set(['right']));
  });

  it('spreads the key over all positions', async () => {
    expect(new Set((await parseAsFirstOption()).map(({ correct }) => correct))).toEqual(new Set([0, 1, 2]));
  });

  it('reads numbered columns as one answer per blank', async () => {
    const parsedFile = await parseText('bank.csv', 'Question,1,2\n___ and ___ make water.,hydrogen,oxygen');

    expect(listQuestions(parsedFile)).toMatchObject([
      { type: 'fill', stem: '[[1]] and [[2]] make water.', correct: [['hydrogen'], ['oxygen']] },
    ]);
  });
});

describe('another layout', () => {
  it.each([
    ['options in one cell', 'Question,Options,Answer\nCapital?,"Quito | Lima | Cusco",Lima'],
    ['options as a list literal', `question,choices,answer\nCapital?,"['Quito', 'Lima', 'Cusco']",B`],
    ['options that repeat their letter', `${HEADER}\nCapital?,A. Quito,B. Lima,C. Cusco,B`],
    ['a question number column', 'Question #,Question text,A,B,C,Answer\n1,Capital?,Quito,Lima,Cusco,B'],
    [
      'the Quizizz template',
      'Question Text,Option 1,Option 2,Option 3,Correct Answer,Time in seconds\nCapital?,Quito,Lima,Cusco,2,30',
    ],
  ])('with %s is read', async (_name, text) => {
    expect(listQuestions(await parseText('bank.csv', text))).toMatchObject([
      { stem: 'Capital?', options: ['Quito', 'Lima', 'Cusco'], correct: 1 },
    ]);
  });

  it('with no header gets a suggested mapping to confirm', async () => {
    const { layout } = await parseText('bank.csv', '1,Capital of Peru?,Quito,Lima,Cusco,B');

    expect(layout).toMatchObject({
      problem: 'unknownColumns',
      mapping: { headerRowNumber: 0, columnRoles: ['ignore', 'stem', 'option', 'option', 'option', 'key'] },
    });
  });
});

describe('a row', () => {
  it('is true or false when it has such a key and no options', async () => {
    expect(listQuestions(await parseRows('Ice floats.,,,,FALSE'))).toMatchObject([
      { options: ['True', 'False'], correct: 1 },
    ]);
  });

  it.each([
    ['colour|color', ['colour', 'color']],
    ['|x|', ['|x|']],
    ['P(A|B)', ['P(A|B)']],
  ])('with no options accepts %s', async (key, expected) => {
    expect(listQuestions(await parseRows(`Write it.,,,,${key}`))).toMatchObject([
      { type: 'fill', correct: [expected] },
    ]);
  });

  it('keeps Markdown characters literal and LaTeX as a formula', async () => {
    const [question] = listQuestions(await parseRows('Is *p equal to $x^2$?,yes,no,,A'));

    expect(question?.stem).toBe('Is \\*p equal to $x^2$?');
  });

  it('reports an image that it only names', async () => {
    const parsedFile = await parseText('bank.csv', `${HEADER},Image\nWhat is it?,cell,fuse,lamp,B,fuse.png`);

    expect(listWarningCodes(parsedFile)).toEqual(['missingImage']);
  });

  it("keeps a missing image's name out of the stem", async () => {
    const parsedFile = await parseText('bank.csv', `${HEADER},Image\nWhat is it?,cell,fuse,lamp,B,fuse.png`);

    expect(listQuestions(parsedFile)[0]?.stem).toMatch(/^What is it\?\n\n\(Missing image \w{6}\)$/);
  });

  it('reads marks with a decimal comma', async () => {
    const parsedFile = await parseText('bank.csv', 'Question;A;B;Answer;Marks\nOne?;x;y;A;1,5');

    expect(listQuestions(parsedFile)[0]?.marks).toBe(1.5);
  });
});

describe('a workbook', () => {
  const parseWorkbook = (sheets: Parameters<typeof createWorkbook>[0]) =>
    parseQuestionFile({ name: 'bank.xlsx', bytes: createWorkbook(sheets) });
  const header = ['No.', 'Question', 'Answer 1', 'Answer 2', 'Answer 3', 'Time limit', 'Correct answer(s)'];

  it('finds the header below instructions and ignores rows with only a serial number', async () => {
    const parsedFile = await parseWorkbook({
      Quiz: [['My quiz'], [], header, [1, 'One?', 'x', 'y', 'z', 20, 2], [2]],
    });

    expect(parsedFile.entries).toMatchObject([{ line: 4, question: { correct: 1 } }]);
  });

  it('chooses the sheet with questions and lists the others', async () => {
    const { layout } = await parseWorkbook({
      Notes: [['Read me']],
      Quiz: [header, [1, 'One?', 'x', 'y', 'z', 20, 2]],
    });

    expect(layout).toMatchObject({ sheetNames: ['Notes', 'Quiz'], mapping: { sheetIndex: 1 } });
  });

  it('writes numbers, booleans and percentages as the spreadsheet shows them', async () => {
    const parsedFile = await parseWorkbook({
      Quiz: [header, [1, 'One?', 0.1 + 0.2, true, { percent: 7 }, 20, 1]],
    });

    expect(listQuestions(parsedFile)[0]?.options).toEqual(['0.3', 'True', '7%']);
  });
});
