import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildExamBody, buildQuestionBody, createDraftExam, createInstitute } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const MEGABYTE = 1024 * 1024;
let institute, admin;

beforeAll(async () => {
  institute = await createInstitute(server);
  ({ admin } = institute);
});

const generateIds = (count) => Array.from({ length: count }, () => randomUUID());
const saveExam = (overrides) => admin.put(`/exams/${randomUUID()}`, buildExamBody(institute, overrides));
const saveQuestion = (overrides) =>
  admin.put(`/questions/${randomUUID()}`, buildQuestionBody(institute, overrides));
const saveLesson = (body) =>
  admin.put(`/lessons/${randomUUID()}`, {
    version: 0,
    title: 'Long',
    topicId: institute.topicId,
    sections: [{ title: 'One', body }],
  });
const attachBytes = (request, fieldName, byteCount) =>
  request.attach(fieldName, Buffer.alloc(byteCount), 'file.bin');

async function uploadPaper(byteCount) {
  const exam = await createDraftExam(institute, { kind: 'paper', totalMarks: 10 });
  return attachBytes(admin.put(`/papers/${exam.id}/files`), 'files', byteCount);
}

async function uploadHugeImage() {
  const image = await sharp({ create: { width: 11_000, height: 10_001, channels: 3, background: 'white' } })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
  return admin.post('/content-images').attach('file', image, 'huge.png');
}

describe('past a limit', () => {
  it.each([
    ['questions per exam', '500', () => saveExam({ questionIds: generateIds(501) })],
    ['candidates per exam', '20000', () => saveExam({ candidateIds: generateIds(20_001) })],
    ['options per question', '26', () => saveQuestion({ options: Array(27).fill('a') })],
    [
      'blanks per question',
      '26',
      () => saveQuestion({ type: 'fill', options: [], correct: Array(27).fill(['a']) }),
    ],
    ['stem length', '20000', () => saveQuestion({ stem: 'a'.repeat(20_001) })],
    ['explanation length', '20000', () => saveQuestion({ explanation: 'a'.repeat(20_001) })],
    ['lesson length', '200000', () => saveLesson('a'.repeat(200_001))],
    [
      'rows per import',
      '20000',
      () =>
        admin
          .post('/roster-imports')
          .attach('file', Buffer.from(`email\n${'a@example.org\n'.repeat(20_001)}`), 'roster.csv'),
    ],
    ['logo size', `${MEGABYTE}`, () => attachBytes(admin.put('/institute/logo'), 'file', MEGABYTE + 1)],
    [
      'question image size',
      `${5 * MEGABYTE}`,
      () => attachBytes(admin.post('/content-images'), 'file', 5 * MEGABYTE + 1),
    ],
    ['question paper size', `${25 * MEGABYTE}`, () => uploadPaper(25 * MEGABYTE + 1)],
    [
      'import file size',
      `${25 * MEGABYTE}`,
      () => attachBytes(admin.post('/question-imports'), 'file', 25 * MEGABYTE + 1),
    ],
    ['decoded image size', '110000000', uploadHugeImage],
  ])('%s gets a 4xx that names %s', async (_, limit, sendRequest) => {
    const response = await sendRequest();

    expect([response.clientError, response.body.message]).toEqual([true, expect.stringContaining(limit)]);
  });
});
