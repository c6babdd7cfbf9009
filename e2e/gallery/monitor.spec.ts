import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { MULTI_QUESTION, pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { signInDemoAccount, expect, test, type Account } from '../support/fixtures';
import { grantProctoringPermissions, startProctoredExam } from '../support/proctoring';

async function findSeededMidterm({ api }: Account): Promise<string> {
  const { items } = await api.get('/live-exams');
  const midterm = items.find((exam) => exam.proctored);
  if (!midterm) throw new Error('the seed has no live proctored exam');
  return midterm.id;
}

function closeSheet(page: Page): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('live monitor', async ({ page, openApp, gallery }) => {
  const account = await signInDemoAccount('admin');
  const examId = await findSeededMidterm(account);
  const route = { screen: 'LiveMonitor', params: { examId } } as const;
  await openApp(account, route);
  await expect(page.getByAltText('Latest snapshot of Tomas Lind')).toBeVisible();
  await gallery.capture('monitor');

  await pressButton(page, 'Add time');
  await gallery.capture('add-time');
  await closeSheet(page);
  await pressButton(page, 'Announce');
  await gallery.capture('announce');
  await closeSheet(page);

  await page.getByPlaceholder('Search name or roll number').fill('nobody');
  await expect(page.getByText('No candidate matches your search')).toBeVisible();
  await gallery.capture('monitor-no-match');

  await gallery.captureStates('monitor', { account, ...route, path: `/exams/${examId}/monitor` });
});

test('timeline', async ({ page, openApp, gallery }) => {
  const account = await signInDemoAccount('admin');
  const examId = await findSeededMidterm(account);
  const { items } = await account.api.get('/exams/{id}/monitor/candidates', {
    path: { id: examId },
    query: { search: 'Mei Tanaka' },
  });
  const route = { screen: 'CandidateTimeline', params: { examId, memberId: items[0]?.id } } as const;
  await openApp(account, route);
  await expect(page.getByText('Left the app for 48 s')).toBeVisible();
  await gallery.capture('timeline');

  await page
    .getByRole('button', { name: /^Enlarge the snapshot/ })
    .first()
    .click();
  await gallery.capture('snapshot');
  await closeSheet(page);
  await pressButton(page, 'More actions');
  await gallery.capture('controls');
  await page.getByRole('menuitem', { name: 'Accommodations' }).click();
  await gallery.capture('accommodations');

  await gallery.captureStates('timeline', { account, ...route, path: /\/monitor\/candidates\/[\w-]+$/ });
});

test('late answers in an unproctored exam', async ({ page, institute, openApp, gallery }) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION]);
  const attempt = await candidate.api.post('/attempts', { body: { id: randomUUID(), examId, mode: 'exam' } });
  const path = { id: attempt.id };
  const localSubmittedAt = new Date().toISOString();
  await candidate.api.post('/attempts/{id}/submit', {
    path,
    body: { deviceEpoch: 1, reason: 'manual', localSubmittedAt, answers: [] },
  });
  const answers = attempt.questions.map(({ id }) => ({ questionId: id, sequenceNumber: 1, answer: 1 }));
  await candidate.api.post('/attempts/{id}/changes', { path, body: { answers } });

  await openApp(institute.admin, { screen: 'LiveMonitor', params: { examId } });
  await expect(page.getByRole('button', { name: /Asha Rao Submitted/ })).toBeVisible();
  await gallery.capture('monitor-late-answers');
  await pressButton(page, /Asha Rao Submitted/);
  await expect(page.getByText('Started the exam')).toBeVisible();
  await gallery.capture('timeline-late-answers');
  await pressButton(page, 'Review');
  await expect(page.getByText('Mitochondrion')).toBeVisible();
  await gallery.capture('late-answers');
});

test('proctoring check and player', async ({ page, institute, openApp, gallery }) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION, MULTI_QUESTION], {
    proctored: true,
  });
  const message = 'In question 2, choose exactly two options.';
  await institute.admin.api.post('/exams/{id}/announcements', {
    path: { id: examId },
    body: { id: randomUUID(), message },
  });
  const route = { screen: 'ProctoringCheck', params: { examId, purpose: 'start' } } as const;
  await openApp(candidate, route);
  await expect(page.getByText('Biology midterm').last()).toBeVisible();
  await gallery.capture('check');

  await page.context().grantPermissions(['camera']);
  await openApp(candidate, route);
  await expect(page.getByText('Location access is off')).toBeVisible();
  await gallery.capture('check-denied');

  await grantProctoringPermissions(page);
  await openApp(candidate, route);
  await expect(page.getByText('Your phone is ready')).toBeVisible();
  await gallery.capture('check-ready');

  await startProctoredExam(page);
  await expect(page.getByText(message)).toBeVisible();
  await gallery.capture('player-announcement');
  await pressButton(page, 'Read');
  await pressButton(page, 'Back to the exam');
  await gallery.capture('player');
});
