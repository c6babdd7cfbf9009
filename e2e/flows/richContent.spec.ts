import { expectNoSeriousViolations } from '../support/accessibility';
import { uploadImage } from '../support/contentImages';
import {
  FILL_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
  submitExam,
} from '../support/examPlayer';
import { expect, readSharedPdfHtml, restartApp, test } from '../support/fixtures';
import { printSharedPdf } from '../support/pdf';

test('an exam with images and formulas is sat offline, reviewed and exported', async ({
  page,
  context,
  institute,
  openApp,
}) => {
  const optionImage = await uploadImage(institute.admin, 'icon.png', 'A square');
  const explanationImage = await uploadImage(institute.admin, 'splash-icon.png', 'Worked example');
  const { candidate } = await publishExamForCandidate(institute, [
    { ...FILL_QUESTION, stem: 'If $x^2 = 9$ and x < 0, then x is [[1]].', correct: [['-3']] },
    {
      ...SINGLE_QUESTION,
      stem: 'Which shape has the area $$s^2$$',
      options: ['A circle', optionImage],
      explanation: `Multiply the sides. ${explanationImage}`,
    },
  ]);
  await openApp(candidate);
  const imageResponse = page.waitForResponse(/\/files\/.*\/content\//);
  await startExam(page);
  await (await imageResponse).finished();

  await context.setOffline(true);
  await page.getByLabel('Blank 1').fill('-3');
  await expect(page.getByText('Offline · saved on this phone')).toBeVisible();
  await restartApp(page);
  await pressButton(page, 'Resume exam');
  await pressButton(page, 'Next');
  await expect(page.getByRole('math', { name: 's²' }).locator('svg')).toBeVisible();
  await expect(page.getByAltText('A square')).toHaveJSProperty('naturalWidth', 1024);
  await page.getByAltText('A square').click();
  await expectNoSeriousViolations(page);
  await submitExam(page);
  await context.setOffline(false);
  await expect(page.getByText('2 / 2').first()).toBeVisible();

  await pressButton(page, 'Export PDF');
  const [pageText] = await printSharedPdf(page);
  const html = await readSharedPdfHtml(page);
  expect(pageText).toContain('and x < 0, then x is');
  expect(html).toMatch(/<img src="data:image\/png;base64,[^"]+" alt="A square">/);
  expect(html).toMatch(/<img src="data:image\/png;base64,[^"]+" alt="Worked example">/);
  expect(html.match(/<svg style="width:[\d.]+em/g)).toHaveLength(2);

  await pressButton(page, 'Review');
  await expect(page.getByAltText('Worked example')).not.toHaveJSProperty('naturalWidth', 0);
});
