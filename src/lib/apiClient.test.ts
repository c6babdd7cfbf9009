import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from './apiClient';

type Outcome = { status: number; data?: unknown } | 'noResponse';

/** Creates a client whose requests end in `outcomes` in order. The last one repeats. */
function createClient(outcomes: Outcome[], getToken: () => string | null = () => 'token') {
  const requests: InternalAxiosRequestConfig[] = [];
  const onUnauthorized = jest.fn();
  const adapter: AxiosAdapter = async (config) => {
    const outcome = outcomes[Math.min(requests.length, outcomes.length - 1)]!;
    requests.push(config);
    if (outcome === 'noResponse') throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    const response = { data: undefined, statusText: '', headers: {}, config, ...outcome };
    if (outcome.status >= 400) throw new AxiosError('failed', undefined, config, undefined, response);
    return response;
  };
  const apiClient = createApiClient({
    baseUrl: 'https://api.test/markwell',
    adapter,
    retryBaseDelayMs: 0,
    createMultipartBody: async (content) => content,
    getToken,
    onUnauthorized,
  });
  return { apiClient, requests, onUnauthorized };
}

it('times out a request after 15 seconds', async () => {
  const { apiClient, requests } = createClient([{ status: 200 }]);

  await apiClient.get('/me');

  expect(requests[0]?.timeout).toBe(15_000);
});

it('encodes path parameters', async () => {
  const { apiClient, requests } = createClient([{ status: 200 }]);

  await apiClient.get('/members/{id}', { path: { id: 'a/b' } });

  expect(requests[0]?.url).toBe('/members/a%2Fb');
});

it.each<Outcome>(['noResponse', { status: 503 }])('retries after %j', async (failure) => {
  const { apiClient } = createClient([failure, { status: 200, data: { token: 'new' } }]);

  const response = await apiClient.post('/auth/login', { body: { email: 'a@b.test', password: 'secret' } });

  expect(response).toEqual({ token: 'new' });
});

it('rejects with a network error after two retries', async () => {
  const { apiClient, requests } = createClient(['noResponse']);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'network_error', status: null });
  expect(requests).toHaveLength(3);
});

it('sends one request when isRetryEnabled is false', async () => {
  const { apiClient, requests } = createClient(['noResponse']);

  await expect(apiClient.get('/me', { isRetryEnabled: false })).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

it('does not retry a refused request', async () => {
  const { apiClient, requests } = createClient([{ status: 409 }]);

  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

it('retries with the original token after the user changes', async () => {
  const getToken = jest.fn().mockReturnValueOnce('first').mockReturnValue('second');
  const { apiClient, requests } = createClient(['noResponse', { status: 200 }], getToken);

  await apiClient.get('/me');

  expect(requests[1]?.headers.Authorization).toBe('Bearer first');
});

it('exposes the code and fields of an error response', async () => {
  const data = { code: 'invalid_input', message: 'email is invalid', fields: { email: 'invalid_format' } };
  const { apiClient } = createClient([{ status: 400, data }]);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 400, ...data });
});

it('keeps the status of an error response that is not JSON', async () => {
  const { apiClient } = createClient([{ status: 500, data: '<html>' }]);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 500, code: 'unexpected_response' });
});

it('reports the token that a 401 rejected', async () => {
  const { apiClient, onUnauthorized } = createClient([{ status: 401 }]);

  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

it('resolves a file URL under the path of the API address', () => {
  const { apiClient } = createClient([]);

  expect(apiClient.resolveFileUrl('/files/a.png?s=1')).toBe('https://api.test/markwell/files/a.png?s=1');
});
