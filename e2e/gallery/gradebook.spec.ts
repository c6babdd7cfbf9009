import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { signInDemoAccount, expect, test, type Account } from '../support/fixtures';

async function findExamId({ api }: Account, search: string): Promise<string | undefined> {
  return (await api.get('/exams', { query: { search } })).items[0]?.id;
}

test('gradebook', async ({ page, openApp, gallery }) => {
  const author = await signInDemoAccount('author');
  await openApp(author, {
    screen: 'Gradebook',
    params: { examId: await findExamId(author, 'Biology basics') },
  });
  await expect(page.getByText('Average by topic')).toBeVisible();
  await gallery.capture('overview');

  await pressButton(page, 'All groups');
  await pressButton(page, /Year 11 Science/);
  await pressButton(page, 'Term record');
  await gallery.capture('term-record');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Candidates' }).click();
  await expect(page.getByText(/^Rank 1 /).first()).toBeVisible();
  await gallery.capture('candidates');

  await pressButton(page, 'All results of Asha Rao');
  await expect(page.getByText('Progress over time')).toBeVisible();
  await gallery.capture('member-results');
  await pressButton(page, /Chemistry quiz 3/);
  await expect(page.getByText('Time per question')).toBeVisible();
  await gallery.capture('attempt');
  await pressButton(page, 'Review');
  await page.getByRole('button', { name: 'Change mark' }).first().click();
  await gallery.capture('mark-override');
});

test('question analysis and regrade', async ({ page, openApp, gallery }) => {
  const author = await signInDemoAccount('author');
  await openApp(author, {
    screen: 'QuestionAnalysis',
    params: { examId: await findExamId(author, 'Chemistry quiz') },
  });
  await expect(page.getByText('Key may be wrong').first()).toBeVisible();
  await gallery.capture('analysis');

  await pressButton(page, /two moles of water/);
  await gallery.capture('choice-question');
  await pressButton(page, 'Correct the key');
  await page.getByLabel('C. 36 g').click();
  await gallery.capture('key-editor');
  await pressButton(page, 'Continue');
  await expect(page.getByText(/scores will change/)).toBeVisible();
  await gallery.capture('regrade-preview');
  await pressButton(page, 'Regrade');
  await expect(page.getByText(/scores changed/)).toBeVisible();
  await gallery.capture('regraded');

  await pressButton(page, 'Back');
  await pressButton(page, /chemical symbol of sodium/);
  await gallery.capture('fill-question');
  await pressButton(page, 'Back');
  await pressButton(page, 'Regrade history');
  await expect(page.getByText(/^Key changed/)).toBeVisible();
  await gallery.capture('history');
});

test('gradebook states', async ({ page, institute, openApp, gallery }) => {
  const { examId } = await publishExamForCandidate(institute, [SINGLE_QUESTION]);
  const [account, params] = [institute.admin, { examId }];

  await openApp(account, { screen: 'Gradebook', params });
  await expect(page.getByText('No scores yet')).toBeVisible();
  await gallery.capture('overview-empty');
  await pressButton(page, 'Analysis');
  await expect(page.getByText('Nothing to analyse yet')).toBeVisible();
  await gallery.capture('analysis-empty');

  await gallery.captureStates('overview', { account, params, screen: 'Gradebook', path: /\/summary$/ });
  await gallery.captureStates('analysis', {
    account,
    params,
    screen: 'QuestionAnalysis',
    path: /\/analysis$/,
  });
  await gallery.captureStates('history', {
    account,
    params,
    screen: 'RegradeHistory',
    path: /\/corrections$/,
    emptyBody: { items: [], nextCursor: null },
  });
});
