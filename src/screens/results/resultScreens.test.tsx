import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import {
  buildAttemptResult,
  buildAttemptReview,
  buildPerformance,
  buildResultSummary,
  buildReviewedQuestion,
} from '../../../dev/fakeApi/rows/results';
import { renderScreen } from '../../../test/render';
import { AttemptResultScreen } from './AttemptResultScreen';
import { AttemptReviewScreen } from './AttemptReviewScreen';
import { ResultListScreen } from './ResultListScreen';

const UNRELEASED_RESULT = buildAttemptResult({
  release: { isReleased: false, waitingFor: 'examClose', releasesAt: '2030-03-05T12:00:00.000Z' },
});

let fakeApi;

beforeEach(() => {
  fakeApi = createFakeApi();
});

const renderAsCandidate = (Screen) =>
  renderScreen(Screen, { role: 'candidate', params: { attemptId: 'attempt-1' }, fakeApi });

async function exportPdf() {
  const { device } = await renderAsCandidate(AttemptResultScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));
  await waitFor(() => expect(device.sharePdf).toHaveBeenCalled());
  return device.sharePdf.mock.calls[0][0];
}

describe('result', () => {
  it('gives the topic bars a text equivalent', async () => {
    await renderAsCandidate(AttemptResultScreen);

    expect(await screen.findByLabelText('Cell biology: 2 / 3')).toBeOnTheScreen();
  });

  it('tells the candidate about answers that arrived late', async () => {
    fakeApi.setResponse('getAttemptResult', buildAttemptResult({ lateChangeCount: 2 }));

    await renderAsCandidate(AttemptResultScreen);

    expect(await screen.findByText('2 answers arrived too late')).toBeOnTheScreen();
  });

  it('shares a PDF with the explanations', async () => {
    expect(await exportPdf()).toEqual({
      fileName: 'Biology midterm - Asha Rao.pdf',
      html: expect.stringContaining('Aerobic respiration ends'),
    });
  });

  it('shows the times of a short exam as rows', async () => {
    const questions = [{ id: 'question-1', timeSec: 3, outcome: null }];
    fakeApi.setResponse('getAttemptResult', buildAttemptResult({ questions }));

    await renderAsCandidate(AttemptResultScreen);

    expect(await screen.findByText('3 s')).toBeOnTheScreen();
  });

  it('says when no question has a time', async () => {
    const questions = [{ id: 'question-1', timeSec: 0, outcome: null }];
    fakeApi.setResponse('getAttemptResult', buildAttemptResult({ questions }));

    await renderAsCandidate(AttemptResultScreen);

    expect(await screen.findByText('No time was recorded on any question.')).toBeOnTheScreen();
  });

  it('leaves the questions out of the PDF before release', async () => {
    fakeApi.setResponse('getAttemptResult', UNRELEASED_RESULT);

    expect((await exportPdf()).html).not.toContain('Question 1');
  });
});

describe('review', () => {
  it('says when it opens before release', async () => {
    fakeApi.setResponse('getAttemptResult', UNRELEASED_RESULT);
    fakeApi.setError('getAttemptReview', { status: 403, code: 'answers_not_released' });

    await renderAsCandidate(AttemptReviewScreen);

    expect(await screen.findByText(/They open after the exam closes on/)).toBeOnTheScreen();
  });

  it.each([
    ['Correct 1', 'Question 1'],
    ['Incorrect 1', 'Question 2'],
    ['Unanswered 1', 'Question 3'],
    ['Bookmarked 1', 'Question 2'],
  ])('filters by "%s" and keeps the question number', async (filterLabel, expectedHeading) => {
    const questions = [
      buildReviewedQuestion({ id: 'first' }),
      buildReviewedQuestion({ id: 'second', outcome: 'partial', isBookmarked: true }),
      buildReviewedQuestion({ id: 'third', outcome: 'unanswered', answer: null }),
    ];
    fakeApi.setResponse('getAttemptReview', buildAttemptReview(questions));
    await renderAsCandidate(AttemptReviewScreen);

    fireEvent.press(await screen.findByText(filterLabel));

    expect(await screen.findByText(/^Question \d$/)).toHaveTextContent(expectedHeading);
  });
});

describe('result list', () => {
  it('opens a paper result by its sheet', async () => {
    fakeApi.setResponse('listMyResults', buildPage([buildResultSummary({ id: 'sheet-1', kind: 'paper' })]));
    const { navigation } = await renderAsCandidate(ResultListScreen);

    fireEvent.press(await screen.findByText('Biology midterm'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PaperResult',
      params: { sheetId: 'sheet-1' },
    });
  });

  it('shows the weakest topics', async () => {
    fakeApi.setResponse(
      'getMyPerformance',
      buildPerformance({
        resultCount: 1,
        weakestTopics: [{ topicId: 'topic-1', name: 'Genetics', percent: 40 }],
      }),
    );

    await renderAsCandidate(ResultListScreen);

    expect(await screen.findByLabelText('Genetics: 40%')).toBeOnTheScreen();
  });
});
