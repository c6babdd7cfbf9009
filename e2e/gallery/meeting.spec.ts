import { pressButton } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('meeting', async ({ page, institute, openApp, gallery }) => {
  const { admin } = institute;
  await openApp(admin);
  await pressButton(page, /^Start meeting/);
  await page.getByLabel('Topic (optional)').fill('Exam briefing');
  await page.getByLabel('Video call link (optional)').fill('https://meet.riverside.example/briefing');
  await gallery.capture('start');
  await pressButton(page, 'Start now');
  await expect(page.getByText('1 person has joined').last()).toBeVisible();
  await gallery.capture('room-admin');

  const candidate = await institute.addMember('candidate', 'Asha Rao');
  await openApp(candidate);
  await expect(page.getByText('A meeting is live')).toBeVisible();
  await gallery.capture('banner');
  await pressButton(page, 'Join');
  await expect(page.getByText('2 people have joined')).toBeVisible();
  await gallery.capture('room-candidate');

  await gallery.captureStates('room', {
    account: candidate,
    screen: 'MeetingRoom',
    path: '/meetings/live',
    emptyBody: { meeting: null },
  });
});
