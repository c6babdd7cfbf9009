import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildExam } from '../../../dev/fakeApi/rows/exams';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import type { Role } from '../../lib/apiTypes';
import type { Exam } from '../../lib/examsApi';
import { ExamDetailScreen } from './ExamDetailScreen';

const OPEN_EXAM = { status: 'published', isOpen: true } as const;

async function openDetail(role: Role, overrides: Partial<Exam>) {
  const exam = buildExam(overrides);
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getExam', exam);
  const result = await renderScreen(ExamDetailScreen, { role, fakeApi, params: { examId: exam.id } });
  await screen.findByText(exam.title);
  return result;
}

it("opens an open exam's live monitor for an administrator", async () => {
  const { navigation } = await openDetail('admin', OPEN_EXAM);

  fireEvent.press(screen.getByText('Live monitor'));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LiveMonitor', params: { examId: 'exam-1' } });
});

it('offers an author no live monitor', async () => {
  await openDetail('author', OPEN_EXAM);

  expect(screen.queryByText('Live monitor')).toBeNull();
});

it("opens a paper exam's hand-ins", async () => {
  const { navigation } = await openDetail('author', { ...OPEN_EXAM, kind: 'paper' });

  fireEvent.press(screen.getByText('Hand-ins'));

  expect(navigation.getCurrentRoute()?.name).toBe('PaperHandIns');
});

it('closes an exam early after a confirmation', async () => {
  await openDetail('author', OPEN_EXAM);

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Close early'));
  fireEvent.press(await screen.findByText('Close now'));

  expect(await screen.findByText('Exam closed')).toBeOnTheScreen();
});

it('goes back after deleting a draft', async () => {
  const { navigation } = await openDetail('author', { status: 'draft' });

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('Delete “Biology midterm”?');
  fireEvent.press(screen.getByText('Delete'));

  await screen.findByText('Exam deleted');
  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

it('does not offer to close an exam that has not opened', async () => {
  await openDetail('author', { status: 'published', isOpen: false });

  await pressButton('More actions');

  await screen.findByText('Duplicate');
  expect(screen.queryByText('Close early')).toBeNull();
});

it("opens a paper exam's duplicate for editing", async () => {
  const { fakeApi, navigation } = await openDetail('author', { kind: 'paper' });
  await pressButton('More actions');

  fireEvent.press(await screen.findByText('Duplicate'));

  await screen.findByText('The copy is saved as a draft');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PaperImport',
    params: { examId: fakeApi.getRequests('copyPaper')[0]?.body.copyId },
  });
});

it('explains why an exam that a candidate has worked on cannot be deleted', async () => {
  const { fakeApi } = await openDetail('author', OPEN_EXAM);
  fakeApi.setError('deleteExam', { status: 409, code: 'exam_in_use' });
  await pressButton('More actions');

  fireEvent.press(await screen.findByText('Delete'));
  await pressButton('Delete');

  expect(await screen.findByText(/already worked on this exam/)).toBeOnTheScreen();
});

it("shows another author's change on returning to the screen", async () => {
  const { fakeApi, navigation } = await openDetail('author', OPEN_EXAM);
  await pressButton('Gradebook');
  fakeApi.setResponse('getExam', buildExam({ title: 'Biology resit' }));

  act(() => navigation.goBack());

  expect(await screen.findByText('Biology resit')).toBeOnTheScreen();
});

it('reports a failed pull to refresh', async () => {
  const { fakeApi } = await openDetail('author', OPEN_EXAM);
  fakeApi.setOffline(true);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
});

it('warns before publishing the answers of another exam', async () => {
  const { fakeApi } = await openDetail('author', { status: 'draft', publishBlockers: [] });
  fakeApi.setResponse('listExamOverlaps', {
    items: [{ examId: 'exam-2', title: 'Final', sharedQuestionCount: 3 }],
  });

  await pressButton('Publish');

  expect(await screen.findByText('This gives away answers to “Final”')).toBeOnTheScreen();
});
