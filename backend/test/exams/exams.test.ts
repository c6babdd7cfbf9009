import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import {
  addMember,
  buildExamBody,
  createDraftExam,
  createGroup,
  createInstitute,
  createPublishedExam,
  createQuestion,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, admin, author, candidate;

beforeEach(async () => {
  institute = await createInstitute(server);
  ({ admin, author, candidate } = institute);
});

const editExam = (exam, changes) => author.put(`/exams/${exam.id}`, { ...exam, ...changes });
const countCandidates = async (exam) => (await requireBody(author.get(`/exams/${exam.id}`))).candidateCount;
const startAttempt = (exam) =>
  requireBody(candidate.post('/attempts', { id: randomUUID(), examId: exam.id, mode: 'exam' }));

describe('saving', () => {
  it("keeps the questions' order and sums their marks", async () => {
    const questions = await Promise.all([2, 0.5, 1].map((marks) => createQuestion(institute, { marks })));
    const questionIds = questions.map(({ id }) => id);

    expect(await createDraftExam(institute, { questionIds })).toMatchObject({
      questionIds,
      totalMarks: 3.5,
      status: 'draft',
    });
  });

  it('stores the same instants whatever offset the author sends across a daylight-saving change', async () => {
    const exam = await createDraftExam(institute, {
      opensAt: '2030-03-31T01:30:00+01:00',
      closesAt: '2030-03-31T03:30:00+02:00',
    });

    expect(exam).toMatchObject({ opensAt: '2030-03-31T00:30:00.000Z', closesAt: '2030-03-31T01:30:00.000Z' });
  });

  it('succeeds without a new version when repeated', async () => {
    const [id, body] = [randomUUID(), buildExamBody(institute)];
    await author.put(`/exams/${id}`, body);

    expect((await author.put(`/exams/${id}`, body)).body.version).toBe(1);
  });

  it('returns 409 for a stale version', async () => {
    const exam = await createDraftExam(institute);
    await editExam(exam, { title: 'Theirs' });

    expect((await editExam(exam, { title: 'Mine' })).body).toMatchObject({
      code: 'version_conflict',
      current: { title: 'Theirs' },
    });
  });

  it('refuses a window that closes before it opens', async () => {
    const exam = await createDraftExam(institute);

    expect((await editExam(exam, { closesAt: exam.opensAt })).body.fields).toEqual({
      closesAt: 'closes_before_opening',
    });
  });

  it('refuses a staff member as candidate', async () => {
    const exam = await createDraftExam(institute);

    expect((await editExam(exam, { candidateIds: [admin.id] })).body.fields).toEqual({
      'candidateIds.0': 'unknown_candidate',
    });
  });

  it('names the index of a question that was deleted from the bank', async () => {
    const [kept, deleted] = await Promise.all([createQuestion(institute), createQuestion(institute)]);
    const exam = await createDraftExam(institute, { questionIds: [kept.id, deleted.id] });
    await author.delete(`/questions/${deleted.id}`);

    expect((await editExam(exam, {})).body.fields).toEqual({ 'questionIds.1': 'unknown_question' });
  });

  it('appends only the questions that the exam lacks', async () => {
    const [exam, added] = await Promise.all([createDraftExam(institute), createQuestion(institute)]);

    const response = await author.post(`/exams/${exam.id}/questions`, {
      questionIds: [added.id, ...exam.questionIds],
    });

    expect(response.body.questionIds).toEqual([...exam.questionIds, added.id]);
  });
});

describe('publishing', () => {
  it('lists what blocks it', async () => {
    const exam = await createDraftExam(institute, { questionIds: [], candidateIds: [], answerRelease: null });

    expect(exam.publishBlockers).toEqual(['no_questions', 'no_mode_rules', 'no_candidates']);
  });

  it('is refused until the mode rules are chosen', async () => {
    const exam = await createDraftExam(institute, { answerRelease: undefined });

    expect((await author.post(`/exams/${exam.id}/publish`)).body.code).toBe('publish_blocked');
  });

  it('emails each candidate once when repeated', async () => {
    const exam = await createPublishedExam(institute);

    await author.post(`/exams/${exam.id}/publish`);
    await server.runJobs();

    expect(server.sentMail.filter(({ recipient }) => recipient === candidate.email)).toMatchObject([
      { subject: 'New exam: Biology test' },
    ]);
  });

  it('sets closesAt to now when the exam is closed early', async () => {
    const exam = await createPublishedExam(institute);

    expect((await author.post(`/exams/${exam.id}/close`)).body).toMatchObject({
      status: 'closed',
      closesAt: server.clock.getInstant(0),
    });
  });

  it('refuses to close an exam that has not opened', async () => {
    const exam = await createPublishedExam(institute, { opensAt: server.clock.getInstant(30) });

    const response = await author.post(`/exams/${exam.id}/close`);

    expect(response).toMatchObject({ status: 409, body: { code: 'exam_not_open' } });
  });
});

describe('after an attempt has started', () => {
  let exam;

  beforeEach(async () => {
    exam = await createPublishedExam(institute);
    await startAttempt(exam);
  });

  it('refuses a change of the questions', async () => {
    const { id } = await createQuestion(institute);

    expect((await editExam(exam, { questionIds: [id] })).body.code).toBe('exam_locked');
  });

  it('allows a new title', async () => {
    expect((await editExam(exam, { title: 'Renamed' })).body.title).toBe('Renamed');
  });

  it("keeps that candidate's assignment", async () => {
    await editExam(exam, { candidateIds: [] });

    expect(await countCandidates(exam)).toBe(1);
  });

  it('refuses to delete the exam', async () => {
    expect((await author.delete(`/exams/${exam.id}`)).status).toBe(409);
  });
});

describe('assignments', () => {
  async function createGroupExam() {
    const group = await createGroup(institute, [candidate.id]);
    return { group, exam: await createPublishedExam(institute, { candidateIds: [], groupIds: [group.id] }) };
  }

  async function addNewGroupMember(group) {
    const newMember = await addMember(institute);
    await requireBody(admin.patch(`/groups/${group.id}/members`, { addedMemberIds: [newMember.id] }));
  }

  it('reach someone who joins the group later', async () => {
    const { group, exam } = await createGroupExam();

    await addNewGroupMember(group);

    expect(await countCandidates(exam)).toBe(2);
  });

  it('of a closed exam do not reach someone who joins the group later', async () => {
    const { group, exam } = await createGroupExam();
    await author.post(`/exams/${exam.id}/close`);

    await addNewGroupMember(group);

    expect(await countCandidates(exam)).toBe(1);
  });

  it('end for someone who leaves the group', async () => {
    const { group, exam } = await createGroupExam();

    await admin.patch(`/groups/${group.id}/members`, { removedMemberIds: [candidate.id] });

    expect(await countCandidates(exam)).toBe(0);
  });

  it('are cancelled when the member is removed', async () => {
    const exam = await createPublishedExam(institute);

    await admin.delete(`/members/${candidate.id}`);

    expect(await countCandidates(exam)).toBe(0);
  });

  it('return after an edit of the exam between the removal and its undoing', async () => {
    const exam = await createPublishedExam(institute);
    await admin.delete(`/members/${candidate.id}`);
    await requireBody(editExam(exam, { title: 'Biology resit', candidateIds: [] }));

    await admin.post(`/members/${candidate.id}/restore`);

    expect(await countCandidates(exam)).toBe(1);
  });

  it('return when the removal is undone', async () => {
    const exam = await createPublishedExam(institute);
    await admin.delete(`/members/${candidate.id}`);

    await admin.post(`/members/${candidate.id}/restore`);

    expect(await countCandidates(exam)).toBe(1);
  });
});
