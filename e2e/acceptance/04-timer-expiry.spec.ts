import {
  chooseOption,
  fetchOpenAttempt,
  FILL_QUESTION,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

const EXPIRY_TIMEOUT_MS = 80_000;

test('a one-minute exam expires and is scored while the candidate waits', async ({
  page,
  institute,
  openApp,
}) => {
  test.slow();
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION, FILL_QUESTION], {
    durationMin: 1,
  });
  await openApp(candidate);
  await startExam(page);
  const { id } = await fetchOpenAttempt(candidate, examId);

  await chooseOption(page, 'Mitochondrion');

  await expect(page.getByText('1 / 2', { exact: true })).toBeVisible({ timeout: EXPIRY_TIMEOUT_MS });
  expect(await candidate.api.get('/attempts/{id}/result', { path: { id } })).toMatchObject({
    state: 'expired',
    score: 1,
  });
});
