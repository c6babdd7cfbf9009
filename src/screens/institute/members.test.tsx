import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildMember, buildPage } from '../../../dev/fakeApi/rows/institute';
import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { AdminHomeScreen } from './AdminHomeScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberEditScreen } from './MemberEditScreen';
import { MembersScreen } from './MembersScreen';

const role = 'admin';

describe('inviting from the home screen', () => {
  it('adds the invited member to the list', async () => {
    await renderScreen(AdminHomeScreen, { role });

    await typeInto('Invite by email', 'mei@northfield.example');
    await pressButton('Send invite');

    expect(await screen.findByText('mei@northfield.example')).toBeOnTheScreen();
  });

  it('shows a duplicate email beside the field', async () => {
    const { fakeApi } = await renderScreen(AdminHomeScreen, { role });
    fakeApi.setError('inviteMember', {
      status: 409,
      code: 'member_exists',
      fields: { email: 'member_exists' },
    });

    await typeInto('Invite by email', 'mei@northfield.example');
    await pressButton('Send invite');

    expect(await screen.findByText('Someone in your institute already has this email')).toBeOnTheScreen();
  });
});

describe('the member list', () => {
  it('searches within the chosen role', async () => {
    const { fakeApi } = await renderScreen(MembersScreen, { role, params: { role: 'author' } });

    await typeInto('Name, email or roll number', 'osei');

    await screen.findByText('No one matches');
    expect(fakeApi.getRequests('listMembers').at(-1)?.query).toEqual({ role: 'author', search: 'osei' });
  });

  it('loads after Retry', async () => {
    const fakeApi = createFakeApi();
    fakeApi.setError('listMembers', { status: 500, code: 'internal_error' });
    await renderScreen(MembersScreen, { role, fakeApi });
    await screen.findByText("This didn't load");
    fakeApi.setResponse('listMembers', buildPage([buildMember()]));

    await pressButton('Retry');

    expect(await screen.findByText('Tomas Lind')).toBeOnTheScreen();
  });
});

describe('a member', () => {
  it('can be restored after a removal', async () => {
    await renderScreen(MemberDetailScreen, { role, params: { memberId: 'member' } });
    await pressButton('Remove from institute');
    await pressButton('Remove');

    await pressButton('Undo removal');

    expect(await screen.findByText('Remove from institute')).toBeOnTheScreen();
  });

  it('changes role after a confirmation', async () => {
    const { fakeApi } = await renderScreen(MemberEditScreen, { role, params: { member: buildMember() } });

    fireEvent.press(screen.getByText('Examiner'));
    await pressButton('Save');
    await pressButton('Change role');

    await screen.findByText('Changes saved');
    expect(fakeApi.getRequests('updateMember')).toMatchObject([{ body: { role: 'examiner' } }]);
  });

  it('can have their email corrected while invited', async () => {
    const member = buildMember({ status: 'invited' });
    const { fakeApi } = await renderScreen(MemberEditScreen, { role, params: { member } });

    await typeInto('Email', 'tomas.lind@northfield.example');
    await pressButton('Save');

    await waitFor(() =>
      expect(fakeApi.getRequests('updateMember')).toMatchObject([
        { body: { email: 'tomas.lind@northfield.example' } },
      ]),
    );
  });

  it('keeps the role that another administrator set when only the name is edited', async () => {
    const { fakeApi } = await renderScreen(MemberEditScreen, { role, params: { member: buildMember() } });

    await typeInto('Name', 'Tomas Lindqvist');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(fakeApi.getRequests('updateMember')[0]?.body).toEqual({ displayName: 'Tomas Lindqvist' });
  });

  it('has no email field once active', async () => {
    await renderScreen(MemberEditScreen, { role, params: { member: buildMember() } });

    expect(screen.queryByLabelText('Email')).toBeNull();
  });
});
