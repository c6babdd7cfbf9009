import { completeAttempt } from '../support/completedAttempts';
import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { signInDemoAccount, expect, test } from '../support/fixtures';
import { printSharedPdf } from '../support/pdf';

test('results, result and review', async ({ page, openApp, gallery }) => {
  await openApp(await signInDemoAccount('candidate'), { screen: 'ResultList' });
  await expect(page.getByText('All results')).toBeVisible();
  await gallery.capture('list');

  await pressButton(page, /Biology basics/);
  await expect(page.getByText('Time per question')).toBeVisible();
  await gallery.capture('result');
  await pressButton(page, 'Export PDF');
  await printSharedPdf(page);

  await pressButton(page, 'Review');
  await expect(page.getByText('Question 1', { exact: true })).toBeVisible();
  await gallery.capture('review');
  await page.getByText(/^Incorrect \d+$/).click();
  await gallery.capture('review-incorrect');
});

test('result before release', async ({ page, institute, openApp, gallery }) => {
  const { candidate, examId } = await publishExamForCandidate(institute, [SINGLE_QUESTION], {
    answerRelease: 'afterClose',
    passPercent: 50,
  });
  const id = await completeAttempt(candidate, examId);
  const params = { attemptId: id };

  await openApp(candidate, { screen: 'AttemptResult', params });
  await expect(page.getByText('Score by topic')).toBeVisible();
  await gallery.capture('result-unreleased');
  await pressButton(page, 'Review');
  await expect(page.getByRole('button', { name: 'Back to my result' })).toBeVisible();
  await gallery.capture('review-unreleased');

  await gallery.captureStates('result', {
    account: candidate,
    screen: 'AttemptResult',
    params,
    path: /\/result$/,
  });
  await gallery.captureStates('review', {
    account: candidate,
    screen: 'AttemptReview',
    params,
    path: /\/review$/,
  });
});

test('result list states', async ({ institute, gallery }) => {
  const account = await institute.addMember('candidate', 'Asha Rao');
  await gallery.captureStates('list', {
    account,
    screen: 'ResultList',
    path: '/my/results',
    emptyBody: { items: [], nextCursor: null },
  });
});
