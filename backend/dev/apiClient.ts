import supertest, { type Response, type Test } from 'supertest';

export type ApiClient = {
  get: (path: string) => Test;
  post: (path: string, body?: object) => Test;
  put: (path: string, body?: object) => Test;
  patch: (path: string, body?: object) => Test;
  delete: (path: string) => Test;
};

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const request = supertest(baseUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  return {
    get: (path) => request.get(path).set(headers),
    post: (path, body) => request.post(path).set(headers).send(body),
    put: (path, body) => request.put(path).set(headers).send(body),
    patch: (path, body) => request.patch(path).set(headers).send(body),
    delete: (path) => request.delete(path).set(headers),
  };
}

/** Returns the body of a setup request, and throws the server's error when it was refused. */
export async function requireBody<Body = Response['body']>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}
