import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildSheetMarks, buildSheetResult } from '../../../dev/fakeApi/rows/paper';
import { mockPickedFiles } from '../../../test/pagePickers';
import { renderScreen } from '../../../test/render';
import { PaperResultScreen } from './PaperResultScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const params = { sheetId: 'sheet-1' };

async function exportHtml(): Promise<string> {
  mockPickedFiles([]);
  const { device } = await renderScreen(PaperResultScreen, { params, role: 'examiner' });
  fireEvent.press(await screen.findByText('Export PDF'));
  await waitFor(() => expect(device.sharePdf).toHaveBeenCalled());
  return jest.mocked(device.sharePdf).mock.calls[0][0].html;
}

it('tells the candidate that a held result is awaited', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getSheetResult', buildSheetResult({ result: null }));

  await renderScreen(PaperResultScreen, { params, fakeApi });

  expect(await screen.findByText('Awaiting results')).toBeOnTheScreen();
});

it('shows an unchosen question as not chosen instead of scoring it 0', async () => {
  const fakeApi = createFakeApi();
  const marks = [{ ...buildSheetMarks().marks[0], score: 0, isUnchosen: true }];
  fakeApi.setResponse('getSheetResult', buildSheetResult({ result: buildSheetMarks({ marks }) }));

  await renderScreen(PaperResultScreen, { params, fakeApi });

  expect(await screen.findByText('Not chosen')).toBeOnTheScreen();
});

it('embeds every page in the exported PDF', async () => {
  expect((await exportHtml()).match(/src="data:image\/jpeg;base64,/g)).toHaveLength(2);
});

it("keeps an examiner's note as text in the exported PDF", async () => {
  expect(await exportHtml()).toContain('Also x &#60; -3');
});
