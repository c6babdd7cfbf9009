import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import { buildQuestion } from '../../../dev/fakeApi/rows/bank';
import { buildExam } from '../../../dev/fakeApi/rows/exams';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import type { Exam } from '../../lib/examsApi';
import { ExamBuilderScreen } from './ExamBuilderScreen';

const OPEN_FORMAL_EXAM = {
  status: 'published',
  closesAt: '2099-03-04T09:00:00.000Z',
  answerRelease: 'afterClose',
  learnModeAvailability: 'afterRelease',
} as const;

async function openBuilder(overrides: Partial<Exam> = {}, fakeApi = createFakeApi()): Promise<FakeApi> {
  const exam = buildExam(overrides);
  fakeApi.setResponse('getExam', exam);
  fakeApi.setResponse('listExamQuestions', {
    items: exam.questionIds.map((id) => buildQuestion({ id, stem: `Stem of ${id}` })),
  });
  const { services } = await renderScreen(ExamBuilderScreen, {
    role: 'author',
    fakeApi,
    params: { examId: exam.id },
  });
  await screen.findByLabelText('Title');
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  return fakeApi;
}

async function saveDraftAndGetBody(fakeApi: FakeApi) {
  fireEvent.press(screen.getByText('Save draft'));
  await screen.findByText('Draft saved');
  return fakeApi.getRequests('saveExam').at(-1)?.body;
}

