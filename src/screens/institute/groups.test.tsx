import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage, buildRosterImport, buildRosterRow } from '../../../dev/fakeApi/rows/institute';
import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupsScreen } from './GroupsScreen';
import { RosterPreviewScreen } from './RosterPreviewScreen';

const role = 'admin';

describe('groups', () => {
  it('reuses the group ID when a failed creation is repeated', async () => {
    const { fakeApi, navigation } = await renderScreen(GroupsScreen, { role });
    fakeApi.setError('saveGroup', { status: 500, code: 'internal_error' });
    await pressButton('New group');
    await typeInto('Group name', 'Year 12');
    await pressButton('Save');
    await screen.findByText(/The server had a problem/);
    fakeApi.clearResponse('saveGroup');

    await pressButton('Save');

    const groupId = fakeApi.getRequests('saveGroup')[0]?.path.id;
    await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject({ name: 'GroupDetail', params: { groupId } }));
  });

  it('selects all candidates who are not in the group yet', async () => {
    const fakeApi = createFakeApi();
    fakeApi.setResponse('listCandidateIds', ({ query }) => ({ ids: query.groupId ? ['a'] : ['a', 'b', 'c'] }));
    await renderScreen(GroupDetailScreen, { role, fakeApi, params: { groupId: 'group' } });
    await pressButton('Add candidates');
    await screen.findByText('No candidates found');

    await pressButton('Select all');
    await pressButton('Add 2');

    await waitFor(() => expect(fakeApi.getRequests('changeGroupMembers')).toMatchObject([{ body: { addedMemberIds: ['b', 'c'] } }]));
  });
});

describe('the roster preview', () => {
  it('opens on the rows with errors, with their line and reason', async () => {
    const fakeApi = createFakeApi();
    const errorRow = buildRosterRow({ line: 7, status: 'error', errorCode: 'invalidEmail' });
    fakeApi.setResponse('listRosterImportRows', ({ query }) => buildPage(query.status === 'error' ? [errorRow] : []));

    await renderScreen(RosterPreviewScreen, { role, fakeApi, params: { rosterImport: buildRosterImport({ errorCount: 1 }) } });

    expect(await screen.findByText('Line 7')).toBeOnTheScreen();
    expect(screen.getByText("This isn't a valid email address.")).toBeOnTheScreen();
  });

  it('cannot be committed when every row has an error', async () => {
    await renderScreen(RosterPreviewScreen, { role, params: { rosterImport: buildRosterImport({ newCount: 0, errorCount: 2 }) } });

    expect(await screen.findByRole('button', { name: 'Update groups' })).toBeDisabled();
  });

  it('reports the number of invites after the commit', async () => {
    await renderScreen(RosterPreviewScreen, { role, params: { rosterImport: buildRosterImport() } });

    await pressButton('Invite 1 person');

    expect(await screen.findByText('1 invite is on its way')).toBeOnTheScreen();
  });
});
