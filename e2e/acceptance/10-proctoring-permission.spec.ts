import { expectNoSeriousViolations } from '../support/accessibility';
import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('a proctored exam does not start when location is denied, and says why', async ({
  page,
  institute,
  openApp,
}) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION], {
    proctored: true,
  });
  await openApp(candidate);
  await pressButton(page, 'View exam');
  await pressButton(page, 'Start exam');
  await expect(page.getByText('Your location every minute')).toBeVisible();

  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions(['camera']);
  await pressButton(page, /^(Allow camera and location|Try again)$/);

  await expect(page.getByText("The exam can't start")).toBeVisible();
  await expect(page.getByText('This exam needs your location to show where it is taken.')).toBeVisible();
  await expectNoSeriousViolations(page);
  const exam = await candidate.api.get('/my/exams/{id}', { path: { id: examId } });
  expect(exam.usedAttemptCount).toBe(0);
});
