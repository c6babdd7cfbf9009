import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { addMember, createInstitute } from '../support/factories.js';
import { generateEmail } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, admin, candidate;

beforeEach(async () => {
  institute = await createInstitute(server);
  ({ admin, candidate } = institute);
});

describe('inviting', () => {
  it('sends one email when the request is repeated', async () => {
    const invite = { email: generateEmail(), role: 'examiner' };

    await requireBody(admin.post('/members', invite));
    await requireBody(admin.post('/members', invite));
    await server.runJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: invite.email, subject: 'Northfield Academy invited you to Markwell' },
    ]);
  });

  it('refuses the email of an active member', async () => {
    const response = await admin.post('/members', { email: candidate.email.toUpperCase(), role: 'author' });

    expect(response.body.fields).toEqual({ email: 'member_exists' });
  });

  it('allows correcting the email until the first sign-in', async () => {
    const invite = await requireBody(admin.post('/members', { email: generateEmail(), role: 'author' }));
    const email = generateEmail();

    expect((await admin.patch(`/members/${invite.id}`, { email })).body.email).toBe(email);
  });

  it('replaces a name derived from the email when the email is corrected', async () => {
    const invite = await requireBody(
      admin.post('/members', { email: 'ahsa@example.org', role: 'candidate' }),
    );

    const { body } = await admin.patch(`/members/${invite.id}`, { email: 'asha@example.org' });

    expect(body.displayName).toBe('asha');
  });

  it('sends the invite again when the removal of an invitee is undone', async () => {
    const { id, email } = await requireBody(
      admin.post('/members', { email: generateEmail(), role: 'author' }),
    );
    await admin.delete(`/members/${id}`);

    await admin.post(`/members/${id}/restore`);
    await server.runJobs();

    expect(server.sentMail.filter(({ recipient }) => recipient === email)).toHaveLength(2);
  });

  it("refuses to change an active member's email", async () => {
    expect((await admin.patch(`/members/${candidate.id}`, { email: generateEmail() })).body.code).toBe(
      'email_locked',
    );
  });
});

describe('listing', () => {
  it.each(['ÉLODIE', 'r-77', 'martin élo'])('finds a member by %s', async (search) => {
    const member = await addMember(institute, 'candidate', {
      displayName: 'Élodie Martin',
      rollNumber: 'R-77',
    });

    expect((await admin.get('/members').query({ search })).body.items).toMatchObject([{ id: member.id }]);
  });

  it('pages without repeating or skipping a member', async () => {
    const firstPage = await requireBody(admin.get('/members?limit=3'));

    const secondPage = await requireBody(admin.get(`/members?limit=3&cursor=${firstPage.nextCursor}`));

    expect([...firstPage.items, ...secondPage.items].map(({ role }) => role)).toEqual([
      'admin',
      'author',
      'candidate',
      'examiner',
    ]);
  });

  it('shows an author the candidates only', async () => {
    expect((await institute.author.get('/members')).body.items).toMatchObject([{ id: candidate.id }]);
  });
});

describe('roles and removal', () => {
  it('refuses to remove the last administrator', async () => {
    expect((await admin.delete(`/members/${admin.id}`)).body.code).toBe('last_admin');
  });

  it('keeps one administrator when two demote each other concurrently', async () => {
    const otherAdmin = await addMember(institute, 'admin');

    const responses = await Promise.all([
      admin.patch(`/members/${otherAdmin.id}`, { role: 'author' }),
      otherAdmin.patch(`/members/${admin.id}`, { role: 'author' }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it("refuses a removed member's next request", async () => {
    await admin.delete(`/members/${candidate.id}`);

    expect((await candidate.get('/topics')).body.code).toBe('no_membership');
  });

  it('restores access when the removal is undone', async () => {
    await admin.delete(`/members/${candidate.id}`);

    await admin.post(`/members/${candidate.id}/restore`);

    expect((await candidate.get('/topics')).status).toBe(200);
  });
});
