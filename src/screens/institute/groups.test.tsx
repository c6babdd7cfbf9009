import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupsScreen } from './GroupsScreen';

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
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({ name: 'GroupDetail', params: { groupId } }),
    );
  });

  it('selects all candidates who are not in the group yet', async () => {
    const fakeApi = createFakeApi();
    fakeApi.setResponse('listCandidateIds', ({ query }) => ({
      ids: query.groupId ? ['a'] : ['a', 'b', 'c'],
    }));
    await renderScreen(GroupDetailScreen, { role, fakeApi, params: { groupId: 'group' } });
    await pressButton('Add candidates');
    await screen.findByText('No candidates found');

    await pressButton('Select all');
    await pressButton('Add 2');

    await waitFor(() =>
      expect(fakeApi.getRequests('changeGroupMembers')).toMatchObject([
        { body: { addedMemberIds: ['b', 'c'] } },
      ]),
    );
  });
});
