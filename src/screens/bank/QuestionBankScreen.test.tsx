import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildQuestion } from '../../../dev/fakeApi/rows/bank';
import { buildExam } from '../../../dev/fakeApi/rows/exams';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import { renderScreen } from '../../../test/render';
import { QuestionBankScreen } from './QuestionBankScreen';

const STEM = 'Where are proteins assembled?';

async function selectQuestion() {
  const result = await renderScreen(QuestionBankScreen, { role: 'author' });
  fireEvent(await screen.findByText(STEM), 'longPress');
  return result;
}

it('invites the first question in an empty bank', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('listQuestions', buildPage([]));

  await renderScreen(QuestionBankScreen, { role: 'author', fakeApi });

  expect(await screen.findByText('No questions yet — add your first')).toBeOnTheScreen();
});

it('loads the questions on Retry after a failure', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setError('listQuestions', { status: 500, code: 'internal_error' });
  await renderScreen(QuestionBankScreen, { role: 'author', fakeApi });
  const retryButton = await screen.findByText('Retry');
  fakeApi.clearResponse('listQuestions');

  fireEvent.press(retryButton);

  expect(await screen.findByText(STEM)).toBeOnTheScreen();
});

it('combines the search with the topic and type filters', async () => {
  const { fakeApi } = await renderScreen(QuestionBankScreen, { role: 'author' });

  fireEvent.changeText(screen.getByLabelText('Search questions'), 'protein');
  fireEvent.press(await screen.findByText('Cell biology'));
  fireEvent.press(screen.getByText('Drag and drop'));

  await waitFor(() =>
    expect(fakeApi.getRequests('listQuestions').at(-1)?.query).toEqual({
      search: 'protein',
      topicId: 'topic-1',
      type: 'dragdrop',
    }),
  );
});

it('moves the selected questions to a topic', async () => {
  const { fakeApi } = await selectQuestion();

  fireEvent.press(screen.getByText('Move'));
  fireEvent.press(await screen.findByText('Cell biology'));

  await screen.findByText('Question moved');
  expect(fakeApi.getRequests('moveQuestions')).toMatchObject([
    { body: { questionIds: ['question-1'], topicId: 'topic-1' } },
  ]);
});

it('adds the selected questions to a draft exam', async () => {
  const { fakeApi } = await selectQuestion();
  fakeApi.setResponse('listExams', buildPage([buildExam()]));

  fireEvent.press(screen.getByText('Add to exam'));
  fireEvent.press(await screen.findByText('Biology midterm'));

  await screen.findByText('Added to Biology midterm');
  expect(fakeApi.getRequests('addExamQuestions')).toMatchObject([
    { path: { id: 'exam-1' }, body: { questionIds: ['question-1'] } },
  ]);
});

it('reports the selected questions that a published exam kept', async () => {
  const { fakeApi } = await selectQuestion();
  fakeApi.setResponse('deleteQuestions', { keptIds: ['question-1'] });

  fireEvent.press(screen.getByLabelText('Delete'));
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText(/1 was kept because a published exam uses it/)).toBeOnTheScreen();
});

it('keeps the selection from an earlier filter when all listed questions are selected', async () => {
  const { fakeApi } = await selectQuestion();
  fakeApi.setResponse('listQuestions', buildPage([buildQuestion({ id: 'other', stem: 'What is osmosis?' })]));
  fireEvent.press(screen.getByText('Multiple choice'));
  await screen.findByText('What is osmosis?');

  fireEvent.press(screen.getByLabelText('Select all listed questions'));

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('says when a question to add to an exam has been deleted', async () => {
  const { fakeApi } = await selectQuestion();
  fakeApi.setResponse('listExams', buildPage([buildExam()]));
  fakeApi.setError('addExamQuestions', {
    status: 400,
    code: 'invalid_input',
    fields: { 'questionIds.0': 'unknown_question' },
  });

  fireEvent.press(screen.getByText('Add to exam'));
  fireEvent.press(await screen.findByText('Biology midterm'));

  expect(await screen.findByText(/just deleted one of these questions/)).toBeOnTheScreen();
});
