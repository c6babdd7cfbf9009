import { beforeEach, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { addMember, createDraftExam, createInstitute, createPublishedExam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, finalExam;

beforeEach(async () => {
  institute = await createInstitute(server);
  finalExam = await createPublishedExam(institute, { title: 'Final', answerRelease: 'afterClose' });
});

async function listOverlapsOfDraft(overrides) {
  const draft = await createDraftExam(institute, { questionIds: finalExam.questionIds, ...overrides });
  return (await requireBody(institute.author.get(`/exams/${draft.id}/overlaps`))).items;
}

it('names an open exam whose answers a practice exam would reveal', async () => {
  expect(await listOverlapsOfDraft({ learnModeAvailability: 'always' })).toEqual([
    { examId: finalExam.id, title: 'Final', sharedQuestionCount: 1 },
  ]);
});

it('omits an exam that closes before the answers are released', async () => {
  const closesAt = server.clock.getInstant(600);

  expect(await listOverlapsOfDraft({ answerRelease: 'afterClose', closesAt })).toEqual([]);
});

it('omits an exam for other candidates', async () => {
  const otherCandidate = await addMember(institute);

  expect(await listOverlapsOfDraft({ candidateIds: [otherCandidate.id] })).toEqual([]);
});
