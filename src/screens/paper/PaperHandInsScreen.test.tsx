import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPaperProgress, buildSheet } from '../../../dev/fakeApi/rows/paper';
import { renderScreen } from '../../../test/render';
import { PaperHandInsScreen } from './PaperHandInsScreen';

function renderHandIns() {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getPaperProgress', buildPaperProgress({ areResultsHeld: true, heldCount: 1 }));
  fakeApi.setResponse('listHandIns', {
    items: [{ candidate: buildSheet().candidate, sheet: null }],
    nextCursor: null,
  });
  return renderScreen(PaperHandInsScreen, { role: 'examiner', params: { examId: 'paper-exam' }, fakeApi });
}

it('opens marks entry for a candidate with no scan', async () => {
  const { navigation } = await renderHandIns();

  fireEvent.press(await screen.findByText('Tomas Lind'));
  fireEvent.press(screen.getByText('Enter marks with no scan'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('SheetCorrection'));
});

it('releases held results after a confirmation', async () => {
  const { fakeApi } = await renderHandIns();

  fireEvent.press(await screen.findByText('Release 1 result'));
  fireEvent.press(await screen.findByText('Release'));

  expect(await screen.findByText('Results released')).toBeOnTheScreen();
  expect(fakeApi.getRequests('updatePaper')).toMatchObject([{ body: { areResultsHeld: false } }]);
});
