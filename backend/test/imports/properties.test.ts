import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../dev/workbooks.js';
import { escapePlainText } from '../../src/modules/content/plainText.js';
import { formatMoodleXml } from '../../src/modules/imports/export/formatMoodleXml.js';
import { formatQuestionsCsv } from '../../src/modules/imports/export/formatQuestionsCsv.js';
import { formatTemplateCsv, TEMPLATE_QUESTIONS } from '../../src/modules/imports/export/template.js';
import { ImportFileError } from '../../src/modules/imports/files/ImportFileError.js';
import type { PortableQuestion, QuestionBody } from '../../src/modules/imports/parsedQuestion.js';
import { parseQuestionFile } from '../../src/modules/imports/parseQuestionFile.js';
import { listQuestions, parseText } from './support.js';

const SETTINGS = { seed: 20270110, numRuns: 200 };

const SYNTAX_FRAGMENTS = [
  ...'{}=~#:%\\"\',;|<>&*_$/\t\n ',
  ...[
    '\n\n',
    '::',
    '->',
    '[[1]]',
    '[[9]]',
    '___',
    '<p>',
    '</text>',
    ']]>',
    '&#0;',
    'A) ',
    'ANSWER: ',
    'B',
    '1',
    'é',
    '😀',
    'word',
  ],
];
const fragmentsArbitrary = fc
  .array(fc.constantFrom(...SYNTAX_FRAGMENTS), { maxLength: 6 })
  .map((parts) => parts.join(''));

/** Replaces a few short ranges of `sample` with syntax fragments. */
function mutateSample(sample: Buffer): fc.Arbitrary<Buffer> {
  const editArbitrary = fc.tuple(fc.nat(sample.length), fc.nat(8), fragmentsArbitrary);
  return fc
    .array(editArbitrary, { maxLength: 5 })
    .map((edits) =>
      edits.reduce<Buffer>(
        (bytes, [offset, length, text]) =>
          Buffer.concat([bytes.subarray(0, offset), Buffer.from(text), bytes.subarray(offset + length)]),
        sample,
      ),
    );
}

describe('a damaged file', () => {
  const aiken = 'Pick one.\nA) x\nB) y\nANSWER: B\n\n2. Pick two.\n*a. x\nb. y\nExplanation: z\n';
  const gift =
    '$CATEGORY: a/b\n\n::t::[html]<p>Pick</p>{~x#no =y ####z}\n\nTwo is {=2 =%50%two}.\n\nIce floats.{T}';

  it.each([
    ['bank.csv', Buffer.from(formatTemplateCsv())],
    [
      'bank.xlsx',
      createWorkbook({
        Quiz: [
          ['Question', 'A', 'B', 'Answer'],
          ['Pick.', 1, true, 'B'],
        ],
      }),
    ],
    ['bank.txt', Buffer.from(aiken)],
    ['bank.gift', Buffer.from(gift)],
    ['bank.xml', Buffer.from(formatMoodleXml(TEMPLATE_QUESTIONS, new Map()).replaceAll('markdown', 'html'))],
  ])('%s gives a result or an ImportFileError', async (name, sample) => {
    const property = fc.asyncProperty(mutateSample(sample), async (bytes) => {
      await parseQuestionFile({ name, bytes }).catch((error: unknown) =>
        expect(error).toBeInstanceOf(ImportFileError),
      );
    });

    await fc.assert(property, SETTINGS);
  });
});

describe('an export', () => {
  const plainArbitrary = fragmentsArbitrary.map((text) => text.replace(/\s+/g, ' ').trim()).filter(Boolean);
  const contentArbitrary = fragmentsArbitrary.map((text) => escapePlainText(text.trim())).filter(Boolean);
  const optionsArbitrary = fc.array(contentArbitrary, { minLength: 3, maxLength: 6 });
  const createStemArbitrary = (blanks: string) => contentArbitrary.map((text) => `${text} ${blanks}`.trim());
  const twoBlankStemArbitrary = fc.constantFrom('[[1]] [[2]]', '[[2]] [[1]]').chain(createStemArbitrary);
  const answersArbitrary = fc.array(plainArbitrary, { minLength: 1, maxLength: 3 });

  const bodyArbitrary: fc.Arbitrary<QuestionBody> = fc.oneof(
    fc.record({
      type: fc.constant('single'),
      stem: contentArbitrary,
      options: optionsArbitrary,
      correct: fc.nat(2),
    }),
    fc.record({
      type: fc.constant('multi'),
      stem: contentArbitrary,
      options: optionsArbitrary,
      correct: fc.subarray([0, 1, 2], { minLength: 1 }),
    }),
    fc.record({
      type: fc.constant('fill'),
      stem: createStemArbitrary('[[1]]'),
      options: fc.constant([]),
      correct: fc.tuple(answersArbitrary),
    }),
    fc.record({
      type: fc.constant('fill'),
      stem: twoBlankStemArbitrary,
      options: fc.constant([]),
      correct: fc.tuple(answersArbitrary, answersArbitrary),
    }),
    fc.record({
      type: fc.constant('dragdrop'),
      stem: twoBlankStemArbitrary,
      options: optionsArbitrary,
      correct: fc.tuple(fc.nat(2), fc.nat(2)),
    }),
  );
  const questionArbitrary = fc
    .tuple(
      bodyArbitrary,
      contentArbitrary,
      fc.option(contentArbitrary),
      fc.constantFrom('Algebra', 'I/O', 'A / B', '=top'),
    )
    .map(([body, explanation, flashCard, topicName]): PortableQuestion => {
      return {
        ...body,
        explanation,
        flashCard,
        topicName,
        allowChipReuse: body.type === 'dragdrop',
        marks: 1.5,
      };
    });

  it.each([
    ['bank.csv', (questions: PortableQuestion[]) => formatQuestionsCsv(questions, 'Markdown')],
    ['bank.xml', (questions: PortableQuestion[]) => formatMoodleXml(questions, new Map())],
  ])('as %s imports back unchanged', async (name, formatQuestions) => {
    const property = fc.asyncProperty(
      fc.array(questionArbitrary, { minLength: 1, maxLength: 4 }),
      async (questions) => {
        expect(listQuestions(await parseText(name, formatQuestions(questions)))).toEqual(questions);
      },
    );

    await fc.assert(property, SETTINGS);
  });

  it('of the template imports as its examples', async () => {
    expect(listQuestions(await parseText('template.csv', formatTemplateCsv()))).toEqual(TEMPLATE_QUESTIONS);
  });
});
