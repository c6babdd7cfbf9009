import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import {
  buildGroup,
  buildPage,
  buildRosterImport,
  buildRosterRow,
} from '../../../dev/fakeApi/rows/institute';
import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { RosterImportScreen } from './RosterImportScreen';

const PASTE_LABEL = 'Addresses, one on each line';
const PASTED_TEXT = 'mei@northfield.example';

async function previewPastedText(fakeApi = createFakeApi(), params?: object): Promise<void> {
  await renderScreen(RosterImportScreen, { role: 'admin', fakeApi, params });
  fireEvent.press(screen.getByText('Paste text'));
  await typeInto(PASTE_LABEL, PASTED_TEXT);
  await pressButton('Preview');
  await screen.findByText('Check the roster');
}

it('opens the preview on the rows with errors, with their line and reason', async () => {
  const fakeApi = createFakeApi();
  const errorRow = buildRosterRow({ line: 7, status: 'error', errorCode: 'invalidEmail' });
  fakeApi.setResponse('createRosterImport', buildRosterImport({ errorCount: 1 }));
  fakeApi.setResponse('listRosterImportRows', ({ query }) =>
    buildPage(query.status === 'error' ? [errorRow] : []),
  );

  await previewPastedText(fakeApi);

  expect(await screen.findByText('Line 7')).toBeOnTheScreen();
  expect(screen.getByText("This isn't a valid email address.")).toBeOnTheScreen();
});

it('cannot commit when every row has an error', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('createRosterImport', buildRosterImport({ newCount: 0, errorCount: 2 }));

  await previewPastedText(fakeApi);

  expect(screen.getByRole('button', { name: 'Update groups' })).toBeDisabled();
});

it('imports into the group that it was opened from', async () => {
  const fakeApi = createFakeApi();

  await previewPastedText(fakeApi, { group: buildGroup({ id: 'year-12' }) });

  expect(fakeApi.getRequests('createRosterImport')).toMatchObject([
    { body: { fields: { groupId: 'year-12' } } },
  ]);
});

it('keeps the pasted text after going back from the preview', async () => {
  await previewPastedText();

  await pressButton('Back');

  expect(await screen.findByLabelText(PASTE_LABEL)).toHaveDisplayValue(PASTED_TEXT);
});

it('reports the number of invites after the commit', async () => {
  await previewPastedText();

  await pressButton('Invite 1 person');

  expect(await screen.findByText('1 invite is on its way')).toBeOnTheScreen();
});
