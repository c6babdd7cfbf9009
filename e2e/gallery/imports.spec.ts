import type { Page } from '@playwright/test';

import { signInDemoAccount, expect, test } from '../support/fixtures';

const CSV = [
  'Question,Option 1,Option 2,Option 3,Answer,Explanation,Figure,Reviewer',
  'What is the value of $2^5$?,16,32,64,1,Five twos multiplied together.,,MT',
  'Which component does the symbol show?,Resistor,Diode,Capacitor,2,,symbol-4.png,MT',
  'Which gas do plants take in?,Oxygen,Carbon dioxide,Nitrogen,1,,,AR',
  'Which planet has the most moons?,Mars,Saturn,Venus,,,,AR',
].join('\n');

async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file', exact: true }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

test('question import', async ({ page, institute, openApp, gallery }) => {
  await openApp(institute.admin, { screen: 'QuestionImport' });
  await expect(page.getByText('Get the spreadsheet template')).toBeVisible();
  await gallery.capture('source');
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await gallery.capture('paste');

  await page.getByRole('radio', { name: 'From a file' }).click();
  await chooseFile(page, 'legacy.csv', Buffer.from('Question\nCafé?', 'latin1'));
  await expect(page.getByText(/Save it as UTF-8/)).toBeVisible();
  await gallery.capture('source-error');

  await chooseFile(page, 'Year 9 science revision.csv', Buffer.from(CSV));
  await page.getByRole('radio', { name: /0 is the first option/ }).click();
  await gallery.capture('mapping-key');
  await page.getByText('Header row').scrollIntoViewIfNeeded();
  await gallery.capture('mapping-columns');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Row 2', { exact: false })).toBeVisible();
  await gallery.capture('review');
  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await expect(page.getByText(/symbol-4.png/)).toBeVisible();
  await gallery.capture('review-warnings');
  await page.getByRole('button', { name: /^Skipped/ }).click();
  await expect(page.getByText('No correct answer is given')).toBeVisible();
  await gallery.capture('review-skipped');

  await page.getByRole('button', { name: 'Import 3 questions' }).click();
  await expect(page.getByText('3 questions added')).toBeVisible();
  await gallery.capture('done');
});

test('question export', async ({ page, openApp, gallery }) => {
  const account = await signInDemoAccount('author');
  await openApp(account, { screen: 'QuestionExport', params: { search: 'cell' } });
  await expect(page.getByText('File format')).toBeVisible();
  await gallery.capture('export');

  await gallery.captureStates('export', {
    account,
    screen: 'QuestionExport',
    path: '/question-export/summary',
    emptyBody: { questionCount: 0, maxQuestionCount: 20_000 },
  });
});
