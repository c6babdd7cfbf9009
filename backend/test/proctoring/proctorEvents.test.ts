import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { createJpeg, createProctoredAttempt } from './proctoredAttempts.js';

const server = setUpTestServer();

async function readImageMetadata(imageUrl: string) {
  const response = await server.anonymous.get(imageUrl);
  return sharp(response.body).metadata();
}

describe('POST /proctor-events', () => {
  it('stores a queued location with its capture and arrival times', async () => {
    const { attempt, listTimeline } = await createProctoredAttempt(server);
    const at = server.clock.getInstant(1);
    server.clock.advanceSeconds(240);

    await attempt.sendLocation({ at });

    expect(await listTimeline('filter=locations')).toMatchObject([
      { lat: 59.3293, lng: 18.0686, accuracyM: 12, at, receivedAt: server.clock.getInstant(0) },
    ]);
  });

  it('stores a repeated ID once', async () => {
    const { attempt, listTimeline } = await createProctoredAttempt(server);
    const id = randomUUID();

    const responses = await Promise.all([attempt.sendLocation({ id }), attempt.sendLocation({ id })]);

    expect(responses.map((response) => response.status)).toEqual([204, 204]);
    expect(await listTimeline('filter=locations')).toHaveLength(1);
  });

  it('replaces a capture time in the future with the arrival time', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);

    await attempt.sendLocation({ at: server.clock.getInstant(600) });

    expect((await getCard()).lastLocation.at).toBe(server.clock.getInstant(0));
  });

  it('returns 400 for a latitude out of range', async () => {
    const { attempt } = await createProctoredAttempt(server);

    const response = await attempt.sendLocation({ lat: 91 });

    expect(response.body.fields).toEqual({ lat: 'too_big' });
  });

  it('returns 403 for an unproctored attempt', async () => {
    const { attempt } = await createProctoredAttempt(server, { proctored: false });

    expect((await attempt.sendLocation()).body.code).toBe('not_proctored');
  });

  it("returns 404 for another candidate's attempt", async () => {
    const { attempt, start, classmates } = await createProctoredAttempt(server, { classmateNames: ['Mei'] });
    const otherAttempt = await start(classmates[0]);

    expect((await otherAttempt.sendLocation({ attemptId: attempt.id })).status).toBe(404);
  });

  it('accepts a location captured before the submit that arrives after it', async () => {
    const { attempt } = await createProctoredAttempt(server);
    const at = server.clock.getInstant(0);
    await attempt.submit();
    server.clock.advanceSeconds(3600);

    expect((await attempt.sendLocation({ at })).status).toBe(204);
  });

  it('refuses a location captured after the submit', async () => {
    const { attempt } = await createProctoredAttempt(server);
    await attempt.submit();
    server.clock.advanceSeconds(60);

    expect((await attempt.sendLocation()).body.code).toBe('attempt_not_in_progress');
  });

  it('refuses a location captured during a pause', async () => {
    const { attempt, candidate } = await createProctoredAttempt(server, { allowPause: true });
    await candidate.post(`/attempts/${attempt.id}/pause`);
    server.clock.advanceSeconds(60);

    expect((await attempt.sendLocation()).body.code).toBe('attempt_not_in_progress');
  });

  it('logs a phone call with its duration', async () => {
    const { attempt, listTimeline } = await createProctoredAttempt(server);

    await attempt.sendEvent({ kind: 'appExit', durationSec: 95 });

    expect(await listTimeline()).toContainEqual(
      expect.objectContaining({ kind: 'appExit', durationSec: 95 }),
    );
  });

  it('applies no penalty for leaving the app', async () => {
    const { attempt, candidate } = await createProctoredAttempt(server);
    await attempt.sendEvent({ kind: 'appExit', durationSec: 95 });

    await attempt.submit();

    const response = await candidate.get(`/attempts/${attempt.id}/result`);
    expect(response.body).toMatchObject({ state: 'submitted', percent: 100 });
  });
});

describe('POST /proctor-events/snapshots', () => {
  it('scales a large image down to 480 pixels', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);

    await attempt.sendSnapshot({}, await createJpeg(1200, 1600));

    const metadata = await readImageMetadata((await getCard()).lastSnapshot.imageUrl);
    expect(metadata).toMatchObject({ format: 'jpeg', width: 360, height: 480 });
  });

  it('keeps the first image when its ID is sent again', async () => {
    const { attempt, getCard } = await createProctoredAttempt(server);
    const id = randomUUID();
    await attempt.sendSnapshot({ id }, await createJpeg(30, 40));

    await attempt.sendSnapshot({ id }, await createJpeg(60, 80));

    expect(await readImageMetadata((await getCard()).lastSnapshot.imageUrl)).toMatchObject({ width: 30 });
  });

  it('returns 400 for a file that is not an image', async () => {
    const { attempt } = await createProctoredAttempt(server);

    expect((await attempt.sendSnapshot({}, Buffer.from('text'))).body.code).toBe('unsupported_file_type');
  });

  it('returns 413 above 512 KB', async () => {
    const { attempt } = await createProctoredAttempt(server);

    expect((await attempt.sendSnapshot({}, Buffer.alloc(513 * 1024))).status).toBe(413);
  });
});
