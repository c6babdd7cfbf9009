import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import { buildExam } from '../../../dev/fakeApi/rows/exams';
import { renderScreen } from '../../../test/render';
import type { Exam } from '../../lib/examsApi';
import { PaperImportScreen } from './PaperImportScreen';

function buildPaperExam(overrides: Partial<Exam> = {}): Exam {
  return buildExam({ id: 'paper-exam', kind: 'paper', title: 'Algebra', totalMarks: 10, ...overrides });
}

async function openDraft(overrides: Partial<Exam> = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getExam', buildPaperExam(overrides));
  const params = { examId: 'paper-exam' };
  const rendered = await renderScreen(PaperImportScreen, { role: 'author', fakeApi, params });
  await screen.findByLabelText('Title');
  return rendered;
}

describe('publishing', () => {
  it('saves the edits, publishes and opens the exam', async () => {
    const { fakeApi, navigation } = await openDraft();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Algebra resit');

    fireEvent.press(screen.getByText('Publish'));
    fireEvent.press(await screen.findByText('Publish now'));

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ExamDetail'));
    expect(fakeApi.getRequests('saveExam')).toMatchObject([{ body: { title: 'Algebra resit' } }]);
    expect(fakeApi.getRequests('publishExam')).toMatchObject([{ path: { id: 'paper-exam' } }]);
  });

  it('is not offered while the paper is missing', async () => {
    await openDraft({ publishBlockers: ['no_paper'] });

    fireEvent.press(screen.getByText('Publish'));

    await screen.findByText('Before you can publish');
    expect(screen.queryByText('Publish now')).toBeNull();
  });
});

describe('a version conflict', () => {
  /** Saves into a conflict with `theirExam`, keeps the default choices, and resolves to the next save's body. */
  async function resolveConflict(fakeApi: FakeApi, theirExam: Exam) {
    fakeApi.setError('saveExam', { status: 409, code: 'version_conflict' });
    fakeApi.setResponse('getExam', theirExam);
    fireEvent.press(screen.getByText('Save draft'));
    fireEvent.press(await screen.findByText('Keep these choices'));

    fakeApi.clearResponse('saveExam');
    fireEvent.press(screen.getByText('Save draft'));
    await screen.findByText('Draft saved');
    return fakeApi.getRequests('saveExam').at(-1)?.body;
  }

  it("merges both authors' edits", async () => {
    const { fakeApi } = await openDraft();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Algebra resit');

    const body = await resolveConflict(fakeApi, buildPaperExam({ version: 2, totalMarks: 20 }));

    expect(body).toMatchObject({ version: 2, title: 'Algebra resit', totalMarks: 20 });
  });

  it("can be resolved when a new exam's first response was lost", async () => {
    const { fakeApi } = await renderScreen(PaperImportScreen, { role: 'author' });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Algebra resit');
    fireEvent.changeText(screen.getByLabelText('Total marks'), '10');

    const body = await resolveConflict(fakeApi, buildPaperExam({ version: 1 }));

    expect(body).toMatchObject({ version: 1, title: 'Algebra resit' });
  });
});

it('saves without a group that was deleted while the form was open', async () => {
  const { fakeApi } = await openDraft({ groupIds: ['deleted', 'kept'] });
  fakeApi.setError('saveExam', {
    status: 400,
    code: 'invalid_input',
    fields: { 'groupIds.0': 'unknown_group' },
  });
  fireEvent.press(screen.getByText('Save draft'));
  await screen.findByText(/no longer exists/);
  fakeApi.clearResponse('saveExam');

  fireEvent.press(screen.getByText('Save draft'));

  await screen.findByText('Draft saved');
  expect(fakeApi.getRequests('saveExam').at(-1)?.body).toMatchObject({ groupIds: ['kept'] });
});
