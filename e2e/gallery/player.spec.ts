import {
  chooseOption,
  DRAG_DROP_QUESTION,
  fetchOpenAttempt,
  FILL_QUESTION,
  fillBlankByTapping,
  getChip,
  MULTI_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
  submitExam,
} from '../support/examPlayer';
import { createSecondSession, signInDemoAccount, expect, test } from '../support/fixtures';

const QUESTIONS = [SINGLE_QUESTION, MULTI_QUESTION, FILL_QUESTION, DRAG_DROP_QUESTION];

test('candidate home', async ({ page, openApp, gallery, institute }) => {
  await openApp(await signInDemoAccount('candidate'));
  await expect(page.getByText('Coming up')).toBeVisible();
  await gallery.capture('home');

  const account = await institute.addMember('candidate', 'Asha Rao');
  const emptyBody = { items: [], nextCursor: null, serverTime: new Date().toISOString() };
  await gallery.captureStates('home', { account, path: '/my/exams', emptyBody });
});

test('exam introduction', async ({ page, openApp, gallery, institute }) => {
  const settings = { proctored: true, allowBookmark: true, passPercent: 60, negativeMarkPercent: 25 };
  const { examId, candidate } = await publishExamForCandidate(institute, QUESTIONS, settings);
  const route = { screen: 'ExamIntroduction', params: { examId } } as const;
  await openApp(candidate, route);
  await expect(page.getByText('How this exam works')).toBeVisible();
  await gallery.capture('introduction');
  await gallery.captureStates('introduction', { ...route, account: candidate, path: `/my/exams/${examId}` });
});

test('exam player', async ({ page, context, openApp, gallery, institute }) => {
  const { candidate } = await publishExamForCandidate(institute, QUESTIONS, {
    allowPause: true,
    allowBookmark: true,
  });
  await openApp(candidate);
  await startExam(page);

  await chooseOption(page, 'Mitochondrion');
  await gallery.capture('single-choice');
  await pressButton(page, 'Next');
  await page.getByLabel('Bookmark this question').click();
  await gallery.capture('multiple-choice');
  await pressButton(page, 'Next');
  await page.getByLabel('Blank 1').fill('thymine');
  await gallery.capture('fill-in-the-blank');

  for (const [name, label] of Object.entries({
    navigator: 'All questions',
    'display-settings': 'Display settings',
  })) {
    await pressButton(page, label);
    await gallery.capture(name);
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'Pause the timer');
  await expect(page.getByText('Exam paused')).toBeVisible();
  await gallery.capture('paused');
  await pressButton(page, 'Resume');

  await pressButton(page, 'All questions');
  await pressButton(page, 'Leave for now');
  await gallery.capture('leave-confirmation');
  await pressButton(page, 'Keep working');

  await context.setOffline(true);
  await pressButton(page, 'Next');
  await fillBlankByTapping(page, 'carbon dioxide', 1);
  await getChip(page, 'light').click();
  await gallery.capture('drag-and-drop-offline');
  await pressButton(page, 'Finish');
  await gallery.capture('submit-confirmation');
  await pressButton(page, 'Submit');
  await gallery.capture('waiting-for-connection');
});

test('interrupted attempt', async ({ page, openApp, gallery, institute }) => {
  const { examId, candidate } = await publishExamForCandidate(institute, QUESTIONS, { durationMin: 4 });
  await openApp(candidate);
  await startExam(page);
  const { id } = await fetchOpenAttempt(candidate, examId);
  const { api } = await createSecondSession(candidate);
  await api.post('/attempts', { body: { id, examId, mode: 'exam' } });
  await submitExam(page);
  await expect(page.getByText('This exam is open on another phone')).toBeVisible();
  await gallery.capture('superseded');

  await pressButton(page, 'Continue on this phone');
  await pressButton(page, 'Resume exam');
  await expect(page.getByText(/^Question 1 of/)).toBeVisible();
  await gallery.capture('time-warning');

  await page.context().setOffline(true);
  await chooseOption(page, 'Mitochondrion');
  const { deviceEpoch, serverTime } = await api.post('/attempts', { body: { id, examId, mode: 'exam' } });
  await api.post('/attempts/{id}/submit', {
    path: { id },
    body: { deviceEpoch, reason: 'manual', localSubmittedAt: serverTime, answers: [] },
  });
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: "Some answers aren't in your score" })).toBeVisible();
  await gallery.capture('late-answers');
});
