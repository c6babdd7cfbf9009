import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { requireBody } from '../../dev/apiClient.js';
import { createMember, insertInstitute, type MemberClient } from '../../dev/memberClients.js';
import { runSessionTransaction } from '../../src/db/sessionTransaction.js';
import { hashToken } from '../../src/modules/accounts/tokens.js';
import type { TestServer } from './testServer.js';

export type TestInstitute = Awaited<ReturnType<typeof createInstitute>>;

/** An institute with one signed-in member per role and one topic. */
export async function createInstitute(server: TestServer) {
  const id = await insertInstitute(server, 'Northfield Academy');
  const [admin, author, examiner, candidate] = await Promise.all([
    createMember(server, id, 'admin'),
    createMember(server, id, 'author'),
    createMember(server, id, 'examiner'),
    createMember(server, id, 'candidate'),
  ]);
  const topic = await createTopic(author, 'Cell biology');
  return { id, server, admin, author, examiner, candidate, topicId: topic.id };
}

export function addMember(institute: TestInstitute, role = 'candidate', options = {}) {
  return createMember(institute.server, institute.id, role, options);
}

export function createTopic(author: MemberClient, name: string) {
  return requireBody(author.put(`/topics/${randomUUID()}`, { name }));
}

export async function createGroup(
  institute: TestInstitute,
  memberIds: string[] = [],
  name = `Class ${randomUUID()}`,
) {
  const group = await requireBody(institute.admin.put(`/groups/${randomUUID()}`, { name }));
  await requireBody(institute.admin.patch(`/groups/${group.id}/members`, { addedMemberIds: memberIds }));
  return group;
}

/** A single-choice question worth 1 mark whose key is option 1. */
export function buildQuestionBody(institute: TestInstitute, overrides = {}) {
  return {
    version: 0,
    type: 'single',
    stem: 'Which organelle produces most ATP?',
    options: ['Ribosome', 'Mitochondrion', 'Vacuole'],
    correct: 1,
    explanation: 'Aerobic respiration ends in the mitochondria.',
    flashCard: 'Mitochondria release energy.',
    topicId: institute.topicId,
    marks: 1,
    ...overrides,
  };
}

export function createQuestion(institute: TestInstitute, overrides = {}) {
  return requireBody(
    institute.author.put(`/questions/${randomUUID()}`, buildQuestionBody(institute, overrides)),
  );
}

/** A 30-minute class test for the institute's candidate, open from an hour ago until two hours from now. */
export function buildExamBody(institute: TestInstitute, overrides = {}) {
  return {
    version: 0,
    kind: 'online',
    title: 'Biology test',
    questionIds: [],
    durationMin: 30,
    allowPause: false,
    allowBookmark: false,
    proctored: false,
    opensAt: institute.server.clock.getInstant(-60),
    closesAt: institute.server.clock.getInstant(120),
    candidateIds: [institute.candidate.id],
    answerRelease: 'afterSubmit',
    learnModeAvailability: 'afterRelease',
    ...overrides,
  };
}

/** Creates one question unless `overrides` has `questionIds` or the kind is paper. */
export async function createDraftExam(institute: TestInstitute, overrides = {}) {
  const questionIds =
    overrides.questionIds ?? (overrides.kind === 'paper' ? [] : [(await createQuestion(institute)).id]);
  return requireBody(
    institute.author.put(`/exams/${randomUUID()}`, buildExamBody(institute, { ...overrides, questionIds })),
  );
}

export async function createPublishedExam(institute: TestInstitute, overrides = {}) {
  const exam = await createDraftExam(institute, overrides);
  return requireBody(institute.author.post(`/exams/${exam.id}/publish`));
}

/** Runs SQL in the member's row-level security context, without any route's checks, and returns the rows. */
export function queryAsMember(server: TestServer, member: MemberClient, statement: string) {
  return runSessionTransaction(
    server.dependencies.database,
    hashToken(member.token),
    server.clock.getTime(),
    async (transaction) => {
      const { rows } = await transaction.execute(sql.raw(statement));
      return rows;
    },
  );
}
