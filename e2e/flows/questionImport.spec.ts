import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const AMBIGUOUS_CSV = [
  'Geography, year 7',
  'Question;Option 1;Option 2;Option 3;Answer',
  'What is the capital of Peru?;Quito;Lima;Cusco;1',
  'Which ocean is the largest?;Arctic;Indian;Pacific;2',
].join('\r\n');

test('an author settles an ambiguous key, imports the file and exports the bank', async ({
  page,
  institute,
  openApp,
}) => {
  await openApp(institute.admin, { screen: 'QuestionImport' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file', exact: true }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'geography.csv', mimeType: 'text/csv', buffer: Buffer.from(AMBIGUOUS_CSV) });

  await page.getByRole('radio', { name: /0 is the first option/ }).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Row 3')).toBeVisible();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Import 2 questions' }).click();
  await expect(page.getByText('2 questions added')).toBeVisible();

  const { items } = await institute.admin.api.get('/questions');
  expect(items.map(({ options, correct }) => options[Number(correct)])).toEqual(['Lima', 'Pacific']);

  await openApp(institute.admin, { screen: 'QuestionExport' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 2 questions' }).click();
  expect((await download).suggestedFilename()).toBe('questions.xml');
});
