import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { createSecondSession } from '../../dev/memberClients.js';
import { createMonitoredExam, createProctoredAttempt } from '../proctoring/proctoredAttempts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Ada has submitted, Bo has not started, Cy is in progress, and the default candidate has left the app. */
async function createMixedSitting() {
  const fixture = await createProctoredAttempt(server, { classmateNames: ['Ada', 'Bo', 'Cy'] });
  const [ada, , cy] = fixture.classmates;
  await (await fixture.start(ada)).submit();
  await fixture.start(cy);
  await fixture.attempt.sendEvent({ kind: 'appExit', durationSec: 20 });

  const getPage = (query = '') =>
    requireBody(fixture.admin.get(`${fixture.monitorPath}/candidates?${query}`));
  const listNames = async (query = '') => (await getPage(query)).items.map((item) => item.displayName);
  return { ...fixture, getPage, listNames };
}

describe('GET /live-exams', () => {
  it('counts the candidates in progress', async () => {
    const { admin, exam } = await createMixedSitting();

    const response = await admin.get('/live-exams');

    expect(response.body.items).toMatchObject([
      { id: exam.id, assignedCount: 4, inProgressCount: 2, submittedCount: 1 },
    ]);
  });

  it('keeps a closed exam while an attempt is open', async () => {
    const { admin } = await createProctoredAttempt(server, { closesAt: server.clock.getInstant(5) });
    server.clock.advanceSeconds(600);

    expect((await admin.get('/live-exams')).body.items).toHaveLength(1);
  });

  it('omits a closed exam without open attempts', async () => {
    const { admin } = await createMonitoredExam(server, { closesAt: server.clock.getInstant(5) });
    server.clock.advanceSeconds(600);

    expect((await admin.get('/live-exams')).body.items).toEqual([]);
  });
});

describe('the candidate list', () => {
  it('has a count per state', async () => {
    const { admin, monitorPath } = await createMixedSitting();

    const response = await admin.get(monitorPath);

    expect(response.body.counts).toMatchObject({
      assigned: 4,
      flagged: 1,
      inProgress: 2,
      notStarted: 1,
      submitted: 1,
    });
  });

  it('puts flagged candidates first and finished ones last', async () => {
    const { candidate, listNames } = await createMixedSitting();

    expect(await listNames()).toEqual([candidate.displayName, 'Cy', 'Bo', 'Ada']);
  });

  it('continues from the cursor', async () => {
    const { getPage, listNames } = await createMixedSitting();

    const { nextCursor } = await getPage('limit=2');

    expect(await listNames(`limit=2&cursor=${nextCursor}`)).toEqual(['Bo', 'Ada']);
  });

  it('filters by state', async () => {
    const { listNames } = await createMixedSitting();

    expect(await listNames('filter=notStarted')).toEqual(['Bo']);
  });

  it('searches by name', async () => {
    const { listNames } = await createMixedSitting();

    expect(await listNames('search=CY')).toEqual(['Cy']);
  });
});

