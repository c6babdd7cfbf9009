import {
  chooseOption,
  DRAG_DROP_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

const QUESTIONS = [
  {
    ...SINGLE_QUESTION,
    flashCard: 'Mitochondria make most of a cell’s ATP.',
    explanation: 'Ribosomes assemble proteins instead.',
  },
  { ...DRAG_DROP_QUESTION, flashCard: 'Carbon dioxide + water → glucose + oxygen.' },
];

test('learn mode', async ({ page, institute, openApp, gallery }) => {
  const { candidate, examId } = await publishExamForCandidate(institute, QUESTIONS, {
    learnModeAvailability: 'always',
  });
  const destination = { screen: 'LearnSession', params: { examId } };
  await openApp(candidate, destination);

  await chooseOption(page, 'Ribosome');
  await gallery.capture('question');
  await pressButton(page, 'Check');
  await expect(page.getByText('Flash card')).toBeVisible();
  await gallery.capture('checked');
  await pressButton(page, 'Still learning');
  await pressButton(page, 'Show card');
  await expect(page.getByText('Flash card')).toBeVisible();
  await gallery.capture('revealed');
  await pressButton(page, 'Got it');
  await gallery.capture('summary');
  for (const name of ['Repeat 1 card', 'Show card', 'Got it']) await pressButton(page, name);
  await gallery.capture('all-known');

  await gallery.captureStates('session', { ...destination, account: candidate, path: '/attempts' });
});
