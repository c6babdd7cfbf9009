import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { formatTemplateCsv } from '../../src/modules/imports/export/template.js';
import { createInstitute, createQuestion, queryAsMember, type TestInstitute } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { PIXEL_PNG_BASE64 } from './support.js';

const server = setUpTestServer();

const GIFT = 'Pick one.{~x =y}\n\nDiscuss.{}\n\nIce floats.{T}';
const AMBIGUOUS_CSV = 'Question,A,B,C,Answer\nOne?,x,y,z,1';

function stageFile({ author }: TestInstitute, name: string, content: string | Buffer, fields = {}) {
  return author.post('/question-imports').field(fields).attach('file', Buffer.from(content), name);
}

async function importFile(institute: TestInstitute, name: string, content: string | Buffer, body = {}) {
  const { id } = await requireBody(stageFile(institute, name, content));
  return requireBody(institute.author.post(`/question-imports/${id}/commit`, body));
}

async function listBank({ author }: TestInstitute) {
  return (await requireBody(author.get('/questions'))).items;
}

async function downloadExport({ author }: TestInstitute, query: string): Promise<Buffer> {
  return requireBody(author.get(`/question-export?${query}`).responseType('blob'));
}

function createImageQuestion(base64: string): string {
  return `[html]What is it?<img src\\="data\\:image/png;base64,${base64.replaceAll('=', '\\=')}">{~x =y}`;
}

describe('the preview', () => {
  it('shows the questions and each skipped one with its line', async () => {
    const response = await stageFile(await createInstitute(server), 'bank.gift', GIFT);

    expect(response.body).toMatchObject({
      questionCount: 2,
      preview: [{ question: { stem: 'Pick one.' } }, { question: { stem: 'Ice floats.' } }],
      skippedQuestions: [{ line: 3, reason: { code: 'unsupportedType', detail: 'essay' } }],
    });
  });

  it('adds nothing to the bank', async () => {
    const institute = await createInstitute(server);

    await requireBody(institute.author.post('/question-imports').field({ text: GIFT }));

    expect(await listBank(institute)).toEqual([]);
  });

  it('pages in file order', async () => {
    const institute = await createInstitute(server);
    const { id } = await requireBody(stageFile(institute, 'bank.gift', GIFT));
    const path = `/question-imports/${id}/items?filter=ready&limit=1`;
    const firstPage = await requireBody(institute.author.get(path));

    const response = await institute.author.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ line: 5 }], nextCursor: null });
  });

  it('skips a question with an invalid formula', async () => {
    const response = await stageFile(
      await createInstitute(server),
      'bank.gift',
      'Is \\(\\unknown\\) one?{T}',
    );

    expect(response.body.skippedQuestions).toMatchObject([{ reason: { code: 'invalidFormula' } }]);
  });

  it('reports an embedded image that cannot be read', async () => {
    const response = await stageFile(await createInstitute(server), 'bank.gift', createImageQuestion('AAAA'));

    expect(response.body.preview).toMatchObject([{ warnings: [{ code: 'missingImage' }] }]);
  });

  it('returns 400 with the row for an unreadable file', async () => {
    const response = await stageFile(await createInstitute(server), 'bank.csv', 'Question,Answer\n"Why?,x');

    expect([response.status, response.body]).toMatchObject([
      400,
      { code: 'import_quote_invalid', fields: { line: '2' } },
    ]);
  });

  it('returns 400 for a columnMapping that is not JSON', async () => {
    const response = await stageFile(await createInstitute(server), 'bank.csv', AMBIGUOUS_CSV, {
      columnMapping: '{',
    });

    expect(response.status).toBe(400);
  });

  it('is deleted after a day', async () => {
    const institute = await createInstitute(server);
    const { id } = await requireBody(stageFile(institute, 'bank.gift', GIFT));

    server.clock.advanceSeconds(25 * 60 * 60);
    await server.runJobs();

    expect((await institute.author.get(`/question-imports/${id}/items`)).status).toBe(404);
  });
});

