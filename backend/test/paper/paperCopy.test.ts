import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createPaperExam } from './paperFactories.js';

const server = setUpTestServer();
let author, examId, copyId;

beforeEach(async () => {
  ({ author, examId } = await createPaperExam(server));
  copyId = randomUUID();
});

const copyPaper = () =>
  author.post(`/papers/${examId}/copy`, { copyId, title: 'Algebra resit', opensAt: '2030-03-04T09:00:00Z' });

it('creates a draft that is ready to publish', async () => {
  await copyPaper();

  expect((await author.get(`/exams/${copyId}`)).body).toMatchObject({
    status: 'draft',
    title: 'Algebra resit',
    totalMarks: 10,
    candidateCount: 2,
    publishBlockers: [],
  });
});

it('copies the marking scheme', async () => {
  expect((await copyPaper()).body.scheme).toMatchObject([{ maxMarks: 4 }, { maxMarks: 6 }]);
});

it("keeps the copy's pages when the source is deleted", async () => {
  const { pages } = await requireBody(copyPaper());

  await requireBody(author.delete(`/exams/${examId}`));

  expect((await server.anonymous.get(pages[1].url)).status).toBe(200);
});

it('succeeds when repeated', async () => {
  await copyPaper();

  expect((await copyPaper()).status).toBe(200);
});
