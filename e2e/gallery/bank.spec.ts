import { createQuestion, createTopic } from '../support/authoring';
import { signInDemoAccount, expect, test } from '../support/fixtures';

const EMPTY_PAGE = { items: [], nextCursor: null };

test('question bank', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  await gallery.captureStates('bank', { account, path: '/questions', emptyBody: EMPTY_PAGE });

  await openApp(await signInDemoAccount('admin'), { screen: 'QuestionBank' });
  await expect(page.getByText(/Last edited by/).first()).toBeVisible();
  await gallery.capture('bank-admin');

  await openApp(account);
  await expect(page.getByText(/Last edited by/).first()).toBeVisible();
  await gallery.capture('bank');
  await page.getByRole('button', { name: 'More actions' }).click();
  await gallery.capture('bank-menu');
  await page.getByRole('menuitem', { name: 'Select questions' }).click();
  await page.getByRole('checkbox').first().click();
  await gallery.capture('bank-selection');
  await page.getByRole('button', { name: 'Delete' }).click();
  await gallery.capture('bank-delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Move' }).click();
  await gallery.capture('bank-move');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add to exam' }).click();
  await expect(page.getByText('Genetics unit test')).toBeVisible();
  await gallery.capture('bank-add-to-exam');
});

test('topics', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  await gallery.captureStates('topics', {
    account,
    screen: 'Topics',
    path: '/topics',
    emptyBody: EMPTY_PAGE,
  });

  await openApp(account, { screen: 'Topics' });
  await expect(page.getByRole('button', { name: 'Rename Genetics' })).toBeVisible();
  await gallery.capture('topics');
  await page.getByRole('button', { name: 'Rename Genetics' }).click();
  await gallery.capture('topics-rename');
});

test('question editor', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');

  await openApp(account, { screen: 'QuestionEditor' });
  await page.getByRole('button', { name: 'Save' }).click();
  await gallery.capture('editor-invalid');

  for (const type of ['single', 'multi', 'fill', 'dragdrop'] as const) {
    const { items } = await account.api.get('/questions', { query: { type, limit: 1 } });
    const params = { questionId: items[0]?.id };
    if (type === 'single')
      await gallery.captureStates('editor', {
        account,
        screen: 'QuestionEditor',
        params,
        path: `/questions/${params.questionId}`,
      });

    await openApp(account, { screen: 'QuestionEditor', params });
    await page.getByRole('button', { name: /^Topic:/ }).waitFor();
    if (type === 'single') await gallery.capture('editor');
    await page.getByLabel('Marks', { exact: true }).scrollIntoViewIfNeeded();
    await gallery.capture(`editor-${type}`);
    await page.getByRole('button', { name: 'Preview', exact: true }).last().click();
    await page.getByRole('radio', { name: 'With answer' }).click();
    await gallery.capture(`preview-${type}`);
  }
});

test('version conflict', async ({ page, gallery, institute, openApp }) => {
  const author = await institute.addMember('author', 'Ben Carter');
  const question = await createQuestion(author, { topicId: await createTopic(author, 'Cell biology') });

  await openApp(institute.admin, { screen: 'QuestionEditor', params: { questionId: question.id } });
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('Which organelle builds proteins?');
  await author.api.put('/questions/{id}', {
    path: { id: question.id },
    body: { ...question, options: [...question.options, 'Vacuole'] },
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Ben Carter changed this too')).toBeVisible();
  await gallery.capture('editor-conflict');
});
