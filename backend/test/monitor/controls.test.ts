import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { createMonitoredExam, createProctoredAttempt } from '../proctoring/proctoredAttempts.js';
import { createInstitute, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function matchStaffEntry(admin, fields: object) {
  return expect.objectContaining({ ...fields, actorName: admin.displayName, at: server.clock.getInstant(0) });
}

describe('accommodations', () => {
  function saveAccommodation({ admin, exam, candidate }, overrides: object) {
    const body = { extraTimeMin: 0, isProctoringWaived: false, ...overrides };
    return admin.put(`/exams/${exam.id}/accommodations/${candidate.id}`, body);
  }

  function readAccommodations({ admin, exam }) {
    return queryAsMember(
      server,
      admin,
      `SELECT extra_time_min, is_proctoring_waived FROM exam_assignments WHERE exam_id = '${exam.id}'`,
    );
  }

  it('return with their latest values when a removed member is restored', async () => {
    const fixture = await createMonitoredExam(server);
    await saveAccommodation(fixture, { extraTimeMin: 10 });
    server.clock.advanceSeconds(60);
    await saveAccommodation(fixture, { extraTimeMin: 15, isProctoringWaived: true });
    await requireBody(fixture.admin.delete(`/members/${fixture.candidate.id}`));

    await requireBody(fixture.admin.post(`/members/${fixture.candidate.id}/restore`));

    expect(await readAccommodations(fixture)).toEqual([{ extra_time_min: 15, is_proctoring_waived: true }]);
  });

  it('return when an author assigns the candidate again', async () => {
    const fixture = await createMonitoredExam(server);
    const { author, candidate, exam } = fixture;
    await saveAccommodation(fixture, { extraTimeMin: 15 });
    const unassigned = await requireBody(author.put(`/exams/${exam.id}`, { ...exam, candidateIds: [] }));

    await requireBody(author.put(`/exams/${exam.id}`, { ...unassigned, candidateIds: [candidate.id] }));

    expect(await readAccommodations(fixture)).toEqual([{ extra_time_min: 15, is_proctoring_waived: false }]);
  });

  it('keep all extra time past the closing time', async () => {
    const fixture = await createMonitoredExam(server, { closesAt: server.clock.getInstant(30) });
    await saveAccommodation(fixture, { extraTimeMin: 15 });
    const attempt = await fixture.start();

    server.clock.advanceSeconds(40 * 60);

    expect(await attempt.getStatus()).toMatchObject({ state: 'inProgress', remainingSec: 5 * 60 });
  });

  it('waive proctoring', async () => {
    const fixture = await createMonitoredExam(server);

    await saveAccommodation(fixture, { isProctoringWaived: true });

    expect((await fixture.start()).proctored).toBe(false);
  });

  it('keep the proctoring check for an attempt that started before the waiver', async () => {
    const fixture = await createMonitoredExam(server);
    await fixture.start();

    await saveAccommodation(fixture, { isProctoringWaived: true });

    expect((await fixture.candidate.get(`/my/exams/${fixture.exam.id}`)).body.proctored).toBe(true);
  });

  it('record who changed them and when, once for a repeated request', async () => {
    const fixture = await createMonitoredExam(server);

    await saveAccommodation(fixture, { extraTimeMin: 15 });
    await saveAccommodation(fixture, { extraTimeMin: 15 });

    expect(await fixture.listTimeline()).toEqual([
      matchStaffEntry(fixture.admin, { kind: 'accommodation', extraTimeMin: 15 }),
    ]);
  });

  it('return 404 for a member who is not assigned', async () => {
    const fixture = await createMonitoredExam(server);

    expect((await saveAccommodation({ ...fixture, candidate: fixture.examiner }, {})).status).toBe(404);
  });
});

describe('adding time', () => {
  async function createTwoAttempts() {
    const fixture = await createProctoredAttempt(server, { classmateNames: ['Mei'] });
    const attempts = [fixture.attempt, await fixture.start(fixture.classmates[0])];
    return {
      ...fixture,
      addTime: (body = {}) =>
        fixture.admin.post(`/exams/${fixture.exam.id}/time-grants`, {
          id: randomUUID(),
          addedMin: 10,
          ...body,
        }),
      listRemainingMinutes: () =>
        Promise.all(attempts.map(async (attempt) => (await attempt.getStatus()).remainingSec / 60)),
    };
  }

  it('extends every open attempt', async () => {
    const { addTime, listRemainingMinutes } = await createTwoAttempts();

    await addTime();

    expect(await listRemainingMinutes()).toEqual([40, 40]);
  });

  it("extends only the named candidate's attempt", async () => {
    const { addTime, candidate, listRemainingMinutes } = await createTwoAttempts();

    await addTime({ memberId: candidate.id });

    expect(await listRemainingMinutes()).toEqual([40, 30]);
  });

  it('applies a repeated ID once', async () => {
    const { addTime, listRemainingMinutes } = await createTwoAttempts();
    const id = randomUUID();

    await Promise.all([addTime({ id }), addTime({ id })]);

    expect(await listRemainingMinutes()).toEqual([40, 40]);
  });

  it('is recorded with who and when', async () => {
    const { addTime, admin, listTimeline } = await createTwoAttempts();

    await addTime();

    expect(await listTimeline()).toContainEqual(
      matchStaffEntry(admin, { kind: 'timeAdded', durationSec: 600 }),
    );
  });

  it("returns 404 for another institute's exam", async () => {
    const { exam } = await createMonitoredExam(server);
    const { admin } = await createInstitute(server);

    expect(
      (await admin.post(`/exams/${exam.id}/time-grants`, { id: randomUUID(), addedMin: 10 })).status,
    ).toBe(404);
  });
});

describe('ending and granting attempts', () => {
  it('ends an attempt now', async () => {
    const { admin, attempt } = await createProctoredAttempt(server);

    await admin.post(`/attempts/${attempt.id}/end`);

    expect(await attempt.getStatus()).toMatchObject({ state: 'expired', remainingSec: 0 });
  });

  it('refuses a candidate who ends an attempt', async () => {
    const { candidate, attempt } = await createProctoredAttempt(server);

    expect((await candidate.post(`/attempts/${attempt.id}/end`)).status).toBe(403);
  });

  it('shows the granted attempt on the card once it starts', async () => {
    const { admin, candidate, exam, attempt, start, getCard } = await createProctoredAttempt(server);
    await attempt.submit();

    await admin.post(`/exams/${exam.id}/attempt-grants`, { id: randomUUID(), memberId: candidate.id });
    await start();

    expect((await getCard()).attempt.state).toBe('inProgress');
  });
});

describe('late changes', () => {
  /** Both submits arrive 15 minutes after the deadline, as after a server outage. */
  async function createLateSubmits() {
    const fixture = await createProctoredAttempt(server, { classmateNames: ['Mei'] });
    const attempts = [fixture.attempt, await fixture.start(fixture.classmates[0])];
    server.clock.advanceSeconds(45 * 60);
    await Promise.all(attempts.map((attempt) => attempt.submit()));
    return {
      ...fixture,
      accept: (body = {}) => fixture.admin.post(`/exams/${fixture.exam.id}/late-changes/accept`, body),
      listScores: () =>
        Promise.all(
          attempts.map(
            async ({ id }) => (await requireBody(fixture.admin.get(`/attempts/${id}/result`))).score,
          ),
        ),
    };
  }

  it('flag the candidate', async () => {
    const { getCard } = await createLateSubmits();

    expect(await getCard()).toMatchObject({ flags: ['lateChanges'], lateChangeCount: 1 });
  });

  it('are listed with the answer and its arrival time', async () => {
    const { admin, attempt } = await createLateSubmits();

    const response = await admin.get(`/attempts/${attempt.id}/late-changes`);

    expect(response.body.items).toMatchObject([
      { answerTexts: ['Mitochondrion'], receivedAt: server.clock.getInstant(0) },
    ]);
  });

  it('are accepted for everyone in one request', async () => {
    const { accept, listScores } = await createLateSubmits();

    await accept();

    expect(await listScores()).toEqual([1, 1]);
  });

  it('are accepted for one attempt', async () => {
    const { accept, attempt, listScores } = await createLateSubmits();

    await accept({ attemptId: attempt.id });

    expect(await listScores()).toEqual([1, 0]);
  });
});

describe('announcements', () => {
  function postAnnouncement({ admin, exam }, message: string, id = randomUUID()) {
    return admin.post(`/exams/${exam.id}/announcements`, { id, message });
  }

  async function listMessages({ candidate, attempt }) {
    const { items } = await requireBody(candidate.get(`/attempts/${attempt.id}/announcements`));
    return items.map((item) => item.message);
  }

  it('reach the player, newest first', async () => {
    const fixture = await createProctoredAttempt(server);
    await postAnnouncement(fixture, 'First');
    server.clock.advanceSeconds(1);
    await postAnnouncement(fixture, 'Second');

    expect(await listMessages(fixture)).toEqual(['Second', 'First']);
  });

  it('are empty until one is sent', async () => {
    expect(await listMessages(await createProctoredAttempt(server))).toEqual([]);
  });

  it('are stored once for a repeated ID', async () => {
    const fixture = await createProctoredAttempt(server);
    const id = randomUUID();

    await Promise.all([postAnnouncement(fixture, 'Once', id), postAnnouncement(fixture, 'Once', id)]);

    expect(await listMessages(fixture)).toEqual(['Once']);
  });

  it('are hidden from a candidate who has not started', async () => {
    const fixture = await createMonitoredExam(server);
    await postAnnouncement(fixture, 'Question 4 should read "cell wall".');

    expect(await queryAsMember(server, fixture.candidate, 'SELECT id FROM announcements')).toEqual([]);
  });

  it('refuse a blank message', async () => {
    expect((await postAnnouncement(await createMonitoredExam(server), '  ')).status).toBe(400);
  });
});
