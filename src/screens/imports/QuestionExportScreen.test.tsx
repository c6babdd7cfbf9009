import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { renderScreen } from '../../../test/render';
import { QuestionExportScreen } from './QuestionExportScreen';

async function renderWithQuestionCount(questionCount: number): Promise<void> {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getQuestionExportSummary', { questionCount, maxQuestionCount: 20_000 });
  await renderScreen(QuestionExportScreen, { role: 'author', fakeApi });
}

it("exports with the bank's filters", async () => {
  const params = { search: 'cell', type: 'fill' };
  const { fakeApi, device } = await renderScreen(QuestionExportScreen, { role: 'author', params });

  fireEvent.press(await screen.findByRole('button', { name: 'Export 3 questions' }));

  await waitFor(() => expect(device.shareText).toHaveBeenCalled());
  expect(fakeApi.getRequests('exportQuestions')).toMatchObject([
    { query: { ...params, format: 'moodleXml' } },
  ]);
});

it('shares a CSV file with a byte-order mark', async () => {
  const { device } = await renderScreen(QuestionExportScreen, { role: 'author' });
  fireEvent.press(await screen.findByRole('radio', { name: /CSV spreadsheet/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Export 3 questions' }));

  await waitFor(() =>
    expect(device.shareText).toHaveBeenCalledWith({
      text: '\uFEFFQuestion,Correct letter',
      name: 'questions.csv',
      type: 'text/csv',
    }),
  );
});

it('says when the bank is empty', async () => {
  await renderWithQuestionCount(0);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('disables an export that exceeds the limit', async () => {
  await renderWithQuestionCount(20_001);

  expect(await screen.findByRole('button', { name: /^Export/ })).toBeDisabled();
});
