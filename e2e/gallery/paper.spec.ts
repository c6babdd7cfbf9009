import type { Page } from '@playwright/test';

import { signInDemoAccount, expect, test } from '../support/fixtures';
import {
  dragOnPage,
  drawPage,
  getPageCanvas,
  handInSheet,
  pickFiles,
  publishPaperExam,
} from '../support/paper';

const EMPTY_LIST = { items: [], nextCursor: null };

async function findExamId(title: string): Promise<string> {
  const { items } = await (await signInDemoAccount('admin')).api.get('/papers');
  return items.find((exam) => exam.title === title)?.examId ?? '';
}

async function findSheetId(examTitle: string, search: string): Promise<string> {
  const { api } = await signInDemoAccount('admin');
  const { items } = await api.get('/papers/{id}/hand-ins', {
    path: { id: await findExamId(examTitle) },
    query: { search },
  });
  return items[0]?.sheet?.id ?? '';
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('paper import', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  const params = { examId: await findExamId('Algebra paper 2') };
  await gallery.captureStates('import', {
    account,
    screen: 'PaperImport',
    params,
    path: `/papers/${params.examId}`,
  });

  await openApp(account, { screen: 'PaperImport' });
  await page.getByLabel('Title').fill('Algebra paper 3');
  await gallery.capture('import');
  await page.getByLabel('Total marks').fill('20');
  await pressButton(page, 'Add a question');
  await page.getByLabel('Marks', { exact: true }).fill('5');
  await pressButton(page, 'Add a question');
  await page.getByRole('button', { name: 'Add a question' }).scrollIntoViewIfNeeded();
  await gallery.capture('import-scheme');

  await openApp(account, { screen: 'PaperExam', params });
  await expect(page.getByText('Marking scheme')).toBeVisible();
  await gallery.capture('staff-preview');
});

test('question paper', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('candidate');
  const params = { examId: await findExamId('Algebra paper 2') };
  await gallery.captureStates('exam', {
    account,
    screen: 'PaperExam',
    params,
    path: `/my/papers/${params.examId}`,
  });

  await openApp(account, { screen: 'PaperExam', params });
  await expect(page.getByText('Question paper')).toBeVisible();
  await gallery.capture('exam');
  await pressButton(page, 'Read the paper');
  await gallery.capture('viewer');
});

test('answer sheet upload', async ({ page, context, gallery, institute, openApp }) => {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const photo = await drawPage(page, ['1.  2x + 6 = 14', '     2x = 8, so x = 4']);
  const examId = await publishPaperExam(institute.admin, [candidate], [photo]);
  await openApp(candidate, { screen: 'PaperExam', params: { examId } });
  await pressButton(page, 'Upload answer sheet');
  await gallery.capture('upload-empty');

  await pickFiles(page, 'Files', [
    photo,
    photo,
    photo,
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
  await pressButton(page, 'Rotate page 2');
  await gallery.capture('upload-pages');

  await context.setOffline(true);
  await pressButton(page, 'Hand in 3 pages');
  await expect(page.getByText('Not handed in yet')).toBeVisible();
  await gallery.capture('upload-offline');
  await context.setOffline(false);
  await expect(page.getByText('Receipt', { exact: true })).toBeVisible();
  await gallery.capture('receipt');
});

test('correction queues', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('examiner');
  await gallery.captureStates('queue', {
    account,
    screen: 'CorrectionQueue',
    path: '/papers',
    emptyBody: EMPTY_LIST,
  });
  await gallery.captureStates('corrected', {
    account,
    screen: 'CorrectedSheets',
    path: '/answer-sheets',
    emptyBody: EMPTY_LIST,
  });

  await openApp(account, { screen: 'CorrectionQueue' });
  await expect(page.getByText('With Helen Carter')).toBeVisible();
  await gallery.capture('queue');
  await pressButton(page, /With Helen Carter/);
  await expect(getPageCanvas(page)).toBeVisible();
  await gallery.capture('correction-claimed');

  await openApp(await signInDemoAccount('admin'), { screen: 'CorrectedSheets' });
  await expect(page.getByText('Tomas Lind').first()).toBeVisible();
  await gallery.capture('corrected');
});

test('correction', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('examiner');
  const params = { sheetId: await findSheetId('Algebra paper 2', 'Sofía') };
  await gallery.captureStates('correction', { account, screen: 'SheetCorrection', params, path: /\/claim$/ });

  await openApp(account, { screen: 'SheetCorrection', params });
  for (const y of [85, 148, 243]) await getPageCanvas(page).click({ position: { x: 300, y } });
  await page.getByRole('switch', { name: 'Pen' }).click();
  await dragOnPage(page, [
    [70, 258],
    [130, 262],
    [200, 258],
  ]);
  await page.getByRole('switch', { name: 'Note' }).click();
  await getPageCanvas(page).click({ position: { x: 200, y: 290 } });
  await page.getByLabel('Your note').fill('Also x = −3');
  await gallery.capture('correction-note');
  await pressButton(page, 'Done');
  for (const label of ['1', '2', '3']) await pressButton(page, `Question ${label}: give 4 marks`);
  await pressButton(page, 'Increase Question 4');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await gallery.capture('correction');
  await pressButton(page, 'Rotate the page');
  await gallery.capture('correction-rotated');
});

test('correction without a scheme', async ({ page, gallery, institute, openApp }) => {
  const candidate = await institute.addMember(
    'candidate',
    'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  );
  const photo = await drawPage(page, ['1.  2x + 6 = 14', '     2x = 8, so x = 4']);
  const sheetId = await handInSheet(
    candidate,
    await publishPaperExam(institute.admin, [candidate], [photo], {}),
    [photo],
  );

  await openApp(institute.admin, { screen: 'SheetCorrection', params: { sheetId } });
  await expect(getPageCanvas(page)).toBeVisible();
  await gallery.capture('correction-no-scheme');
  await pressButton(page, 'Add questions');
  await gallery.capture('scheme');
});

test('hand-ins', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('examiner');
  const params = { examId: await findExamId('Chemistry hall test') };
  await gallery.captureStates('hand-ins', {
    account,
    screen: 'PaperHandIns',
    params,
    path: /\/hand-ins$/,
    emptyBody: EMPTY_LIST,
  });

  await openApp(account, { screen: 'PaperHandIns', params });
  await expect(page.getByText('Amara Okafor')).toBeVisible();
  await gallery.capture('hand-ins');
  await pressButton(page, /^Missing: /);
  await pressButton(page, /Elena Petrova/);
  await gallery.capture('hand-in-actions');
  await pressButton(page, /Enter marks with no scan/);
  await pressButton(page, 'Question 1: give 4 marks');
  await gallery.capture('correction-no-scan');
});

test('paper result', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('candidate');
  const params = { sheetId: await findSheetId('Algebra paper 1', 'Asha') };
  await gallery.captureStates('result', { account, screen: 'PaperResult', params, path: /\/result$/ });

  await openApp(account, { screen: 'PaperResult', params });
  await expect(page.getByText('Marks per question')).toBeVisible();
  await gallery.capture('result');
  await page.getByRole('button', { name: /^Page 1 of 2/ }).scrollIntoViewIfNeeded();
  await gallery.capture('result-pages');

  await openApp(await signInDemoAccount('examiner'), { screen: 'PaperResult', params });
  await pressButton(page, 'Amend');
  await pressButton(page, 'Decrease Question 1');
  await pressButton(page, 'Save amendment');
  await gallery.capture('amendment');
});
