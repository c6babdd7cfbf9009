import { pressButton } from '../support/examPlayer';
import { signInDemoAccount, expect, test } from '../support/fixtures';

async function findLessonId(search: string): Promise<string | undefined> {
  const { api } = await signInDemoAccount('author');
  const { items } = await api.get('/lessons', { query: { search } });
  return items[0]?.id;
}

test('library', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('candidate');
  await openApp(account, { screen: 'LessonLibrary' });
  await expect(page.getByText('In My Lessons')).toHaveCount(2);
  await gallery.capture('library');
  await page.getByRole('radio', { name: 'My Lessons' }).click();
  await gallery.capture('my-lessons');

  await openApp(await signInDemoAccount('admin'), { screen: 'LessonLibrary' });
  await expect(page.getByText('Inside an animal cell')).toBeVisible();
  await gallery.capture('library-staff');
});

test('library states', async ({ page, gallery, institute, openApp }) => {
  const emptyBody = { items: [], nextCursor: null };
  await gallery.captureStates('library', {
    account: await signInDemoAccount('author'),
    screen: 'LessonLibrary',
    path: '/lessons',
    emptyBody,
  });

  await openApp(await institute.addMember('candidate', 'Asha Rao'), {
    screen: 'LessonLibrary',
    params: { view: 'saved' },
  });
  await expect(page.getByText('Nothing in My Lessons yet')).toBeVisible();
  await gallery.capture('my-lessons-empty');
});

test('reader', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('candidate');
  await openApp(account, { screen: 'LessonReader', params: { lessonId: await findLessonId('tour') } });
  await expect(page.getByText('Available offline')).toBeVisible();
  await gallery.capture('reader');
  await pressButton(page, /^Enlarge/);
  await gallery.capture('image-viewer');

  await openApp(account, { screen: 'LessonReader', params: { lessonId: await findLessonId('methane') } });
  await expect(page.getByText('Why chemists count in moles')).toBeVisible();
  await gallery.capture('reader-formulas');
  await pressButton(page, 'Contents and text size');
  await gallery.capture('reader-contents');
  await pressButton(page, /Reacting masses/);
  await gallery.capture('reader-list');
});

test('reader states', async ({ gallery }) => {
  const params = { lessonId: await findLessonId('quadratic') };
  await gallery.captureStates('reader', {
    account: await signInDemoAccount('candidate'),
    screen: 'LessonReader',
    params,
    path: /^\/lessons\//,
  });
});

test('editor', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  await openApp(account, { screen: 'LessonEditor' });
  await pressButton(page, 'Save');
  await gallery.capture('editor-new');

  await openApp(account, { screen: 'LessonEditor', params: { lessonId: await findLessonId('quadratic') } });
  await expect(page.getByText('Factorise')).toBeVisible();
  await gallery.capture('editor');
  await pressButton(page, 'Preview');
  await expect(page.getByRole('button', { name: /^Enlarge/ })).toBeVisible();
  await gallery.capture('editor-preview');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit section 1');
  await page.getByRole('switch', { name: 'More formatting' }).click();
  await gallery.capture('editor-section');
  await pressButton(page, 'Add a formula');
  await pressButton(page, 'Fraction');
  await expect(page.getByRole('math', { name: 'a/b' })).toBeVisible();
  await gallery.capture('editor-formula');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add an image');
  await gallery.capture('editor-image');
});

test('editor conflict', async ({ page, gallery, openApp }) => {
  const account = await signInDemoAccount('author');
  const id = (await findLessonId('Punnett')) ?? '';
  const lesson = await account.api.get('/lessons/{id}', { path: { id } });
  await openApp(account, { screen: 'LessonEditor', params: { lessonId: id } });
  await page.getByLabel('Title', { exact: true }).fill('Punnett squares');
  const current = {
    ...lesson,
    updatedByName: 'Omar Haddad',
    sections: [...lesson.sections, { id: 'new', title: 'Test crosses', body: 'Cross with tt.' }],
  };
  await page.route(`**/lessons/${id}`, (route) =>
    route.fulfill({ status: 409, json: { code: 'version_conflict', current } }),
  );
  await pressButton(page, 'Save');
  await expect(page.getByText('Omar Haddad changed this too')).toBeVisible();
  await gallery.capture('editor-conflict');
});
