import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { LessonSection } from '../../src/lib/lessonsApi';
import { expectNoSeriousViolations } from '../support/accessibility';
import type { TestInstitute } from '../support/accounts';
import { pressButton } from '../support/examPlayer';
import { expect, restartApp, test } from '../support/fixtures';

const IMAGE_FILE = path.join(__dirname, '../../assets/icon.png');

async function createTopic({ admin }: TestInstitute): Promise<string> {
  const topic = await admin.api.put('/topics/{id}', {
    path: { id: randomUUID() },
    body: { name: 'Geometry' },
  });
  return topic.id;
}

async function createImportedLesson(institute: TestInstitute, contents: Omit<LessonSection, 'id'>[]) {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const lessonPath = { id: randomUUID() };
  const sections = contents.map((content) => ({ id: randomUUID(), ...content }));
  const body = { version: 0, title: 'Circles', topicId: await createTopic(institute), sections };
  await institute.admin.api.put('/lessons/{id}', { path: lessonPath, body });
  await candidate.api.put('/my/lessons/{id}', { path: lessonPath });
  return { candidate, lessonPath, body };
}

test('a lesson with an image and a formula is written, imported and read offline', async ({
  page,
  institute,
  openApp,
}) => {
  await createTopic(institute);
  await openApp(await institute.addMember('author', 'Mei Tanaka'), { screen: 'LessonLibrary' });
  await pressButton(page, 'New lesson');
  await page.getByLabel('Title', { exact: true }).fill('Circles');
  await pressButton(page, /^Topic/);
  await page.getByRole('dialog').getByText('Geometry').click();
  await page.getByLabel('Section text').pressSequentially('The area is ');
  await pressButton(page, 'Add a formula');
  await page.getByLabel('LaTeX').fill('\\pi r^2');
  await pressButton(page, 'Insert formula');
  await pressButton(page, 'Add an image');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose an image');
  await (await fileChooser).setFiles(IMAGE_FILE);
  await page.getByLabel('Description').fill('A tick');
  await pressButton(page, 'Insert image');
  await expect(page.getByAltText('A tick')).toBeVisible();
  await expectNoSeriousViolations(page);
  await pressButton(page, 'Save');
  await expect(page.getByText(/Last edited by Mei Tanaka/)).toBeVisible();

  await openApp(await institute.addMember('candidate', 'Asha Rao'), { screen: 'LessonLibrary' });
  await pressButton(page, 'Import Circles');
  await expect(page.getByText('In My Lessons', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await restartApp(page);
  await pressButton(page, /^Circles/);

  await expect(page.getByLabel('The area is π r²')).toBeVisible();
  await expect(page.locator('[role=math] svg path').first()).toBeVisible();
  await expect(page.getByAltText('A tick')).toHaveJSProperty('naturalWidth', 1024);
  await expectNoSeriousViolations(page);
});

test('a 200,000-character lesson renders only what is near the screen and reopens where it was left', async ({
  page,
  institute,
  openApp,
}) => {
  const sections = Array.from({ length: 100 }, (_item, index) => ({
    title: `Part ${index + 1}`,
    body: `${'A radius joins the centre to the edge. '.repeat(13).slice(0, 498)}\n\n`.repeat(4),
  }));
  const { candidate } = await createImportedLesson(institute, sections);
  await openApp(candidate);
  await pressButton(page, /^Circles/);
  await expect(page.getByRole('heading', { name: 'Part 1', exact: true })).toBeVisible();
  expect(await page.getByText(/^A radius joins/).count()).toBeLessThan(20);

  await pressButton(page, 'Contents and text size');
  await pressButton(page, /Part 60$/);
  await expect(page.getByRole('progressbar', { name: 'Reading progress' })).toHaveAttribute(
    'aria-valuenow',
    /^(59|60)/,
  );
  await pressButton(page, 'Back');
  await expect(page.getByText(/^(59|60)%$/)).toBeVisible();
  await restartApp(page);
  await pressButton(page, /Circles/);

  await expect(page.getByRole('heading', { name: 'Part 60' })).toBeInViewport();
});

test("an imported lesson follows its author's edit", async ({ page, institute, openApp }) => {
  const { candidate, lessonPath, body } = await createImportedLesson(institute, [
    { title: '', body: 'Pi is 3.' },
  ]);
  await openApp(candidate);
  await expect(page.getByRole('button', { name: /^Circles/ })).toBeVisible();
  const sections = [{ id: randomUUID(), title: '', body: 'Pi is about 3.14.' }];
  await institute.admin.api.put('/lessons/{id}', {
    path: lessonPath,
    body: { ...body, version: 1, sections },
  });

  await pressButton(page, /^Circles/);

  await expect(page.getByText('Pi is about 3.14.')).toBeVisible();
});
