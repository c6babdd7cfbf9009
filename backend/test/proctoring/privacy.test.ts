import { beforeAll, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { createInstitute, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createProctoredAttempt } from './proctoredAttempts.js';

const DAY_SEC = 24 * 3600;

const server = setUpTestServer();

async function createAttemptWithCaptures() {
  const fixture = await createProctoredAttempt(server);
  await fixture.attempt.sendLocation();
  await fixture.attempt.sendSnapshot();
  await fixture.attempt.sendEvent({ kind: 'appExit', durationSec: 30 });
  const [{ image_key: imageKey }] = await queryAsMember(
    server,
    fixture.admin,
    "SELECT image_key FROM proctor_events WHERE kind = 'snapshot'",
  );
  return { ...fixture, imageKey };
}

async function listStoredKinds({ attempt }) {
  const { rows } = await server.dependencies.database.ownerPool.query(
    'SELECT kind FROM proctor_events WHERE attempt_id = $1 ORDER BY kind',
    [attempt.id],
  );
  return rows.map((row) => row.kind);
}

async function runJobsAfterDays(dayCount: number) {
  server.clock.advanceSeconds(dayCount * DAY_SEC);
  await server.runJobs();
}

describe('access to snapshots and locations', () => {
  let fixture;
  let otherAdmin;

  function requestMonitorStatuses(member) {
    const paths = [
      `${fixture.monitorPath}/candidates`,
      fixture.candidatePath,
      `${fixture.candidatePath}/timeline`,
    ];
    return Promise.all(paths.map(async (path) => (await member.get(path)).status));
  }

  beforeAll(async () => {
    fixture = await createAttemptWithCaptures();
    otherAdmin = (await createInstitute(server)).admin;
  });

  it("is given to the institute's administrator", async () => {
    expect(await requestMonitorStatuses(fixture.admin)).toEqual([200, 200, 200]);
  });

  it.each(['author', 'examiner', 'candidate'])('is refused to the role %s', async (role) => {
    expect(await requestMonitorStatuses(fixture[role])).toEqual([403, 403, 403]);
  });

  it("is refused to another institute's administrator", async () => {
    expect(await requestMonitorStatuses(otherAdmin)).toEqual([404, 404, 404]);
  });

  it.each(['author', 'examiner', 'candidate'])(
    'is hidden from the role %s by row-level security',
    async (role) => {
      expect(await queryAsMember(server, fixture[role], 'SELECT id FROM proctor_events')).toEqual([]);
    },
  );

  it("is not summarized for the candidate or another institute's administrator", async () => {
    const query = 'SELECT attempt_id FROM proctor_summaries';

    const rows = await Promise.all(
      [fixture.candidate, otherAdmin].map((member) => queryAsMember(server, member, query)),
    );

    expect(rows).toEqual([[], []]);
  });

  it('is hidden from another institute by row-level security', async () => {
    expect(await queryAsMember(server, otherAdmin, 'SELECT id FROM proctor_events')).toEqual([]);
  });

  it('needs a signed URL for the image file', async () => {
    expect((await fixture.candidate.get(`/files/${fixture.imageKey}`)).status).toBe(403);
  });
});

describe('retention', () => {
  it('keeps captures for 90 days by default', async () => {
    const fixture = await createAttemptWithCaptures();

    await runJobsAfterDays(89);

    expect(await listStoredKinds(fixture)).toEqual(['appExit', 'location', 'snapshot']);
  });

  it('deletes snapshots and locations after the period, and keeps incidents', async () => {
    const fixture = await createAttemptWithCaptures();

    await runJobsAfterDays(90);

    expect(await listStoredKinds(fixture)).toEqual(['appExit']);
  });

  it("deletes an expired snapshot's file", async () => {
    const { imageKey } = await createAttemptWithCaptures();

    await runJobsAfterDays(90);

    await expect(server.dependencies.fileStorage.read(imageKey)).rejects.toThrow('ENOENT');
  });

  it("applies each institute's own period", async () => {
    const [shortPeriod, defaultPeriod] = [
      await createAttemptWithCaptures(),
      await createAttemptWithCaptures(),
    ];
    await requireBody(
      shortPeriod.admin.patch('/institute', { name: 'Northfield Academy', proctoringRetentionDays: 7 }),
    );

    await runJobsAfterDays(7);

    expect(await listStoredKinds(shortPeriod)).toHaveLength(1);
    expect(await listStoredKinds(defaultPeriod)).toHaveLength(3);
  });

  it('deletes the captures of a deleted account only', async () => {
    const [deleted, kept] = [await createAttemptWithCaptures(), await createAttemptWithCaptures()];

    await requireBody(deleted.candidate.delete('/me'));

    expect(await listStoredKinds(deleted)).toEqual(['appExit']);
    expect(await listStoredKinds(kept)).toHaveLength(3);
  });
});
