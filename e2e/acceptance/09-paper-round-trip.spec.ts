import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { dragOnPage, drawPage, getPageCanvas, pickFiles, publishPaperExam } from '../support/paper';
import { printSharedPdf } from '../support/pdf';

test('a candidate uploads 3 pages, an examiner corrects them, and the result shows the sheet and total', async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const examiner = await institute.addMember('examiner', 'Marta Kowalski');
  const photo = await drawPage(page, ['1.  2x + 6 = 14', '     x = 4']);
  const examId = await publishPaperExam(institute.admin, [candidate], [photo]);

  await test.step('the candidate hands in 3 pages', async () => {
    await openApp(candidate, { screen: 'PaperExam', params: { examId } });
    await page.getByRole('button', { name: 'Upload answer sheet' }).click();
    await pickFiles(page, 'Photos', [photo, photo, photo]);
    await page.getByRole('button', { name: 'Hand in 3 pages' }).click();
    await expect(page.getByText('Awaiting correction').filter({ visible: true })).toBeVisible();
    await expectNoSeriousViolations(page);
  });

  await test.step('the examiner annotates and marks them', async () => {
    const phone = await openSecondPhone(examiner);
    await phone.getByRole('button', { name: /Asha Rao/ }).click();
    await getPageCanvas(phone).click({ position: { x: 220, y: 110 } });
    await phone.getByRole('switch', { name: 'Pen' }).click();
    await dragOnPage(phone, [
      [60, 130],
      [160, 135],
    ]);
    await phone.getByRole('switch', { name: 'Note' }).click();
    await getPageCanvas(phone).click({ position: { x: 80, y: 180 } });
    await phone.getByLabel('Your note').fill('Show your working');
    await phone.getByRole('button', { name: 'Done' }).click();

    await phone.getByRole('button', { name: 'Question 1: give 4 marks' }).click();
    await phone.getByRole('button', { name: 'Question 2: give 3 marks' }).click();
    await phone.getByRole('button', { name: 'Increase Question 2' }).click();
    await expectNoSeriousViolations(phone);
    await phone.getByRole('button', { name: 'Save and open next' }).click();
    await expect(phone.getByText('1 of 1 corrected')).toBeVisible();
  });

  await test.step('the candidate sees the corrected sheet and the total', async () => {
    await openApp(candidate, { screen: 'ResultList' });
    await page.getByRole('button', { name: /Algebra paper/ }).click();
    await expect(page.getByText('7.5 / 10')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Page 1 of 3, 1 tick, 1 pen stroke, Show your working' }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: /^Page \d of 3/ }).locator('img')).toHaveCount(3);
    await expectNoSeriousViolations(page);
  });

  await test.step('the result exports to a PDF with a page for each page of the sheet', async () => {
    await page.getByRole('button', { name: 'Export PDF' }).click();
    expect(await printSharedPdf(page)).toEqual([
      expect.stringContaining('7.5 / 10'),
      expect.stringContaining('Show your working'),
      expect.stringContaining('Page 2 of 3'),
      expect.stringContaining('Page 3 of 3'),
    ]);
  });
});
