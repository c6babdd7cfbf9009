import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/apiClient.js';
import { createMember, createSecondSession } from '../../dev/memberClients.js';
import { seedDemoInstitute } from '../../dev/seed/demoInstitute.js';
import type { TestServer } from '../support/testServer.js';

/** Seeds the demo institute, and returns a client per role and the ID of one row of each kind. */
export async function seedInstitute(server: TestServer) {
  await seedDemoInstitute(server.dependencies);
  const { rows } = await server.dependencies.database.ownerPool.query(`
    SELECT m.institute_id AS "instituteId", m.user_id AS "userId", m.id AS "memberId", a.id AS "attemptId",
      a.exam_id AS "examId", s.id AS "sheetId", s.exam_id AS "paperId", q.id AS "questionId", q.topic_id AS "topicId",
      (SELECT group_id FROM exam_groups WHERE exam_id = a.exam_id LIMIT 1) AS "groupId",
      (SELECT id FROM lessons LIMIT 1) AS "lessonId"
    FROM members m
    JOIN attempts a ON a.member_id = m.id AND a.finalized_at IS NULL AND a.is_proctored
    JOIN answer_sheets s ON s.member_id = m.id AND s.state = 'corrected'
    JOIN exam_questions eq ON eq.exam_id = a.exam_id AND eq.position = 0
    JOIN questions q ON q.id = eq.question_id
    ORDER BY m.email LIMIT 1`);
  const { instituteId, userId, ...ids } = rows[0];

  const clients = { candidate: await createSecondSession(server, { id: ids.memberId, userId }) };
  for (const role of ['admin', 'author', 'examiner'])
    clients[role] = await createMember(server, instituteId, role);

  const { admin } = clients;
  const { meeting } = await requireBody(admin.get('/meetings/live'));
  const startedMeeting = meeting ?? (await requireBody(admin.post('/meetings', { id: randomUUID() })));
  const questionImport = await requireBody(
    admin.post('/question-imports').field('text', 'Q?\nA. Yes\nB. No\nANSWER: A'),
  );
  const rosterImport = await requireBody(
    admin.post('/roster-imports').field('text', 'new@northfield.example'),
  );

  return {
    instituteId,
    clients,
    ids: {
      ...ids,
      candidateId: ids.memberId,
      addedMemberId: ids.memberId,
      removedMemberId: ids.memberId,
      meetingId: startedMeeting.id,
      questionImportId: questionImport.id,
      rosterImportId: rosterImport.id,
    },
  };
}

/** A digest per table of all the institute's rows. */
export async function digestInstitute(server: TestServer, instituteId: string) {
  const { ownerPool } = server.dependencies.database;
  const { rows: tables } = await ownerPool.query(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'institute_id'",
  );
  const digests = tables.map(
    ({ table_name: table }) =>
      `(SELECT sum(hashtext(t::text)) FROM ${table} t WHERE institute_id = $1) AS ${table}`,
  );
  return (await ownerPool.query(`SELECT ${digests.join(', ')}`, [instituteId])).rows[0];
}
