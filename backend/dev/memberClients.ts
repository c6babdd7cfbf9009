import { randomUUID } from 'node:crypto';
import { createSession } from '../src/modules/accounts/sessions.js';
import { users } from '../src/modules/accounts/tables.js';
import { institutes } from '../src/modules/institutes/tables.js';
import type { Role } from '../src/modules/members/roles.js';
import { members } from '../src/modules/members/tables.js';
import { createApiClient, type ApiClient } from './apiClient.js';
import type { LocalServer } from './localServer.js';

/** A signed-in, active member. `id` is the member ID. */
export type MemberClient = ApiClient & {
  id: string;
  instituteId: string;
  userId: string;
  email: string;
  displayName: string;
  role: Role;
  token: string;
};

type MemberOptions = { email?: string; displayName?: string; rollNumber?: string; passwordHash?: string };

export async function insertInstitute(server: LocalServer, name: string): Promise<string> {
  const id = randomUUID();
  await server.dependencies.database.owner
    .insert(institutes)
    .values({ id, name, createdAt: server.clock.getTime() });
  return id;
}

/** Another session of the same member, as on a second phone. */
export async function createSecondSession(
  server: LocalServer,
  member: Omit<MemberClient, keyof ApiClient | 'token'>,
): Promise<MemberClient> {
  const session = { userId: member.userId, memberId: member.id };
  const token = await createSession(server.dependencies.database.owner, session, server.clock.getTime());
  return { ...member, token, ...createApiClient(server.baseUrl, token) };
}

/** Inserts the user, the membership and a session directly, without the invite and sign-in steps. */
export async function createMember(
  server: LocalServer,
  instituteId: string,
  role: Role,
  options: MemberOptions = {},
): Promise<MemberClient> {
  const { owner } = server.dependencies.database;
  const [id, userId, createdAt] = [randomUUID(), randomUUID(), server.clock.getTime()];
  const {
    email = `${id}@example.org`,
    displayName = `${role} ${id.slice(0, 4)}`,
    rollNumber,
    passwordHash,
  } = options;

  await owner.insert(users).values({ id: userId, email, passwordHash, createdAt });
  await owner
    .insert(members)
    .values({ id, instituteId, userId, email, role, displayName, rollNumber, status: 'active', createdAt });
  return createSecondSession(server, { id, instituteId, userId, email, displayName, role });
}
