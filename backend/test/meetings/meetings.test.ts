import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { addMember, createInstitute, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function startMeeting(member, overrides = {}) {
  return member.post('/meetings', { id: randomUUID(), ...overrides });
}

async function createLiveMeeting() {
  const institute = await createInstitute(server);
  return { ...institute, meeting: await requireBody(startMeeting(institute.admin)) };
}

describe('POST /meetings', () => {
  it('makes the meeting visible to candidates', async () => {
    const { candidate, meeting } = await createLiveMeeting();

    expect((await candidate.get('/meetings/live')).body.meeting).toMatchObject({
      id: meeting.id,
      state: 'live',
    });
  });

  it('starts one of several concurrent meetings and returns 409 for the rest', async () => {
    const { admin } = await createInstitute(server);

    const responses = await Promise.all([1, 2, 3, 4].map(() => startMeeting(admin)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('returns the same meeting for a repeated ID', async () => {
    const { admin, meeting } = await createLiveMeeting();

    expect((await startMeeting(admin, { id: meeting.id })).body).toEqual(meeting);
  });

  it('succeeds again once the live meeting has ended', async () => {
    const { admin, meeting } = await createLiveMeeting();
    await admin.post(`/meetings/${meeting.id}/end`);

    expect((await startMeeting(admin)).status).toBe(200);
  });

  it('returns 403 for an author', async () => {
    const { author } = await createInstitute(server);

    expect((await startMeeting(author)).status).toBe(403);
  });

  it.each(['http://meet.example.org/a', 'tel:123', 'meet.example.org'])(
    'refuses the meetingUrl %s',
    async (meetingUrl) => {
      const { admin } = await createInstitute(server);

      expect((await startMeeting(admin, { meetingUrl })).body.fields).toHaveProperty('meetingUrl');
    },
  );
});

describe('joining', () => {
  it('gives each member the same room and their own token', async () => {
    const { admin, candidate, meeting } = await createLiveMeeting();

    const [first, second] = await Promise.all(
      [admin, candidate].map((member) => requireBody(member.post(`/meetings/${meeting.id}/join`))),
    );

    expect([first.roomName, second.roomName]).toEqual([meeting.roomName, meeting.roomName]);
    expect(first.token).not.toBe(second.token);
  });

  it('shows a candidate each participant once, in order of arrival', async () => {
    const fixture = await createLiveMeeting();
    const { candidate, meeting } = fixture;
    const classmate = await addMember(fixture);
    for (const member of [classmate, candidate, classmate]) {
      server.clock.advanceSeconds(1);
      await member.post(`/meetings/${meeting.id}/join`);
    }

    const response = await candidate.get(`/meetings/${meeting.id}/participants`);

    expect(response.body.items.map((item) => item.displayName)).toEqual([
      classmate.displayName,
      candidate.displayName,
    ]);
  });

  it('is counted on the meeting', async () => {
    const { admin, candidate, meeting } = await createLiveMeeting();

    await candidate.post(`/meetings/${meeting.id}/join`);

    expect((await admin.get('/meetings/live')).body.meeting.participantCount).toBe(1);
  });

  it('returns 409 after the meeting has ended', async () => {
    const { admin, candidate, meeting } = await createLiveMeeting();
    await admin.post(`/meetings/${meeting.id}/end`);

    expect((await candidate.post(`/meetings/${meeting.id}/join`)).body.code).toBe('meeting_ended');
  });
});

describe('access', () => {
  it.each([
    ['post', 'join'],
    ['post', 'end'],
    ['get', 'participants'],
  ])('returns 404 to another institute for %s %s', async (method, action) => {
    const { meeting } = await createLiveMeeting();
    const { admin } = await createInstitute(server);

    expect((await admin[method](`/meetings/${meeting.id}/${action}`)).status).toBe(404);
  });

  it('lets row-level security stop a candidate from ending a meeting', async () => {
    const { candidate } = await createLiveMeeting();

    expect(
      await queryAsMember(server, candidate, 'UPDATE meetings SET ended_at = now() RETURNING id'),
    ).toEqual([]);
  });
});
