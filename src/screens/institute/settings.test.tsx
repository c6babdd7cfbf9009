import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { InstituteSettingsScreen } from './InstituteSettingsScreen';
import { InstituteSetupScreen } from './InstituteSetupScreen';

const role = 'admin';
const mockLogo = { uri: 'file:///cache/logo.png', name: 'logo.png', type: 'image/png' };

jest.mock('../../device/pickLogo', () => ({ pickLogo: async () => mockLogo }));

it('uploads the chosen logo', async () => {
  const { fakeApi } = await renderScreen(InstituteSettingsScreen, { role });
  await pressButton('Choose a logo');
  await screen.findByText('Change logo');

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(fakeApi.getRequests('uploadLogo')).toMatchObject([{ body: { files: { file: [mockLogo] } } }]);
});

it('asks before shortening the retention period', async () => {
  const { fakeApi } = await renderScreen(InstituteSettingsScreen, { role });

  await typeInto('Days to keep snapshots and locations', '30');
  await pressButton('Save');

  await screen.findByText(/older than 30 days will be deleted/);
  expect(fakeApi.getRequests('updateInstitute')).toEqual([]);
});

it('creates no second institute when setup is repeated after a failed logo upload', async () => {
  const { fakeApi } = await renderScreen(InstituteSetupScreen, { role });
  fakeApi.setError('uploadLogo', { status: 500, code: 'internal_error' });
  await typeInto('Institute name', 'Harbour School');
  await typeInto('Your name', 'Dana Whitfield');
  await pressButton('Choose a logo');
  await screen.findByText('Change logo');
  await pressButton('Create institute');
  await screen.findByText(/The server had a problem/);

  await pressButton('Create institute');

  await waitFor(() => expect(fakeApi.getRequests('uploadLogo')).toHaveLength(2));
  expect(new Set(fakeApi.getRequests('createInstitute').map(({ body }) => body.id)).size).toBe(1);
});
