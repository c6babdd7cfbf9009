import { randomBytes, randomUUID } from 'node:crypto';

import { createBlobFormData } from '../../dev/preview/blobs';
import type { LocalFile } from '../../src/device/types';
import { createApiClient, type ApiClient } from '../../src/lib/apiClient';
import type { Member, Role } from '../../src/lib/apiTypes';
import { getEnvironment } from './environment';
import { receiveSignInCode } from './mail';

const DEMO_PASSWORD = 'markwell-demo';

export type UserAccount = { email: string; token: string; api: ApiClient };
export type Account = UserAccount & { member: Member };

export type TestInstitute = {
  admin: Account;
  /** Invites a member and signs them in. */
  addMember: (role: Role, displayName: string) => Promise<Account>;
};

function createClient(token: string | null): ApiClient {
  return createApiClient({
    baseUrl: getEnvironment().apiUrl,
    adapter: 'http',
    retryBaseDelayMs: 100,
    createMultipartBody: createBlobFormData,
    getToken: () => token,
  });
}

/** Wraps bytes as a file that `api.upload` accepts. */
export function createUploadFile(name: string, type: string, content: Buffer): LocalFile {
  return { name, type, uri: `data:${type};base64,${content.toString('base64')}` };
}

export function createEmail(displayName: string): string {
  const localPart = displayName.toLowerCase().replace(/[^a-z]/g, '') || 'member';
  return `${localPart}@${randomBytes(3).toString('hex')}.example`;
}

/** Signs in with a one-time code, which creates the account if `email` is new. */
export async function signInWithCode(email: string): Promise<UserAccount> {
  const anonymousApi = createClient(null);
  const code = await receiveSignInCode(email, () =>
    anonymousApi.post('/auth/code/request', { body: { email } }),
  );
  const { token } = await anonymousApi.post('/auth/code/verify', { body: { email, code } });
  return { email, token, api: createClient(token) };
}

async function loadMember(user: UserAccount): Promise<Account> {
  const { member } = await user.api.get('/me');
  if (!member) throw new Error(`${user.email} has no membership`);
  return { ...user, member };
}

/** Starts another session for the same member, as a second phone would. */
export async function createSecondSession({ email }: Account): Promise<Account> {
  return loadMember(await signInWithCode(email));
}

/** Signs in to the seeded institute, which all tests of a run share. */
export async function signInDemoAccount(role: Role): Promise<Account> {
  const email = `${role}@northfield.example`;
  const { token } = await createClient(null).post('/auth/login', {
    body: { email, password: DEMO_PASSWORD },
  });
  return loadMember({ email, token, api: createClient(token) });
}

export async function createInstitute(name = 'Riverside College'): Promise<TestInstitute> {
  const user = await signInWithCode(createEmail('Dana Whitfield'));
  await user.api.post('/institutes', { body: { id: randomUUID(), name, displayName: 'Dana Whitfield' } });

  return {
    admin: await loadMember(user),
    async addMember(role, displayName) {
      const email = createEmail(displayName);
      await user.api.post('/members', { body: { email, role, displayName } });
      return loadMember(await signInWithCode(email));
    },
  };
}
