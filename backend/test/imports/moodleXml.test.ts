import { describe, expect, it } from 'vitest';
import { listQuestions, listSkipped, listWarningCodes, parseText, PIXEL_PNG_BASE64 } from './support.js';

const TWO_ANSWERS =
  '<answer fraction="0"><text>007</text></answer><answer fraction="100"><text>8</text></answer>';

function parseQuestion(type: string, html: string, elements = TWO_ANSWERS, files = '') {
  const stem = `<questiontext format="html"><text><![CDATA[${html}]]></text>${files}</questiontext>`;
  return parseText(
    'bank.xml',
    `<?xml version="1.0"?>\n<quiz>\n<question type="${type}">${stem}${elements}</question></quiz>`,
  );
}

describe('Moodle XML', () => {
  it('keeps numeric options as text', async () => {
    expect(listQuestions(await parseQuestion('multichoice', 'Pick.'))).toMatchObject([
      { options: ['007', '8'], correct: 1 },
    ]);
  });

  it('reads true or false in either order', async () => {
    const answers =
      '<answer fraction="100"><text>false</text></answer><answer fraction="0"><text>true</text></answer>';

    const parsedFile = await parseQuestion('truefalse', 'Ice sinks.', answers);

    expect(listQuestions(parsedFile)).toMatchObject([{ options: ['False', 'True'], correct: 0 }]);
  });

  it('renumbers gaps by position and keeps their choices', async () => {
    const choices = ['cat', 'mat', 'dog'].map((word) => `<dragbox><text>${word}</text></dragbox>`).join('');

    const parsedFile = await parseQuestion(
      'ddwtos',
      '<p>The [[3]] bit the [[1]] and the [[3]].</p>',
      choices,
    );

    expect(listQuestions(parsedFile)).toMatchObject([
      { stem: 'The [[1]] bit the [[2]] and the [[3]].', correct: [2, 0, 2], allowChipReuse: true },
    ]);
  });

  it('warns that a short answer was case-sensitive', async () => {
    const parsedFile = await parseQuestion('shortanswer', 'Name it.', `<usecase>1</usecase>${TWO_ANSWERS}`);

    expect(listWarningCodes(parsedFile)).toEqual(['caseSensitive']);
  });

  it('reports an unsupported type with its line', async () => {
    expect(listSkipped(await parseQuestion('numerical', 'Year?'))).toEqual([
      { line: 3, code: 'unsupportedType' },
    ]);
  });

  it('refuses a truncated file', async () => {
    await expect(parseText('bank.xml', '<quiz><question type="essay">')).rejects.toMatchObject({
      code: 'import_xml_invalid',
    });
  });

  it('does not expand declared entities', async () => {
    const question = `<question type="multichoice"><questiontext format="plain_text"><text>&x;</text></questiontext>${TWO_ANSWERS}</question>`;

    const parsedFile = await parseText(
      'bank.xml',
      `<!DOCTYPE quiz [<!ENTITY x "expanded">]><quiz>${question}</quiz>`,
    );

    expect(listQuestions(parsedFile)[0]?.stem).toBe('&x;');
  });
});

describe('HTML in a question', () => {
  it.each([
    ['emphasis', '<p>Which is <strong>not</strong> <em>true</em>?</p>', 'Which is **not** *true*?'],
    ['entities', 'Is 1 &lt; 2&nbsp;&amp; 3?', 'Is 1 < 2 & 3?'],
    ['LaTeX', '<p>Find \\(a_1 * b<br>&lt; c\\).</p>', 'Find \\(a_1 * b < c\\).'],
    ['a script', '<p>Safe</p><script>alert(1)</script>', 'Safe'],
    ['code', '<pre>if (a) {<br>  b * c;<br>}</pre>', '```\nif (a) {\n  b * c;\n}\n```'],
    [
      'a table',
      '<table><tr><td>x</td><td></td></tr><tr><td>1</td><td>2</td></tr></table>',
      '| x |  |\n| --- | --- |\n| 1 | 2 |',
    ],
  ])('converts %s', async (_name, html, expected) => {
    expect(listQuestions(await parseQuestion('multichoice', html))[0]?.stem).toBe(expected);
  });

  it.each([
    [
      'an attached',
      '@@PLUGINFILE@@/my%20dot.png',
      `<file name="my dot.png" encoding="base64">${PIXEL_PNG_BASE64}</file>`,
    ],
    ['an inline', `data:image/png;base64,${PIXEL_PNG_BASE64}`, ''],
  ])('carries %s image over', async (_name, source, files) => {
    const parsedFile = await parseQuestion(
      'multichoice',
      `<img src="${source}" alt="Dot">`,
      TWO_ANSWERS,
      files,
    );

    expect(listQuestions(parsedFile)[0]?.stem).toBe(`![Dot](image:${[...parsedFile.images.keys()].join()})`);
  });

  it.each([
    ['a remote image', '<img src="https://example.org/dot.png">', 'missingImage'],
    ['a recording', 'Listen <audio src="@@PLUGINFILE@@/word.mp3"></audio>', 'missingMedia'],
  ])('reports %s', async (_name, html, code) => {
    expect(listWarningCodes(await parseQuestion('multichoice', html))).toEqual([code]);
  });

  it('skips a question whose HTML nests too deeply', async () => {
    expect(listSkipped(await parseQuestion('multichoice', '<div>'.repeat(5000)))).toEqual([
      { line: 3, code: 'tooLong' },
    ]);
  });
});
