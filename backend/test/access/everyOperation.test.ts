import { beforeAll, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { createMember } from '../../dev/memberClients.js';
import { ALL_ROLES } from '../../src/modules/members/roles.js';
import { createInstitute } from '../support/factories.js';
import { signInByCode } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildRequest, OPERATIONS, sendRequest } from './operations.js';
import { digestInstitute, seedInstitute } from './seededInstitute.js';

const server = setUpTestServer();
const ROLE_OPERATIONS = OPERATIONS.filter(({ roles }) => roles);
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
let seeded;

beforeAll(async () => {
  seeded = await seedInstitute(server);
});

const callOperation = (client, operation) => sendRequest(client, buildRequest(operation, seeded.ids));

/** A response may repeat an ID from the request, and nothing else that identifies the seeded data. */
async function expectNoAccess(client, operation) {
  const request = buildRequest(operation, seeded.ids);
  const digestBefore = await digestInstitute(server, seeded.instituteId);

  const response = await sendRequest(client, request);

  const isRead = operation.method === 'get' && operation.path.includes('{');
  const unsentIds = [seeded.instituteId, ...Object.values(seeded.ids)].filter(
    (id) => !JSON.stringify(request).includes(id),
  );
  expect(response.status).toBeLessThan(500);
  expect(response.body.message ?? '').not.toMatch(/Invalid input|Invalid option|Too (small|big)/);
  expect(isRead && response.ok ? response.body.items : []).toEqual([]);
  expect((response.text?.match(UUID_PATTERN) ?? []).filter((id) => unsentIds.includes(id))).toEqual([]);
  expect(await digestInstitute(server, seeded.instituteId)).toEqual(digestBefore);
}

it('has no public operation besides sign-in and health', () => {
  const publicPaths = OPERATIONS.filter(({ security }) => security.length === 0).map(({ path }) => path);

  expect(publicPaths.toSorted()).toEqual([
    '/auth/code/request',
    '/auth/code/verify',
    '/auth/login',
    '/health',
  ]);
});

describe('without a token', () => {
  it.each(OPERATIONS.filter(({ security }) => security.length > 0))(
    '$operationId returns 401',
    async (operation) => {
      expect((await callOperation(server.anonymous, operation)).status).toBe(401);
    },
  );
});

describe('without a membership', () => {
  let user;

  beforeAll(async () => {
    user = await signInByCode(server);
  });

  it.each(ROLE_OPERATIONS)('$operationId returns 403', async (operation) => {
    expect((await callOperation(user, operation)).status).toBe(403);
  });
});

describe.each(ALL_ROLES)('with the wrong role %s', (role) => {
  it.each(ROLE_OPERATIONS.filter(({ roles }) => !roles.includes(role)))(
    '$operationId returns 403',
    async (operation) => {
      expect((await callOperation(seeded.clients[role], operation)).body.code).toBe('forbidden');
    },
  );
});

describe("with the owner's session", () => {
  const readOperations = ROLE_OPERATIONS.filter(({ method }) => method === 'get');

  it.each(readOperations)(
    '$operationId finds the IDs that the other sessions are refused',
    async (operation) => {
      expect((await callOperation(seeded.clients[operation.roles[0]], operation)).status).toBeOneOf([
        200, 403, 409,
      ]);
    },
  );
});

describe.each(ALL_ROLES)("with another institute's IDs, as its %s", (role) => {
  let outsider;

  beforeAll(async () => {
    outsider = (await createInstitute(server))[role];
  });

  it.each(ROLE_OPERATIONS.filter(({ roles }) => roles.includes(role)))(
    '$operationId reads and changes nothing',
    (operation) => expectNoAccess(outsider, operation),
  );
});

describe("with another candidate's IDs", () => {
  const takesPersonalId = ({ path, requestBody }) =>
    /^\/(attempts|answer-sheets|members)\/\{|memberId|attemptId/.test(path + JSON.stringify(requestBody));
  let classmate;

  beforeAll(async () => {
    classmate = await createMember(server, seeded.instituteId, 'candidate');
    await requireBody(
      seeded.clients.admin.patch(`/groups/${seeded.ids.groupId}/members`, { addedMemberIds: [classmate.id] }),
    );
  });

  it.each(
    ROLE_OPERATIONS.filter(
      (operation) => operation.roles.includes('candidate') && takesPersonalId(operation),
    ),
  )('$operationId reads and changes nothing', (operation) => expectNoAccess(classmate, operation));
});
