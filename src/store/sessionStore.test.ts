import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildMe, FAKE_TOKEN } from '../../dev/fakeApi/rows/auth';
import { buildMember } from '../../dev/fakeApi/rows/institute';
import { createTestServices, type TestServices } from '../../test/createTestServices';
import type { AppServices } from '../createAppServices';
import { readSession } from './sessionStorage';

const MEMBER_ID = 'signed-in-member';

/** Registers a queue that holds one item until a request for it succeeds. */
function registerQueue(services: AppServices, queue = { itemCount: 1 }) {
  const clearCachedContent = jest.fn(async () => undefined);
  services.registerMemberData({
    countUnsentItems: async () => queue.itemCount,
    async deliverUnsentItems(_memberId, apiClient) {
      await apiClient.get('/member-counts');
      queue.itemCount = 0;
    },
    clearCachedContent,
  });
  return { queue, clearCachedContent };
}

async function signInAnotherMember({ services, fakeApi }: TestServices): Promise<void> {
  fakeApi.session.me = buildMe('candidate', { member: buildMember({ id: 'next-member' }) });
  await services.sessionStore.getState().signIn('next-token');
}

async function readRetainedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('retainedSession.'));
}

describe('restoring', () => {
  it('opens the stored session without a connection', async () => {
    const { fakeApi, device } = await createTestServices();
    fakeApi.setOffline(true);

    const { services } = await createTestServices({ role: null, fakeApi, device });

    expect(services.sessionStore.getState()).toMatchObject({
      status: 'signedIn',
      me: { member: { id: MEMBER_ID } },
    });
  });

  it('ignores a keychain token that outlived an uninstall', async () => {
    const { fakeApi, device } = await createTestServices();
    await AsyncStorage.clear();

    const { services } = await createTestServices({ role: null, fakeApi, device });

    expect(services.sessionStore.getState().status).toBe('signedOut');
  });

  it('keeps the token out of AsyncStorage', async () => {
    await createTestServices();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain(FAKE_TOKEN);
  });
});

describe('signing out', () => {
  it('revokes the token when nothing is unsent', async () => {
    const { services, fakeApi } = await createTestServices();

    await services.sessionStore.getState().signOut();

    await waitFor(() => expect(fakeApi.getRequests('signOut')).toMatchObject([{ token: FAKE_TOKEN }]));
  });

  it('removes the stored session', async () => {
    const { services, device } = await createTestServices();

    await services.sessionStore.getState().signOut();

    expect(await readSession(device.tokenStorage)).toBeNull();
  });

  it("clears the member's cached content", async () => {
    const { services } = await createTestServices();
    const { clearCachedContent } = registerQueue(services);

    await services.sessionStore.getState().signOut();

    expect(clearCachedContent).toHaveBeenCalledWith(MEMBER_ID);
  });

  it('clears the query cache', async () => {
    const { services } = await createTestServices();
    services.queryClient.setQueryData(['results'], ['private']);

    await services.sessionStore.getState().signOut();

    expect(services.queryClient.getQueryData(['results'])).toBeUndefined();
  });

  it('does not revoke the token while items are unsent', async () => {
    const { services, fakeApi } = await createTestServices();
    registerQueue(services);
    fakeApi.setError('countMembers', { status: 500, code: 'internal_error' });

    await services.sessionStore.getState().signOut();

    await waitFor(() => expect(fakeApi.getRequests('countMembers').length).toBeGreaterThan(1));
    expect(fakeApi.getRequests('signOut')).toEqual([]);
  });

  it('delivers unsent items with their own token after another member signs in', async () => {
    const testServices = await createTestServices();
    const { services, fakeApi } = testServices;
    registerQueue(services);
    fakeApi.setError('countMembers', { status: 500, code: 'internal_error' });
    await services.sessionStore.getState().signOut();

    await signInAnotherMember(testServices);
    fakeApi.clearResponse('countMembers');

    await waitFor(() => expect(fakeApi.getRequests('signOut')).toMatchObject([{ token: FAKE_TOKEN }]));
    expect(new Set(fakeApi.getRequests('countMembers').map(({ token }) => token))).toEqual(
      new Set([FAKE_TOKEN]),
    );
  });

  it('discards a retained token that the server rejects', async () => {
    const { services, fakeApi } = await createTestServices();
    registerQueue(services);
    fakeApi.setError('countMembers', { status: 401, code: 'invalid_session' });

    await services.sessionStore.getState().signOut();

    await waitFor(async () => expect(await readRetainedKeys()).toEqual([]));
  });

  it("never sends a previous member's request with the next member's token", async () => {
    const testServices = await createTestServices();
    const memberApiClient = testServices.services.getMemberApiClient(MEMBER_ID);
    await signInAnotherMember(testServices);

    await memberApiClient.get('/member-counts');

    expect(testServices.fakeApi.getRequests('countMembers')).toMatchObject([{ token: null }]);
  });
});

describe('a refused request', () => {
  it('ends the session on a 401 and keeps cached content', async () => {
    const { services, fakeApi } = await createTestServices();
    const { clearCachedContent } = registerQueue(services);
    fakeApi.setError('countMembers', { status: 401, code: 'invalid_session' });

    await expect(services.apiClient.get('/member-counts')).rejects.toThrow();

    expect(services.sessionStore.getState().status).toBe('signedOut');
    expect(clearCachedContent).not.toHaveBeenCalled();
  });

  it('ignores a 401 for a previous token', async () => {
    const testServices = await createTestServices();
    await signInAnotherMember(testServices);

    await testServices.services.sessionStore.getState().expire(FAKE_TOKEN);

    expect(testServices.services.sessionStore.getState().status).toBe('signedIn');
  });

  it('reloads the role on a 403', async () => {
    const { services, fakeApi } = await createTestServices({ role: 'admin' });
    fakeApi.session.me = buildMe('author');
    fakeApi.setError('countMembers', { status: 403, code: 'forbidden' });

    await expect(services.apiClient.get('/member-counts')).rejects.toThrow();

    await waitFor(() => expect(services.sessionStore.getState().me?.member?.role).toBe('author'));
  });
});
