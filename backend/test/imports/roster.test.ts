import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../dev/workbooks.js';
import { requireBody } from '../../dev/apiClient.js';
import { parseRoster } from '../../src/modules/roster/parseRoster.js';
import {
  addMember,
  createGroup,
  createInstitute,
  createPublishedExam,
  queryAsMember,
  type TestInstitute,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const parseText = async (text: string) => (await parseRoster({ name: '', bytes: Buffer.from(text) })).entries;

function stageRoster({ admin }: TestInstitute, text: string, fields = {}) {
  return requireBody(admin.post('/roster-imports').field({ text, ...fields }));
}

async function importRoster(institute: TestInstitute, text: string, fields = {}) {
  const { id } = await stageRoster(institute, text, fields);
  return requireBody(institute.admin.post(`/roster-imports/${id}/commit`));
}

describe('parseRoster', () => {
  const ASHA = { email: 'asha@example.org', displayName: 'Asha Rao', errorCode: null };

  it.each([
    'Asha Rao <Asha@Example.org>',
    '"Asha Rao" <asha@example.org>;',
    'asha@example.org, Asha Rao',
    '1. Asha Rao asha@example.org',
    'Asha Rao\tasha@example.org',
    'Class 7, autumn term\n\nE-MAIL;First name;Surname\n;;\nasha@example.org;Asha;Rao',
  ])('reads %j', async (text) => {
    expect(await parseText(text)).toMatchObject([ASHA]);
  });

  it('reads several addresses on one line', async () => {
    expect(await parseText('a@example.org, B <b@example.org>; c@example.org d@example.org')).toHaveLength(4);
  });

  it("keeps the surnames of Outlook's recipient list", async () => {
    const entries = await parseText('Rao, Asha <asha@example.org>; Li, Bo <bo@example.org>');

    expect(entries.map(({ displayName }) => displayName)).toEqual(['Rao, Asha', 'Li, Bo']);
  });

  it.each(['Vorname;Nachname;E-Mail-Adresse', 'Prénom;Nom de famille;Adresse de courriel'])(
    'reads the header %s',
    async (header) => {
      expect(await parseText(`${header}\nAsha;Rao;asha@example.org`)).toMatchObject([ASHA]);
    },
  );

  it('reads a workbook with roll numbers, roles and groups', async () => {
    const header = ['Student name', 'Email', 'Roll no.', 'Role', 'Class', 'Section'];
    const bytes = createWorkbook({
      Roster: [header, ['Asha Rao', 'asha@example.org', 17, 'Student', 7, 'B']],
    });

    const { entries } = await parseRoster({ name: 'roster.xlsx', bytes });

    expect(entries).toMatchObject([{ ...ASHA, rollNumber: '17', role: 'candidate', groupNames: ['7 B'] }]);
  });

  it.each([
    [',Ben,', 'missingEmail'],
    ['ben@example,Ben,', 'invalidEmail'],
    ['ASHA@example.org,Asha,', 'duplicateEmail'],
    ['ben@example.org,Ben,janitor', 'unknownRole'],
    ['ben@example.org,Okafor, Ben,author', 'tooManyCells'],
  ])('reports the row %j', async (row, errorCode) => {
    const [, entry] = await parseText(`Email,Name,Role\nasha@example.org,Asha,\n${row}`);

    expect(entry).toMatchObject({ line: 3, errorCode });
  });

  it('asks for a header instead of guessing what further cells mean', async () => {
    await expect(parseText('asha@example.org,Asha Rao,17,7B')).rejects.toMatchObject({
      code: 'import_header_missing',
    });
  });
});

describe('roster import', () => {
  it('counts new, existing and faulty rows in the preview', async () => {
    const institute = await createInstitute(server);

    const preview = await stageRoster(
      institute,
      `Email,Group,Phone\nnew@example.org,7B\n${institute.candidate.email}\nnobody`,
    );

    expect(preview).toMatchObject({
      newCount: 1,
      existingCount: 1,
      errorCount: 1,
      newGroupNames: ['7B'],
      ignoredColumns: ['Phone'],
    });
  });

  it('lists the rows with errors', async () => {
    const institute = await createInstitute(server);
    const { id } = await stageRoster(institute, 'new@example.org\nnobody');

    const response = await institute.admin.get(`/roster-imports/${id}/rows?status=error`);

    expect(response.body.items).toMatchObject([{ line: 2, email: 'nobody', errorCode: 'invalidEmail' }]);
  });

  it('mails each new member once, also when the roster is imported again', async () => {
    const institute = await createInstitute(server);
    await server.runJobs();
    server.sentMail.length = 0;

    await importRoster(institute, `once@example.org\n${institute.candidate.email}`);
    await importRoster(institute, 'once@example.org');
    await server.runJobs();

    expect(server.sentMail.map(({ recipient }) => recipient)).toEqual(['once@example.org']);
  });

  it('returns the first result when the commit is repeated', async () => {
    const institute = await createInstitute(server);
    const { id } = await stageRoster(institute, 'new@example.org');
    await institute.admin.post(`/roster-imports/${id}/commit`);

    const response = await institute.admin.post(`/roster-imports/${id}/commit`);

    expect(response.body).toEqual({ invitedCount: 1, existingCount: 0, errorCount: 0 });
  });

  it("keeps an existing member's role", async () => {
    const institute = await createInstitute(server);

    await importRoster(institute, `Email,Role\n${institute.candidate.email},admin`);

    expect((await institute.candidate.get('/me')).body.member.role).toBe('candidate');
  });

  it("gives a candidate the group's open exam", async () => {
    const institute = await createInstitute(server);
    const group = await createGroup(institute, [(await addMember(institute)).id]);
    const exam = await createPublishedExam(institute, { candidateIds: [], groupIds: [group.id] });

    await importRoster(institute, institute.candidate.email, { groupId: group.id });

    expect(await queryAsMember(server, institute.candidate, 'SELECT id FROM exams')).toEqual([
      { id: exam.id },
    ]);
  });

  it('returns 403 to an author', async () => {
    const { author } = await createInstitute(server);

    expect((await author.post('/roster-imports').field({ text: 'new@example.org' })).status).toBe(403);
  });

  it('hides staged rows from other roles and institutes', async () => {
    const [institute, other] = await Promise.all([createInstitute(server), createInstitute(server)]);
    await stageRoster(institute, 'new@example.org');
    const statement = 'SELECT id FROM roster_imports UNION ALL SELECT import_id FROM roster_import_rows';

    const results = await Promise.all(
      [institute.author, other.admin].map((member) => queryAsMember(server, member, statement)),
    );

    expect(results).toEqual([[], []]);
  });
});
