import { beforeAll, describe, expect, it } from 'vitest';
import {
  addMember,
  createDraftExam,
  createInstitute,
  createPublishedExam,
  queryAsMember,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, otherInstitute, exam;

beforeAll(async () => {
  [institute, otherInstitute] = await Promise.all([createInstitute(server), createInstitute(server)]);
  exam = await createPublishedExam(institute);
  await createDraftExam(institute);
});

describe('the database alone', () => {
  it('has row-level security on every table', async () => {
    const { rows } = await server.dependencies.database.ownerPool.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity",
    );

    expect(rows).toEqual([]);
  });

  it.each(['institutes', 'members', 'topics', 'questions', 'question_versions', 'exams', 'exam_assignments'])(
    'returns no row of %s without a session',
    async (table) => {
      expect((await server.dependencies.database.requestPool.query(`SELECT * FROM ${table}`)).rows).toEqual(
        [],
      );
    },
  );

  it.each([
    'members',
    'topics',
    'questions',
    'question_versions',
    'exams',
    'exam_questions',
    'exam_assignments',
  ])("hides %s from another institute's administrator", async (table) => {
    expect(
      await queryAsMember(
        server,
        otherInstitute.admin,
        `SELECT * FROM ${table} WHERE institute_id = '${institute.id}'`,
      ),
    ).toEqual([]);
  });

  it.each(['candidate', 'examiner'])('hides answer keys from the %s role', async (role) => {
    expect(await queryAsMember(server, institute[role], 'SELECT correct FROM question_versions')).toEqual([]);
  });

  it('shows a candidate only their published exams', async () => {
    expect(await queryAsMember(server, institute.candidate, 'SELECT id FROM exams')).toEqual([
      { id: exam.id },
    ]);
  });

  it('hides candidates from each other', async () => {
    const classmate = await addMember(institute);

    expect(await queryAsMember(server, classmate, "SELECT id FROM members WHERE role = 'candidate'")).toEqual(
      [{ id: classmate.id }],
    );
  });

  it('lets no author change a role', async () => {
    expect(
      await queryAsMember(server, institute.author, "UPDATE members SET role = 'admin' RETURNING id"),
    ).toEqual([]);
  });

  it('refuses a row for another institute', async () => {
    const insert = queryAsMember(
      server,
      otherInstitute.admin,
      `INSERT INTO topics (id, institute_id, name) VALUES (gen_random_uuid(), '${institute.id}', 'x')`,
    );

    await expect(insert).rejects.toMatchObject({ cause: { code: '42501' } });
  });

  it.each([
    'SELECT * FROM users',
    'SELECT * FROM sessions',
    'SELECT * FROM mail_outbox',
    "UPDATE question_versions SET stem = ''",
  ])('refuses an administrator: %s', async (statement) => {
    await expect(queryAsMember(server, institute.admin, statement)).rejects.toMatchObject({
      cause: { code: '42501' },
    });
  });
});
