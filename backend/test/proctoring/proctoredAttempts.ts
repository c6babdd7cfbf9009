import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { requireBody } from '../../dev/apiClient.js';
import { startAttempt, submitAttempt } from '../../dev/attemptClient.js';
import type { MemberClient } from '../../dev/memberClients.js';
import { addMember, createInstitute, createPublishedExam } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

export function createJpeg(width = 36, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#888888' } })
    .jpeg()
    .toBuffer();
}

/** Starts an attempt and returns the requests that the candidate's phone can send for it. */
async function startMonitoredAttempt(server: TestServer, candidate: MemberClient, examId: string) {
  const attempt = await startAttempt(candidate, examId);
  const createFields = () => ({ id: randomUUID(), attemptId: attempt.id, at: server.clock.getInstant(0) });
  const sendEvent = (event: object) => candidate.post('/proctor-events', { ...createFields(), ...event });

  return {
    ...attempt,
    sendEvent,
    sendLocation: (overrides = {}) =>
      sendEvent({ kind: 'location', lat: 59.3293, lng: 18.0686, accuracyM: 12, ...overrides }),
    sendSnapshot: async (overrides = {}, image?: Buffer) =>
      candidate
        .post('/proctor-events/snapshots')
        .field({ ...createFields(), ...overrides })
        .attach('image', image ?? (await createJpeg()), 'snapshot.jpg'),
    getStatus: () => requireBody(candidate.get(`/attempts/${attempt.id}/status`)),
    /** Submits the correct answer to the exam's one question. */
    submit: () => requireBody(submitAttempt(candidate, attempt, [1])),
  };
}

/** A published, proctored 30-minute exam for the institute's candidate and one classmate per name. */
export async function createMonitoredExam(
  server: TestServer,
  { classmateNames = [], ...examOverrides } = {},
) {
  const institute = await createInstitute(server);
  const { admin, candidate } = institute;
  const classmates = await Promise.all(
    classmateNames.map((displayName) => addMember(institute, 'candidate', { displayName })),
  );
  const candidateIds = [candidate, ...classmates].map((member) => member.id);
  const exam = await createPublishedExam(institute, { proctored: true, candidateIds, ...examOverrides });
  const monitorPath = `/exams/${exam.id}/monitor`;
  const candidatePath = `${monitorPath}/candidates/${candidate.id}`;

  return {
    ...institute,
    classmates,
    exam,
    monitorPath,
    candidatePath,
    start: (member = candidate) => startMonitoredAttempt(server, member, exam.id),
    getCard: async () => (await requireBody(admin.get(candidatePath))).candidate,
    listTimeline: async (query = '') =>
      (await requireBody(admin.get(`${candidatePath}/timeline?${query}`))).items,
  };
}

export async function createProctoredAttempt(server: TestServer, overrides = {}) {
  const monitoredExam = await createMonitoredExam(server, overrides);
  return { ...monitoredExam, attempt: await monitoredExam.start() };
}
