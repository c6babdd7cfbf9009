import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { buildRequest, OPERATIONS, sendRequest } from './operations.js';
import { seedInstitute } from './seededInstitute.js';

const server = setUpTestServer();
const NESTING_DEPTH = 100_000;
const MALFORMED_STRINGS = ['a\u0000b', '\ud800', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00'];
const MALFORMED_NUMBERS = [1e308, -1e308, 2 ** 31, 2 ** 53 - 1, 1e-9];
let seeded;

beforeAll(async () => {
  seeded = await seedInstitute(server);
});

/** Every copy of `value` in which one string or number is malformed. */
function listMutations(value) {
  if (typeof value === 'string') return MALFORMED_STRINGS;
  if (typeof value === 'number') return MALFORMED_NUMBERS;
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    listMutations(child).map((mutation) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: mutation }),
    ),
  );
}

const getClient = ({ roles }) => seeded.clients[roles?.[0] ?? 'author'];

async function listServerErrors(operation, requests) {
  const responses = await Promise.all(requests.map((request) => sendRequest(getClient(operation), request)));
  return requests
    .filter((_, index) => responses[index].status >= 500)
    .map(({ query, body }) => ({ query, body }));
}

describe('a malformed body', () => {
  const bodyOperations = OPERATIONS.filter(({ requestBody }) => requestBody);
  const jsonOperations = bodyOperations.filter(({ requestBody }) => requestBody.content['application/json']);

  it.each(bodyOperations)(
    'with a NUL character or an extreme value causes no 5xx in $operationId',
    async (operation) => {
      const request = buildRequest(operation, seeded.ids);
      const requests = listMutations(request.body).map((body) => ({ ...request, body }));

      expect(await listServerErrors(operation, requests)).toEqual([]);
    },
  );

  it.each(jsonOperations)('with deep nesting gets a 400 from $operationId', async (operation) => {
    const body = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

    expect(
      (await sendRequest(getClient(operation), { ...buildRequest(operation, seeded.ids), body })).status,
    ).toBe(400);
  });

  it('that is not JSON gets a 400', async () => {
    expect((await server.anonymous.post('/auth/login').type('json').send('{"email":')).status).toBe(400);
  });

  it('above the size limit gets a 413', async () => {
    expect((await server.anonymous.post('/auth/login', { email: 'a'.repeat(3_000_000) })).status).toBe(413);
  });
});

describe('a malformed query', () => {
  const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const values = [
    'a\u0000b',
    '1e308',
    ...[-1, 1e308, 'a\u0000b', ['x', 'y'], [1e308, 'x']].map(encodeCursor),
  ];
  const listQueryNames = ({ parameters = [] }) =>
    parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);

  it.each(OPERATIONS.filter((operation) => listQueryNames(operation).length > 0))(
    'causes no 5xx in $operationId',
    async (operation) => {
      const request = buildRequest(operation, seeded.ids);
      const requests = listQueryNames(operation).flatMap((name) =>
        values.map((value) => ({ ...request, query: { ...request.query, [name]: value } })),
      );

      expect(await listServerErrors(operation, requests)).toEqual([]);
    },
  );
});
