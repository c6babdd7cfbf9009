import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { completeAttempt, startAttempt } from '../../dev/attemptClient.js';
import {
  createInstitute,
  createPublishedExam,
  createQuestion,
  type TestInstitute,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadImage } from './imageUploads.js';

const server = setUpTestServer();

describe("an explanation's image and formula", () => {
  let institute: TestInstitute;
  let examId: string;
  let stemImage: Awaited<ReturnType<typeof uploadImage>>;
  let explanationImage: typeof stemImage;

  beforeEach(async () => {
    institute = await createInstitute(server);
    stemImage = await uploadImage(institute.author, '#111111');
    explanationImage = await uploadImage(institute.author, '#222222');
    const question = await createQuestion(institute, {
      stem: `Solve $2x = 8$ ${stemImage.reference}`,
      explanation: `$x = 4$ ${explanationImage.reference}`,
    });
    examId = (await createPublishedExam(institute, { questionIds: [question.id] })).id;
  });

  it('are absent from an open attempt', async () => {
    const attempt = await startAttempt(institute.candidate, examId);

    expect(attempt.assets).toMatchObject({ formulas: [{ tex: '2x = 8' }], images: [{ id: stemImage.id }] });
  });

  it("cannot be fetched with the signature of the stem's image", async () => {
    const response = await institute.candidate.get(stemImage.url.replace(stemImage.id, explanationImage.id));

    expect(response.body.code).toBe('invalid_file_url');
  });

  it('are in the review after release', async () => {
    const attempt = await completeAttempt(institute.candidate, examId);

    const { assets } = await requireBody(institute.candidate.get(`/attempts/${attempt.id}/review`));

    expect(assets).toMatchObject({
      formulas: expect.arrayContaining([expect.objectContaining({ tex: 'x = 4' })]),
      images: expect.arrayContaining([expect.objectContaining({ id: explanationImage.id })]),
    });
  });
});
