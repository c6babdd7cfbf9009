import { createDraftExam, createQuestion, createTopic } from '../support/authoring';
import { signInDemoAccount, expect, test, type Account } from '../support/fixtures';

async function findExamParams({ api }: Account, search: string): Promise<{ examId: string | undefined }> {
  const { items } = await api.get('/exams', { query: { search } });
  return { examId: items[0]?.id };
}

test('exam list', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  await gallery.captureStates('list', {
    account,
    screen: 'ExamList',
    path: '/exams',
    emptyBody: { items: [], nextCursor: null },
  });

  await openApp(account, { screen: 'ExamList' });
  await expect(page.getByText('Biology practice')).toBeVisible();
  await gallery.capture('list');
});

test('exam detail', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('admin');
  const openExamParams = await findExamParams(account, 'Biology midterm');
  await gallery.captureStates('detail', {
    account,
    screen: 'ExamDetail',
    params: openExamParams,
    path: `/exams/${openExamParams.examId}`,
  });

  for (const [phase, title] of Object.entries({
    draft: 'Genetics unit test',
    closed: 'Biology basics',
    open: 'Biology midterm',
  })) {
    await openApp(account, { screen: 'ExamDetail', params: await findExamParams(account, title) });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await gallery.capture(`detail-${phase}`);
  }
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Close early' }).click();
  await gallery.capture('detail-close-early');
});

test('exam builder', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');

  async function captureSheet(name: string, buttonName: string | RegExp) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('progressbar')).toBeHidden();
    await gallery.capture(name);
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }

  await openApp(account, { screen: 'ExamBuilder' });
  await page.getByLabel('Title').waitFor();
  await gallery.capture('builder-new');
  await captureSheet('builder-candidates', /^Candidates:/);
  await captureSheet('builder-question-picker', 'Pick questions');
  await captureSheet('builder-random', 'Random');
  await captureSheet('builder-date', /^Opens:/);
  await page.getByRole('button', { name: /^Opens:/ }).click();
  await page.getByRole('button', { name: /^Change the time/ }).click();
  await gallery.capture('builder-time');

  await openApp(account, {
    screen: 'ExamBuilder',
    params: await findExamParams(account, 'Genetics unit test'),
  });
  await captureSheet('builder-checklist', 'Publish');

  await openApp(account, {
    screen: 'ExamBuilder',
    params: { ...(await findExamParams(account, 'Biology basics')), isCopy: true },
  });
  await expect(page.getByText(/can already see/)).toBeVisible();
  await gallery.capture('builder-questions');
  await page.getByRole('radio', { name: 'Always' }).scrollIntoViewIfNeeded();
  await gallery.capture('builder-mode-rules');
  await page.getByRole('button', { name: 'Increase Attempts' }).scrollIntoViewIfNeeded();
  await gallery.capture('builder-schedule');
  await page.getByLabel('Negative marking (%)').scrollIntoViewIfNeeded();
  await gallery.capture('builder-scoring');
});

test('exam builder with a second author', async ({ page, gallery, institute, openApp }) => {
  const { admin } = institute;
  const author = await institute.addMember('author', 'Ben Carter');
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const topicId = await createTopic(admin, 'Cell biology');
  const kept = await createQuestion(admin, { topicId });
  const deleted = await createQuestion(admin, { topicId, stem: 'Which organelle digests waste?' });
  const exam = await createDraftExam(admin, {
    questionIds: [kept.id, deleted.id],
    answerRelease: 'afterClose',
  });
  await openApp(admin, { screen: 'ExamBuilder', params: { examId: exam.id } });
  await page.getByLabel('Title').fill('Cells quiz');

  await author.api.put('/exams/{id}', {
    path: { id: exam.id },
    body: { ...exam, candidateIds: [candidate.member.id] },
  });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Ben Carter changed this too')).toBeVisible();
  await gallery.capture('builder-conflict');
  await page.getByRole('button', { name: 'Keep these choices' }).click();

  await author.api.delete('/questions/{id}', { path: { id: deleted.id } });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText(/Someone deleted this question/)).toBeVisible();
  await gallery.capture('builder-deleted-question');

  const finalExam = await createDraftExam(author, {
    title: 'Biology final',
    questionIds: [kept.id],
    candidateIds: [candidate.member.id],
  });
  await author.api.post('/exams/{id}/publish', { path: { id: finalExam.id } });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText(/gives away answers/)).toBeVisible();
  await gallery.capture('builder-ready');
  await page.getByRole('button', { name: 'Publish now' }).click();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('radio', { name: /Practice/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Show the answers sooner?')).toBeVisible();
  await gallery.capture('builder-earlier-release');
});