it('releases no key unless the author chooses mode rules', async () => {
  const { fakeApi } = await renderScreen(ExamBuilderScreen, { role: 'author' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cells quiz');

  expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({
    answerRelease: null,
    learnModeAvailability: null,
  });
});

it('sets both release fields from the chosen mode rules', async () => {
  const fakeApi = await openBuilder();

  fireEvent.press(screen.getByText('Practice'));

  expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({
    answerRelease: 'afterSubmit',
    learnModeAvailability: 'always',
  });
});

it('saves the questions in their new order', async () => {
  const fakeApi = await openBuilder({ questionIds: ['first', 'second'] });

  fireEvent.press(screen.getByLabelText('Move question 2 up'));

  expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({ questionIds: ['second', 'first'] });
});

it('excludes the picked questions from a random draw', async () => {
  const fakeApi = await openBuilder({ questionIds: ['picked'] });

  fireEvent.press(screen.getByText('Random'));
  fireEvent.press(await screen.findByText('Choose a topic'));
  fireEvent.press(await screen.findByText('Cell biology'));
  fireEvent.press(screen.getByText('Add questions'));

  await screen.findByText(/only 1 question left/);
  expect(fakeApi.getRequests('sampleQuestions')).toMatchObject([
    { body: { topicId: 'topic-1', excludedIds: ['picked'] } },
  ]);
});

it('selects all candidates, including those on pages that are not loaded', async () => {
  const fakeApi = await openBuilder({ candidateIds: [] });
  fakeApi.setResponse('listCandidateIds', { ids: ['first', 'second'] });

  fireEvent.press(screen.getByText('Choose people or groups'));
  fireEvent.press(await screen.findByText('Select all'));

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it('points out a question whose key the candidates can already see', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('listExposedQuestions', {
    items: [{ questionId: 'question-1', examId: 'exam-2', examTitle: 'Biology practice', candidateCount: 1 }],
  });

  await openBuilder({}, fakeApi);

  expect(await screen.findByText('Answer visible through Biology practice')).toBeOnTheScreen();
});

it('rejects a closing time before the opening time', async () => {
  await openBuilder({ opensAt: '2030-03-05T09:00:00.000Z', closesAt: '2030-03-04T09:00:00.000Z' });

  fireEvent.press(screen.getByText('Save draft'));

  expect(await screen.findByText('Choose a time after the exam opens')).toBeOnTheScreen();
});

it('lists what blocks publishing', async () => {
  const fakeApi = await openBuilder();
  fakeApi.setResponse('saveExam', buildExam({ publishBlockers: ['no_candidates'] }));

  fireEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText('Choose at least one candidate')).toBeOnTheScreen();
});

it('asks before allowing another attempt after the answers were released', async () => {
  await openBuilder({ status: 'closed', hasReleasedAnswers: true });

  fireEvent.press(screen.getByLabelText('Increase Attempts'));
  fireEvent.press(screen.getByText('Save changes'));

  expect(await screen.findByText('Extend anyway')).toBeOnTheScreen();
});

it('fixes the question list once a candidate has started', async () => {
  await openBuilder({ status: 'published', isLocked: true });

  expect(screen.queryByText('Pick questions')).toBeNull();
});

it("merges both authors' edits after a version conflict", async () => {
  const fakeApi = await openBuilder();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cells quiz');
  fakeApi.setError('saveExam', { status: 409, code: 'version_conflict' });
  fakeApi.setResponse('getExam', buildExam({ version: 2, durationMin: 90 }));
  fireEvent.press(screen.getByText('Save draft'));

  fireEvent.press(await screen.findByText('Keep these choices'));

  fakeApi.clearResponse('saveExam');
  expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({
    version: 2,
    title: 'Cells quiz',
    durationMin: 90,
  });
});

it("keeps both authors' candidates when each chose the same number", async () => {
  const fakeApi = await openBuilder({ candidateIds: ['kept', 'dropped'] });
  fakeApi.setResponse('listCandidateIds', { ids: ['mine'] });
  fireEvent.press(screen.getByText('2 candidates'));
  await pressButton('Select all');
  await screen.findByText('3 selected');
  await pressButton('Done');
  fakeApi.setError('saveExam', { status: 409, code: 'version_conflict' });
  fakeApi.setResponse('getExam', buildExam({ version: 2, candidateIds: ['kept', 'first', 'second'] }));
  await pressButton('Save draft');

  await pressButton('Keep these choices');

  fakeApi.clearResponse('saveExam');
  expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({
    candidateIds: ['kept', 'mine', 'first', 'second'],
  });
});

describe('a change by someone else while the builder is open', () => {
  async function failSaveOnce(
    fakeApi: FakeApi,
    error: Parameters<FakeApi['setError']>[1],
    button = 'Save draft',
  ) {
    fakeApi.setError('saveExam', error);
    await pressButton(button);
    await screen.findByText(/save again/i);
    fakeApi.clearResponse('saveExam');
  }

  const DELETED_QUESTION = {
    status: 400,
    code: 'invalid_input',
    fields: { 'questionIds.1': 'unknown_question' },
  };

  it('names a question that was deleted', async () => {
    await failSaveOnce(await openBuilder({ questionIds: ['first', 'second'] }), DELETED_QUESTION);

    expect(screen.getByText(/deleted this question.*“Stem of second”/s)).toBeOnTheScreen();
  });

  it('takes a deleted question out of the exam', async () => {
    const fakeApi = await openBuilder({ questionIds: ['first', 'second'] });

    await failSaveOnce(fakeApi, DELETED_QUESTION);

    expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({ questionIds: ['first'] });
  });

  it('takes a deleted group out of the exam', async () => {
    const fakeApi = await openBuilder({ groupIds: ['deleted', 'kept'] });

    await failSaveOnce(fakeApi, {
      status: 400,
      code: 'invalid_input',
      fields: { 'groupIds.0': 'unknown_group' },
    });

    expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({ groupIds: ['kept'] });
  });

  it('saves a deleted exam as a new draft', async () => {
    const fakeApi = await openBuilder({ version: 3 });

    await failSaveOnce(fakeApi, { status: 404, code: 'not_found' });

    expect(await saveDraftAndGetBody(fakeApi)).toMatchObject({ version: 0 });
  });

  it('restores the questions when a candidate has started', async () => {
    const fakeApi = await openBuilder({ ...OPEN_FORMAL_EXAM, questionIds: ['first', 'second'] });
    await pressButton('Remove question 2');

    await failSaveOnce(fakeApi, { status: 409, code: 'exam_locked' }, 'Save changes');

    expect(screen.getByText('2. Stem of second')).toBeOnTheScreen();
  });

  it('asks before an extension when the answers have been released', async () => {
    const fakeApi = await openBuilder(OPEN_FORMAL_EXAM);
    fakeApi.setResponse('getExam', buildExam({ ...OPEN_FORMAL_EXAM, hasReleasedAnswers: true }));

    await pressButton('Increase Attempts');
    fireEvent.press(screen.getByText('Save changes'));

    expect(await screen.findByText('Extend anyway')).toBeOnTheScreen();
  });
});

it('asks before turning a published formal exam into practice', async () => {
  await openBuilder(OPEN_FORMAL_EXAM);

  fireEvent.press(screen.getByText('Practice'));
  fireEvent.press(screen.getByText('Save changes'));

  expect(await screen.findByText('Show the answers sooner?')).toBeOnTheScreen();
});
