import { signInDemoAccount, expect, test } from '../support/fixtures';

const EMPTY_PAGE = { items: [], nextCursor: null };

test('admin home', async ({ page, institute, openApp, gallery }) => {
  const account = await signInDemoAccount('admin');
  await openApp(account);
  await expect(page.getByText('@northfield.example').first()).toBeAttached();
  await gallery.capture('home');
  await page.getByRole('button', { name: /Import a roster/ }).scrollIntoViewIfNeeded();
  await gallery.capture('home-end');

  await openApp(account, { screen: 'InstituteSettings' });
  await gallery.capture('settings');

  await openApp(institute.admin);
  await expect(page.getByText(institute.admin.email)).toBeAttached();
  await gallery.capture('home-new-institute');
  await gallery.captureStates('home', { account, path: /^\/(members|member-counts|live-exams)$/ });
});

test('members', async ({ page, openApp, gallery }) => {
  const account = await signInDemoAccount('admin');
  await openApp(account, { screen: 'Members' });
  await expect(page.getByText('@northfield.example').last()).toBeVisible();
  await gallery.capture('members');

  await page.getByRole('button', { name: 'Invite a member' }).click();
  await gallery.capture('member-invite');

  await gallery.captureStates('members', {
    account,
    screen: 'Members',
    path: '/members',
    emptyBody: EMPTY_PAGE,
  });
});

test('member', async ({ page, institute: { admin }, openApp, gallery }) => {
  const { id } = await admin.api.post('/members', {
    body: {
      email: 'maria.fernandez-de-la-cruz@students.riverside.example',
      role: 'candidate',
      displayName: 'María Fernández de la Cruz y Montenegro',
      rollNumber: '2027-0142',
    },
  });
  const route = { screen: 'MemberDetail', params: { memberId: id } } as const;
  await openApp(admin, route);
  await expect(page.getByText('Edit member')).toBeVisible();
  await gallery.capture('member');

  await page.getByRole('button', { name: /Edit member/ }).click();
  await gallery.capture('member-edit');

  await admin.api.delete('/members/{id}', { path: { id } });
  await openApp(admin, route);
  await expect(page.getByText('Undo removal')).toBeVisible();
  await gallery.capture('member-removed');

  await gallery.captureStates('member', { account: admin, ...route, path: `/members/${id}` });
});

test('roster import', async ({ page, institute, openApp, gallery }) => {
  await openApp(institute.admin, { screen: 'RosterImport' });
  await gallery.capture('roster-source');

  await page.getByText('Paste text', { exact: true }).click();
  await page
    .getByLabel('Addresses, one on each line')
    .fill(
      [
        'Email,Name,Roll number,Group,Locker',
        'mei@riverside.example,田中 芽衣,1201,Year 12,4',
        'omar@riverside.example,Omar Haddad,1202,Year 12,9',
        'tomas.riverside.example,Tomas Lind,1203,Year 12,2',
        'omar@riverside.example,Omar Haddad,1202,Year 12,9',
      ].join('\n'),
    );
  await gallery.capture('roster-paste');

  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('Line 4')).toBeVisible();
  await gallery.capture('roster-errors');

  await page.getByRole('button', { name: 'New: 2' }).click();
  await expect(page.getByText('Omar Haddad')).toBeVisible();
  await gallery.capture('roster-new');

  await page.getByRole('button', { name: 'Invite 2 people' }).click();
  await expect(page.getByText('2 invites are on their way')).toBeVisible();
  await gallery.capture('roster-done');
});

test('groups', async ({ page, openApp, gallery }) => {
  const account = await signInDemoAccount('admin');
  await openApp(account, { screen: 'Groups' });
  const groupRow = page.getByRole('button', { name: /\d+ candidates/ }).first();
  await expect(groupRow).toBeVisible();
  await gallery.capture('groups');

  await groupRow.click();
  await expect(page.getByRole('button', { name: /from the group/ }).first()).toBeVisible();
  await gallery.capture('group');

  await page.getByRole('button', { name: 'Add candidates' }).click();
  await page.getByRole('checkbox').first().click();
  await gallery.capture('group-add-candidates');

  await gallery.captureStates('groups', {
    account,
    screen: 'Groups',
    path: '/groups',
    emptyBody: EMPTY_PAGE,
  });
});
