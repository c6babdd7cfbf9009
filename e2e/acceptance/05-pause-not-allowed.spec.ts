import { fetchOpenAttempt, publishExamForCandidate, SINGLE_QUESTION, startExam } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('without allowPause there is no pause button and the API refuses a pause', async ({
  page,
  institute,
  openApp,
}) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION], {
    allowPause: false,
  });
  await openApp(candidate);
  await startExam(page);
  const { id } = await fetchOpenAttempt(candidate, examId);

  await expect(page.getByRole('button', { name: /pause/i })).toHaveCount(0);
  await expect(candidate.api.post('/attempts/{id}/pause', { path: { id }, body: {} })).rejects.toMatchObject({
    status: 403,
  });
});
