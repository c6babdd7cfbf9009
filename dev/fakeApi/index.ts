import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '../../src/lib/apiError';
import type { OperationId } from '../../src/lib/apiTypes';
import { findOperation } from './findOperation';
import { createHandlers } from './handlers';
import { buildMe } from './rows/auth';
import type { FakeHandler, FakeRequest, FakeResponse, FakeSession } from './types';

type FakeError = { status: number; code: string; fields?: Record<string, string>; [detail: string]: unknown };

export type FakeApi = {
  adapter: AxiosAdapter;
  session: FakeSession;
  /** Replaces the operation's handler with a fixed body or another handler. */
  setResponse: <Id extends OperationId>(
    operationId: Id,
    response: FakeResponse<Id> | FakeHandler<Id>,
  ) => void;
  setError: (operationId: OperationId, error: FakeError) => void;
  /** Restores the operation's default handler. */
  clearResponse: (operationId: OperationId) => void;
  /** While offline, requests fail without a response and are not logged. */
  setOffline: (isOffline: boolean) => void;
  getRequests: <Id extends OperationId>(operationId: Id) => FakeRequest<Id>[];
};

function readRequest({ method = 'get', url = '', params, data, headers }: InternalAxiosRequestConfig) {
  const { operationId, path } = findOperation(method, url);
  const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
  const token = headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null;
  return { operationId, request: { path, query: params ?? {}, body, token } };
}

/** The server's routes in memory, as an axios adapter. */
export function createFakeApi(): FakeApi {
  const session: FakeSession = { me: buildMe() };
  const defaultHandlers = createHandlers(session);
  const overrides = new Map<OperationId, unknown>();
  const requestLog: { operationId: OperationId; request: unknown }[] = [];
  let isOffline = false;

  async function runHandler(operationId: OperationId, request: unknown): Promise<unknown> {
    if (!overrides.has(operationId) && !defaultHandlers[operationId]) {
      throw new Error(`the fake API has no handler for ${operationId}; call setResponse`);
    }
    const handler = overrides.has(operationId) ? overrides.get(operationId) : defaultHandlers[operationId];
    return typeof handler === 'function' ? handler(request) : handler;
  }

  const adapter: AxiosAdapter = async (config) => {
    if (isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { operationId, request } = readRequest(config);
    requestLog.push({ operationId, request });
    const createResponse = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: typeof body === 'string' ? body : JSON.stringify(body),
    });

    try {
      const body = await runHandler(operationId, request);
      return createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const response = error.status === null ? undefined : createResponse(error.status, error.body);
      throw new AxiosError(error.message, undefined, config, undefined, response);
    }
  };

  return {
    adapter,
    session,
    setResponse: (operationId, response) => void overrides.set(operationId, response),
    setError(operationId, { status, ...body }) {
      overrides.set(operationId, () => Promise.reject(new ApiError(status, { message: body.code, ...body })));
    },
    clearResponse: (operationId) => void overrides.delete(operationId),
    setOffline(value) {
      isOffline = value;
    },
    getRequests: <Id extends OperationId>(operationId: Id) =>
      requestLog
        .filter((entry) => entry.operationId === operationId)
        .map((entry) => entry.request as FakeRequest<Id>),
  };
}
