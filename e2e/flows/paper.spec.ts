import { expect, restartApp, test } from '../support/fixtures';
import {
  dragOnPage,
  drawPage,
  getPageCanvas,
  handInSheet,
  pickFiles,
  publishPaperExam,
} from '../support/paper';

test('an author imports a PDF after a damaged one was refused', async ({ page, institute, openApp }) => {
  await page.setContent('<h1>Algebra</h1><p>Solve 2x + 6 = 14.</p>');
  const pdf = { name: 'paper.pdf', mimeType: 'application/pdf', buffer: await page.pdf() };
  const { api } = institute.admin;
  await openApp(institute.admin, { screen: 'PaperImport' });
  await page.getByLabel('Title').fill('Algebra paper');
  await page.getByLabel('Total marks').fill('10');

  await pickFiles(page, 'Files', [{ ...pdf, buffer: pdf.buffer.subarray(0, 600) }]);
  await expect(page.getByText('paper.pdf')).toBeVisible();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('This PDF is incomplete or damaged')).toBeVisible();
  expect((await api.get('/exams')).items).toEqual([]);

  await page.getByRole('button', { name: 'Remove page 1' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await pickFiles(page, 'Files', [pdf]);
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByLabel('Marks', { exact: true }).fill('10');
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('heading', { name: 'Algebra paper' })).toBeVisible();
  const [exam] = (await api.get('/exams')).items;
  expect(await api.get('/papers/{id}', { path: { id: exam?.id ?? '' } })).toMatchObject({
    pageCount: 1,
    scheme: [{ label: '1', maxMarks: 10 }],
  });
});

test('a paper is read and a sheet handed in offline, across restarts', async ({
  page,
  context,
  institute,
  openApp,
}) => {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const largePhoto = await drawPage(page, ['x = 4'], { width: 3000, height: 1000 });
  const examId = await publishPaperExam(institute.admin, [candidate], [largePhoto]);
  const examRoute = { screen: 'PaperExam', params: { examId } } as const;
  await openApp(candidate, examRoute);
  await page.getByRole('button', { name: 'Download for offline use' }).click();
  await expect(page.getByText('Downloaded. You can read it')).toBeVisible();

  await context.setOffline(true);
  await restartApp(page);
  await page.getByRole('button', { name: /Algebra paper/ }).click();
  await page.getByRole('button', { name: 'Read the paper' }).click();
  await expect(getPageCanvas(page).locator('img')).toHaveJSProperty('naturalWidth', 2000);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Upload answer sheet' }).click();
  await pickFiles(page, 'Camera', [largePhoto]);
  await page.getByRole('button', { name: 'Rotate page 1' }).click();
  await page.getByRole('button', { name: 'Hand in 1 page' }).click();
  await expect(page.getByText('Not handed in yet')).toBeVisible();

  await restartApp(page, examRoute);
  await context.setOffline(false);

  await expect(page.getByText('Awaiting correction').filter({ visible: true })).toBeVisible();
  const { sheet } = await candidate.api.get('/my/papers/{id}', { path: { id: examId } });
  const { pages } = await candidate.api.get('/answer-sheets/{id}/result', { path: { id: sheet?.id ?? '' } });
  expect(pages).toMatchObject([{ width: 800, height: 2400 }]);
});

test("the first examiner's questions apply to the next sheet", async ({ page, institute, openApp }) => {
  const examiner = await institute.addMember('examiner', 'Marta Kowalski');
  const candidates = [
    await institute.addMember('candidate', 'Asha Rao'),
    await institute.addMember('candidate', 'Tomas Lind'),
  ];
  const photo = await drawPage(page, ['x = 4']);
  const examId = await publishPaperExam(institute.admin, candidates, [photo], {});
  for (const candidate of candidates) await handInSheet(candidate, examId, [photo]);

  await openApp(examiner);
  await page.getByRole('button', { name: 'Correct the next sheet' }).click();
  await page.getByRole('button', { name: 'Add questions' }).click();
  await page.getByLabel('Marks', { exact: true }).fill('5');
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByRole('button', { name: 'Save scheme' }).click();
  await page.getByRole('button', { name: 'Question 1: give 5 marks' }).click();
  await page.getByRole('button', { name: 'Question 2: give 2 marks' }).click();
  await page.getByRole('button', { name: 'Save and open next' }).click();

  await expect(page.getByRole('heading', { name: 'Tomas Lind' })).toBeVisible();
  await expect(page.getByRole('tab', { name: /not marked/ })).toHaveCount(2);
});

test('the question paper turns by swiping and zooms by double tap', async ({ page, institute, openApp }) => {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const photo = await drawPage(page, ['Solve 2x + 6 = 14.']);
  const examId = await publishPaperExam(institute.admin, [candidate], [photo, photo]);
  await openApp(candidate, { screen: 'PaperExam', params: { examId } });
  await page.getByRole('button', { name: 'Read the paper' }).click();
  const getImageWidth = async () => (await getPageCanvas(page).locator('img').boundingBox())?.width ?? 0;

  await getPageCanvas(page).hover();
  await dragOnPage(page, [
    [300, 300],
    [60, 300],
  ]);
  await expect(getPageCanvas(page)).toHaveAccessibleName('Page 2 of 2');
  const fittedWidth = await getImageWidth();
  await getPageCanvas(page).dblclick();

  await expect.poll(getImageWidth).toBeGreaterThan(2 * fittedWidth);
});
