import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import {
  buildExamAnalysis,
  buildGradebookEntry,
  buildQuestionAnalysis,
} from '../../../dev/fakeApi/rows/gradebook';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import { renderScreen } from '../../../test/render';
import { AttemptReviewScreen } from '../results/AttemptReviewScreen';
import { GradebookScreen } from './GradebookScreen';
import { QuestionAnalysisScreen } from './QuestionAnalysisScreen';
import { QuestionRegradeScreen } from './QuestionRegradeScreen';

const FILL_QUESTION = buildQuestionAnalysis({
  type: 'fill',
  stem: 'Water moves by [[1]].',
  options: [],
  correct: [['osmosis']],
  wrongAnswers: [{ blankIndex: 0, text: 'osmose', candidateCount: 3 }],
});

let fakeApi;

beforeEach(() => {
  fakeApi = createFakeApi();
});

const renderAsAuthor = (Screen) =>
  renderScreen(Screen, {
    role: 'author',
    params: { examId: 'exam-1', questionId: 'question-1', attemptId: 'attempt-1' },
    fakeApi,
  });

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function waitForRequestBody(operationId) {
  await waitFor(() => expect(fakeApi.getRequests(operationId)).toHaveLength(1));
  return fakeApi.getRequests(operationId)[0].body;
}

describe('gradebook', () => {
  it('marks an absentee', async () => {
    fakeApi.setResponse(
      'listGradebookEntries',
      buildPage([buildGradebookEntry({ state: 'absent', score: null, percent: null, rank: null })]),
    );
    await renderAsAuthor(GradebookScreen);

    fireEvent.press(screen.getByText('Candidates'));

    expect(await screen.findByText('Absent')).toBeOnTheScreen();
  });

  it("shares the server's CSV under the exam's title", async () => {
    fakeApi.setResponse('exportGradebook', 'Name,Score');
    const { device } = await renderAsAuthor(GradebookScreen);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(device.shareText).toHaveBeenCalledWith({
        text: '\uFEFFName,Score',
        name: 'Biology midterm.csv',
        type: 'text/csv',
      }),
    );
  });
});

describe('regrading', () => {
  it('lists a suspect key before the other questions', async () => {
    const questions = [
      buildQuestionAnalysis({ verdict: 'good' }),
      buildQuestionAnalysis({ questionId: 'question-2', questionNumber: 2 }),
    ];
    fakeApi.setResponse('getExamAnalysis', buildExamAnalysis(questions));

    await renderAsAuthor(QuestionAnalysisScreen);

    expect((await screen.findAllByText(/^\d\. Where/))[0]).toHaveTextContent(/^2\./);
  });

  it('shows how many scores will change before it applies anything', async () => {
    await renderAsAuthor(QuestionRegradeScreen);

    await pressButton('Full marks');

    await screen.findByText('10 of 10 scores will change');
    expect(fakeApi.getRequests('applyRegrade')).toEqual([]);
  });

  it('accepts a common wrong answer', async () => {
    fakeApi.setResponse('getExamAnalysis', buildExamAnalysis([FILL_QUESTION]));
    await renderAsAuthor(QuestionRegradeScreen);

    await pressButton('Accept “osmose”');
    await pressButton('Regrade');

    expect((await waitForRequestBody('applyRegrade')).change).toEqual({
      kind: 'acceptedAnswer',
      questionVersion: 1,
      blankIndex: 0,
      text: 'osmose',
    });
  });

  it('reads one accepted answer per line of a new fill-in key', async () => {
    fakeApi.setResponse('getExamAnalysis', buildExamAnalysis([FILL_QUESTION]));
    await renderAsAuthor(QuestionRegradeScreen);
    await pressButton('Correct the key');

    fireEvent.changeText(await screen.findByLabelText('Blank 1'), 'diffusion\n\nosmosis');
    await pressButton('Continue');

    expect((await waitForRequestBody('previewRegrade')).change.correct).toEqual([['diffusion', 'osmosis']]);
  });
});

describe('mark override', () => {
  it('needs a reason', async () => {
    await renderAsAuthor(AttemptReviewScreen);
    await pressButton('Change mark');

    await pressButton('Save');

    expect(await screen.findByText('Say why the mark changes.')).toBeOnTheScreen();
  });

  async function saveAfterFailure(secondMarks) {
    fakeApi.setError('overrideMark', { status: 409, code: 'conflict' });
    await renderAsAuthor(AttemptReviewScreen);
    await pressButton('Change mark');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Ambiguous wording');
    for (const [index, marks] of ['0.5', secondMarks].entries()) {
      fireEvent.changeText(screen.getByLabelText('Marks out of 1'), marks);
      await pressButton('Save');
      await waitFor(() => expect(fakeApi.getRequests('overrideMark')).toHaveLength(index + 1));
    }
    return fakeApi.getRequests('overrideMark').map(({ body }) => body.id);
  }

  it('keeps its ID when it is sent again unchanged', async () => {
    const [firstId, secondId] = await saveAfterFailure('0.5');

    expect(secondId).toBe(firstId);
  });

  it('takes a new ID when the marks are edited after a failure', async () => {
    const [firstId, secondId] = await saveAfterFailure('0.25');

    expect(secondId).not.toBe(firstId);
  });

  it('sends the marks and the reason', async () => {
    await renderAsAuthor(AttemptReviewScreen);
    await pressButton('Change mark');

    fireEvent.changeText(await screen.findByLabelText('Marks out of 1'), '0.5');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Ambiguous wording');
    await pressButton('Save');

    expect(await waitForRequestBody('overrideMark')).toMatchObject({
      marks: 0.5,
      reason: 'Ambiguous wording',
    });
  });
});
