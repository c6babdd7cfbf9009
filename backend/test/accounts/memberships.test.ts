import { describe, expect, it } from 'vitest';
import { createApiClient, requireBody } from '../../dev/apiClient.js';
import { createInstitute } from '../support/factories.js';
import { generateEmail, signInByCode } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function inviteToNewInstitute(email) {
  const { admin } = await createInstitute(server);
  return requireBody(admin.post('/members', { email, role: 'author' }));
}

describe('invite', () => {
  it('becomes active at sign-in when it is the only membership', async () => {
    const invite = await inviteToNewInstitute(generateEmail());

    const user = await signInByCode(server, invite.email);

    expect((await user.get('/questions')).status).toBe(200);
  });

  it('becomes active at GET /me for a user who is already signed in', async () => {
    const user = await signInByCode(server);
    const invite = await inviteToNewInstitute(user.email);

    expect((await user.get('/me')).body.member).toMatchObject({ id: invite.id, status: 'active' });
  });

  it('waits for acceptance when the user has another membership', async () => {
    const { candidate } = await createInstitute(server);
    const invite = await inviteToNewInstitute(candidate.email);

    const { body } = await candidate.get('/me');

    expect(body.memberships).toMatchObject([
      { memberId: candidate.id, isInvite: false },
      { memberId: invite.id, isInvite: true },
    ]);
  });

  it('gives a token for the new institute when accepted', async () => {
    const { candidate } = await createInstitute(server);
    const invite = await inviteToNewInstitute(candidate.email);

    const { token } = await requireBody(candidate.post(`/me/memberships/${invite.id}/select`));

    expect((await createApiClient(server.baseUrl, token).get('/me')).body.institute.id).toBe(
      invite.instituteId,
    );
  });

  it('cannot be accepted by another user', async () => {
    const { candidate } = await createInstitute(server);
    const invite = await inviteToNewInstitute(generateEmail());

    expect((await candidate.post(`/me/memberships/${invite.id}/select`)).status).toBe(404);
  });

  it('disappears when declined', async () => {
    const { candidate } = await createInstitute(server);
    const invite = await inviteToNewInstitute(candidate.email);

    await candidate.post(`/me/memberships/${invite.id}/decline`);

    expect((await candidate.get('/me')).body.memberships).toHaveLength(1);
  });
});

describe('account deletion', () => {
  it('ends the sessions', async () => {
    const { candidate } = await createInstitute(server);

    await candidate.delete('/me');

    expect((await candidate.get('/me')).status).toBe(401);
  });

  it('leaves the institute the named member', async () => {
    const { admin, candidate } = await createInstitute(server);

    await candidate.delete('/me');

    expect((await admin.get(`/members/${candidate.id}`)).body).toMatchObject({
      displayName: candidate.displayName,
      status: 'removed',
    });
  });

  it('is refused for the last administrator of an institute with other members', async () => {
    const { admin } = await createInstitute(server);

    expect((await admin.delete('/me')).body.code).toBe('last_admin');
  });
});

describe('own name', () => {
  async function signInUnnamedCandidate() {
    const { admin } = await createInstitute(server);
    const { email } = await requireBody(
      admin.post('/members', { email: generateEmail(), role: 'candidate' }),
    );
    return signInByCode(server, email);
  }

  it('cannot be changed by a candidate whom the institute has named', async () => {
    const { candidate } = await createInstitute(server);

    expect((await candidate.patch('/me', { displayName: 'Tomas Lind' })).body.code).toBe('name_locked');
  });

  it('can be entered once by a candidate who was invited without one', async () => {
    const candidate = await signInUnnamedCandidate();

    const { body } = await candidate.patch('/me', { displayName: 'Asha Rao' });

    expect(body).toMatchObject({ member: { displayName: 'Asha Rao' }, canRename: false });
  });

  it("accepts a repeat of the candidate's request", async () => {
    const candidate = await signInUnnamedCandidate();
    await candidate.patch('/me', { displayName: 'Asha Rao' });

    expect((await candidate.patch('/me', { displayName: 'Asha Rao' })).status).toBe(200);
  });

  it('can be changed by staff', async () => {
    const { author } = await createInstitute(server);

    expect((await author.patch('/me', { displayName: 'Dr Osei' })).status).toBe(200);
  });
});
