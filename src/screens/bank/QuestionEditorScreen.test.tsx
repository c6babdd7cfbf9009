import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import { buildQuestion } from '../../../dev/fakeApi/rows/bank';
import { renderScreen } from '../../../test/render';
import { ApiError } from '../../lib/apiError';
import type { Question } from '../../lib/questionsApi';
import { QuestionEditorScreen } from './QuestionEditorScreen';

const EDITED_STEM = 'Which organelle builds proteins?';

async function openEditor(question: Question = buildQuestion(), isCopy = false) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getQuestion', question);
  const result = await renderScreen(QuestionEditorScreen, {
    role: 'author',
    fakeApi,
    params: { questionId: question.id, isCopy },
  });
  fireEvent.changeText(await screen.findByLabelText('Question'), EDITED_STEM);
  return result;
}

async function saveAndGetRequest(fakeApi: FakeApi) {
  const previousCount = fakeApi.getRequests('saveQuestion').length;
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Question saved');
  return fakeApi.getRequests('saveQuestion')[previousCount];
}

it('saves an edit against the version that it loaded', async () => {
  const { fakeApi } = await openEditor(buildQuestion({ version: 3 }));

  expect(await saveAndGetRequest(fakeApi)).toMatchObject({
    path: { id: 'question-1' },
    body: { version: 3, stem: EDITED_STEM },
  });
});

it('saves a duplicate under a new ID', async () => {
  const { fakeApi } = await openEditor(buildQuestion(), true);

  expect(await saveAndGetRequest(fakeApi)).toMatchObject({
    path: { id: expect.not.stringContaining('question-1') },
    body: { version: 0 },
  });
});

it('asks for the key of a new question', async () => {
  await renderScreen(QuestionEditorScreen, { role: 'author' });
  fireEvent.changeText(screen.getByLabelText('Option 1'), 'Lysosome');
  fireEvent.changeText(screen.getByLabelText('Option 2'), 'Ribosome');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Mark the correct answer')).toBeOnTheScreen();
});

it('keeps the text when the server is unreachable', async () => {
  const { fakeApi } = await openEditor();
  fakeApi.setOffline(true);

  fireEvent.press(screen.getByText('Save'));

  await screen.findByText("Can't reach the server, try again");
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(EDITED_STEM);
});

it("merges both authors' edits after a version conflict", async () => {
  const { fakeApi } = await openEditor();
  const current = buildQuestion({ version: 2, explanation: 'They read mRNA.' });
  fakeApi.setResponse('saveQuestion', () => {
    throw new ApiError(409, { code: 'version_conflict', current });
  });
  fireEvent.press(screen.getByText('Save'));

  fireEvent.press(await screen.findByText('Keep these choices'));

  fakeApi.clearResponse('saveQuestion');
  expect(await saveAndGetRequest(fakeApi)).toMatchObject({
    body: { version: 2, stem: EDITED_STEM, explanation: 'They read mRNA.' },
  });
});

it("never pairs the author's stem with a key that the other author renumbered", async () => {
  const original = buildQuestion({
    type: 'fill',
    stem: 'Plants release [[1]]',
    options: [],
    correct: [['oxygen']],
  });
  const { fakeApi } = await openEditor(original);
  fireEvent.changeText(screen.getByLabelText('Question'), 'Green plants release [[1]]');
  const current = {
    ...original,
    version: 2,
    stem: 'In [[1]], plants release [[2]]',
    correct: [['light'], ['oxygen']],
  };
  fakeApi.setError('saveQuestion', { status: 409, code: 'version_conflict', current });
  fireEvent.press(screen.getByText('Save'));

  fireEvent.press(await screen.findByText('Keep these choices'));

  fakeApi.clearResponse('saveQuestion');
  expect(await saveAndGetRequest(fakeApi)).toMatchObject({
    body: { stem: 'Green plants release [[1]]', correct: [['oxygen']] },
  });
});

it('refuses two options with the same text', async () => {
  await openEditor(buildQuestion({ options: ['Ribosome', 'Ribosome'], correct: 1 }));

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/^Two options are the same/)).toBeOnTheScreen();
});

it('says why a save was refused, since the field can be out of view', async () => {
  await openEditor(buildQuestion({ topicId: '' }));

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Not saved. Choose a topic')).toBeOnTheScreen();
});

it("starts a new question in the bank's filtered topic", async () => {
  await renderScreen(QuestionEditorScreen, { role: 'author', params: { topicId: 'topic-1' } });

  expect(await screen.findByLabelText('Topic: Cell biology')).toBeOnTheScreen();
});

it('says when the question is in an open exam', async () => {
  await openEditor(buildQuestion({ isInOpenExam: true }));

  expect(await screen.findByText(/in an exam that is open now/)).toBeOnTheScreen();
});

it('explains why a question in a published exam cannot be deleted', async () => {
  const { fakeApi } = await openEditor();
  fakeApi.setError('deleteQuestion', { status: 409, code: 'question_in_use' });

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('Delete this question?');
  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText(/can be edited but not deleted/)).toBeOnTheScreen();
});

it('leaves with unsaved text only after a confirmation', async () => {
  const { navigation } = await openEditor();
  await screen.findByText('Cell biology');

  act(() => navigation.goBack());
  fireEvent.press(await screen.findByText('Discard'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
});