describe('the commit', () => {
  it('adds the questions in file order under the chosen topic', async () => {
    const institute = await createInstitute(server);
    const { topicId } = institute;

    await importFile(institute, 'bank.gift', GIFT, { topicId });

    expect(await listBank(institute)).toMatchObject([
      { stem: 'Pick one.', correct: 1, topicId },
      { stem: 'Ice floats.', correct: 0, topicId },
    ]);
  });

  it('reuses a topic whose name differs only by case', async () => {
    const institute = await createInstitute(server);

    await importFile(institute, 'bank.gift', '$CATEGORY: CELL BIOLOGY\n\nIce floats.{T}');

    expect(await listBank(institute)).toMatchObject([{ topicId: institute.topicId }]);
  });

  it('creates no duplicates when a file is imported twice', async () => {
    const institute = await createInstitute(server);
    await importFile(institute, 'bank.gift', GIFT);

    expect(await importFile(institute, 'bank.gift', GIFT)).toEqual({ createdCount: 0, duplicateCount: 2 });
  });

  it('creates no duplicates when two imports of a file are committed at once', async () => {
    const institute = await createInstitute(server);

    await Promise.all([importFile(institute, 'bank.gift', GIFT), importFile(institute, 'bank.gift', GIFT)]);

    expect(await listBank(institute)).toHaveLength(2);
  });

  it('keeps questions that differ only by image or options', async () => {
    const rows = ['What?,x,y,A,1.png', 'What?,x,y,A,2.png', 'What?,x,z,A,2.png', 'What?,x,z,A,2.png'];

    const result = await importFile(
      await createInstitute(server),
      'bank.csv',
      ['Question,A,B,Answer,Image', ...rows].join('\n'),
    );

    expect(result).toEqual({ createdCount: 3, duplicateCount: 1 });
  });

  it('returns the first result when it is repeated', async () => {
    const institute = await createInstitute(server);
    const { id } = await requireBody(stageFile(institute, 'bank.gift', GIFT));
    await institute.author.post(`/question-imports/${id}/commit`);

    const response = await institute.author.post(`/question-imports/${id}/commit`);

    expect(response.body).toEqual({ createdCount: 2, duplicateCount: 0 });
  });

  it('adds nothing when a late question cannot be stored', async () => {
    const institute = await createInstitute(server);
    const gift = Array.from({ length: 300 }, (_, index) => `Claim ${index + 1}.{T}`).join('\n\n');
    const { id } = await requireBody(stageFile(institute, 'bank.gift', gift));
    await server.dependencies.database.ownerPool.query(
      `CREATE UNIQUE INDEX ON question_versions (institute_id) WHERE stem IN ('Claim 1.', 'Claim 300.')`,
    );

    const response = await institute.author.post(`/question-imports/${id}/commit`);

    expect([response.ok, await listBank(institute)]).toEqual([false, []]);
  });

  it('returns 409 while the key is ambiguous', async () => {
    const institute = await createInstitute(server);
    const { id } = await requireBody(stageFile(institute, 'bank.csv', AMBIGUOUS_CSV));

    const response = await institute.author.post(`/question-imports/${id}/commit`);

    expect([response.status, response.body.code]).toEqual([409, 'column_mapping_required']);
  });

  it("uses the author's column mapping", async () => {
    const columnMapping = JSON.stringify({ keyConvention: 'zeroBased' });

    const response = await stageFile(await createInstitute(server), 'bank.csv', AMBIGUOUS_CSV, {
      columnMapping,
    });

    expect(response.body).toMatchObject({
      isColumnMappingRequired: false,
      preview: [{ question: { correct: 1 } }],
    });
  });
});

describe('the export', () => {
  it.each([
    ['csv', 'questions.csv'],
    ['moodleXml', 'questions.xml'],
  ])('as %s adds nothing when imported into the same bank', async (format, name) => {
    const institute = await createInstitute(server);
    await importFile(institute, 'template.csv', formatTemplateCsv());
    await importFile(institute, 'bank.gift', createImageQuestion(PIXEL_PNG_BASE64));

    const result = await importFile(institute, name, await downloadExport(institute, `format=${format}`));

    expect(result).toEqual({ createdCount: 0, duplicateCount: 5 });
  });

  it('as Moodle XML takes images to another institute', async () => {
    const [institute, other] = await Promise.all([createInstitute(server), createInstitute(server)]);
    await importFile(institute, 'bank.gift', createImageQuestion(PIXEL_PNG_BASE64));

    await importFile(other, 'questions.xml', await downloadExport(institute, 'format=moodleXml'));

    expect(await listBank(other)).toMatchObject([{ assets: { images: [{ width: 1 }] } }]);
  });

  it('holds only the questions that match the filter', async () => {
    const institute = await createInstitute(server);
    await createQuestion(institute, { stem: 'About ribosomes?' });
    await createQuestion(institute, { stem: 'About tectonics?' });

    const csv = String(await downloadExport(institute, 'format=csv&search=tectonics'));

    expect(csv.match(/About \w+/g)).toEqual(['About tectonics']);
  });
});

describe('access', () => {
  it.each(['/question-export?format=csv', '/question-export/summary', '/question-import-template'])(
    'to %s returns 403 to a candidate',
    async (path) => {
      const { candidate } = await createInstitute(server);

      expect((await candidate.get(path)).status).toBe(403);
    },
  );

  it("to another institute's import returns 404", async () => {
    const [institute, other] = await Promise.all([createInstitute(server), createInstitute(server)]);
    const { id } = await requireBody(stageFile(institute, 'bank.gift', GIFT));

    expect((await other.author.post(`/question-imports/${id}/commit`)).status).toBe(404);
  });

  it('to staged keys is denied by the database to other roles and institutes', async () => {
    const [institute, other] = await Promise.all([createInstitute(server), createInstitute(server)]);
    await requireBody(stageFile(institute, 'bank.gift', GIFT));
    const statement = 'SELECT id FROM question_imports UNION ALL SELECT import_id FROM question_import_items';
    const members = [institute.candidate, institute.examiner, other.admin];

    expect(await Promise.all(members.map((member) => queryAsMember(server, member, statement)))).toEqual([
      [],
      [],
      [],
    ]);
  });
});
