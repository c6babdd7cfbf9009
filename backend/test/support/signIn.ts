import { randomUUID } from 'node:crypto';
import { createApiClient, requireBody } from '../../dev/apiClient.js';
import type { TestServer } from './testServer.js';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export async function requestCode(server: TestServer, email: string) {
  await requireBody(server.anonymous.post('/auth/code/request', { email }));
  await server.runJobs();
  const message = server.sentMail.findLast(
    ({ recipient, subject }) => recipient === email.toLowerCase() && subject.includes('sign-in code'),
  );
  return message.subject.slice(0, 6);
}

export async function signInByCode(server: TestServer, email = generateEmail()) {
  const code = await requestCode(server, email);
  const { token } = await requireBody(server.anonymous.post('/auth/code/verify', { email, code }));
  return { ...createApiClient(server.baseUrl, token), email, token };
}