describe("a candidate's card", () => {
  it('shows the question number and the time left', async () => {
    const { getCard } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(60);

    expect((await getCard()).attempt).toMatchObject({
      state: 'inProgress',
      questionNumber: 1,
      remainingSec: 29 * 60,
    });
  });

  it('shows the newest location when an older one arrives later', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(120);
    await attempt.sendLocation({ lat: 2 });

    await attempt.sendLocation({ lat: 1, at: server.clock.getInstant(-1) });

    expect((await getCard()).lastLocation.lat).toBe(2);
  });

  it.each([
    [299, []],
    [300, ['noSignal']],
  ])('has, %i seconds after the last upload, the flags %j', async (elapsedSec, expectedFlags) => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(100);
    await Promise.all([attempt.sendLocation(), attempt.sendSnapshot()]);

    server.clock.advanceSeconds(elapsedSec);

    expect((await getCard()).flags).toEqual(expectedFlags);
  });

  it('keeps its signal when an older location arrives later', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(600);
    await Promise.all([attempt.sendLocation(), attempt.sendSnapshot()]);

    await attempt.sendLocation({ at: server.clock.getInstant(-9) });

    expect((await getCard()).flags).toEqual([]);
  });

  it('counts a repeated report of an app exit once', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    const exit = { id: randomUUID(), kind: 'appExit', durationSec: 20 };

    await attempt.sendEvent(exit);
    await attempt.sendEvent(exit);

    expect((await getCard()).appExitCount).toBe(1);
  });

  it('is flagged when locations arrive without snapshots', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(300);

    await attempt.sendLocation();

    expect((await getCard()).flags).toEqual(['noSnapshots']);
  });

  it('has no signal in an unproctored exam after 5 minutes without a request', async () => {
    const { getCard } = await createProctoredAttempt(server, { proctored: false });

    server.clock.advanceSeconds(300);

    expect((await getCard()).flags).toEqual(['noSignal']);
  });

  it("counts an unproctored player's status poll as a signal", async () => {
    const { attempt, getCard } = await createProctoredAttempt(server, { proctored: false });
    server.clock.advanceSeconds(300);

    await attempt.getStatus();

    expect((await getCard()).flags).toEqual([]);
  });

  it('expects no signal during a pause', async () => {
    const { attempt, candidate, getCard } = await createProctoredAttempt(server, { allowPause: true });
    await candidate.post(`/attempts/${attempt.id}/pause`);

    server.clock.advanceSeconds(600);

    expect(await getCard()).toMatchObject({ flags: [], attempt: { state: 'paused' } });
  });

  it('is flagged after a revoked permission', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);

    await attempt.sendEvent({ kind: 'cameraRevoked' });

    expect((await getCard()).flags).toEqual(['permissionRevoked']);
  });

  it('is flagged after a device switch', async () => {
    const { candidate, start, getCard } = await createProctoredAttempt(server);

    await start(await createSecondSession(server, candidate));

    expect((await getCard()).flags).toEqual(['deviceSwitch']);
  });

  it('ignores a learn-mode attempt', async () => {
    const { candidate, exam, getCard } = await createMonitoredExam(server, {
      learnModeAvailability: 'always',
    });

    await requireBody(candidate.post('/attempts', { id: randomUUID(), examId: exam.id, mode: 'learn' }));

    expect((await getCard()).attempt).toBeNull();
  });
});

describe("a candidate's timeline", () => {
  async function createFinishedAttempt() {
    const fixture = await createProctoredAttempt(server);
    const { attempt } = fixture;
    for (const act of [attempt.sendLocation, attempt.sendSnapshot, attempt.submit]) {
      server.clock.advanceSeconds(10);
      await act();
    }
    return fixture;
  }

  it('lists everything newest first, also after the exam has closed', async () => {
    const { listTimeline } = await createFinishedAttempt();
    server.clock.advanceSeconds(24 * 3600);

    const entries = await listTimeline();

    expect(entries.map((entry) => entry.kind)).toEqual(['submitted', 'snapshot', 'location', 'started']);
  });

  it('omits captures from the activity filter', async () => {
    const { listTimeline } = await createFinishedAttempt();

    const entries = await listTimeline('filter=activity');

    expect(entries.map((entry) => entry.kind)).toEqual(['submitted', 'started']);
  });

  it('continues from the cursor', async () => {
    const { admin, candidatePath, listTimeline } = await createFinishedAttempt();
    const { nextCursor } = await requireBody(admin.get(`${candidatePath}/timeline?limit=2`));

    const entries = await listTimeline(`cursor=${nextCursor}`);

    expect(entries.map((entry) => entry.kind)).toEqual(['location', 'started']);
  });

  it('shows an offline gap with its duration', async () => {
    const { attempt, listTimeline } = await createProctoredAttempt(server);
    server.clock.advanceSeconds(400);

    await attempt.getStatus();

    expect(await listTimeline()).toContainEqual(
      expect.objectContaining({ kind: 'offlineGap', durationSec: 400 }),
    );
  });
});
