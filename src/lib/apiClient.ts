import axios, { isAxiosError, isCancel, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';

import type { ApiTransport, MultipartContent } from '../device/types';
import { getBackoffDelayMs } from '../utils/backoff';
import { convertToApiError } from './apiError';
import type { BodyOf, HttpMethod, OperationAt, ParametersOf, ResponseOf, UrlFor } from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;
// The timeout covers the whole transfer, and an answer sheet can be tens of megabytes.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const MAX_RETRY_COUNT = 2;
const RETRYABLE_STATUSES = [502, 503, 504];

type TransferOptions = {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Pass false where the caller has its own backoff, as queues and polling do. */
  isRetryEnabled?: boolean;
};

/** A property that is required unless `Value` admits undefined. */
type Property<Key extends string, Value> = undefined extends Value
  ? { [_ in Key]?: Value }
  : { [_ in Key]: Value };

type UrlOptions<Operation> = TransferOptions &
  Property<'path', ParametersOf<Operation, 'path'>> &
  Property<'query', ParametersOf<Operation, 'query'>>;

type JsonOptions<Operation> = UrlOptions<Operation> & Property<'body', BodyOf<Operation>>;
type UploadOptions = Partial<MultipartContent> & { onProgress?: (fraction: number) => void };
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type JsonMethod<Method extends HttpMethod> = <Url extends UrlFor<Method>>(
  url: Url,
  ...options: OptionsArgument<JsonOptions<OperationAt<Method, Url>>>
) => Promise<ResponseOf<OperationAt<Method, Url>>>;

/** Each method resolves to the response body and rejects with an ApiError. */
export type ApiClient = { [Method in HttpMethod]: JsonMethod<Method> } & {
  getText: <Url extends UrlFor<'get'>>(
    url: Url,
    ...options: OptionsArgument<UrlOptions<OperationAt<'get', Url>>>
  ) => Promise<string>;
  upload: <Method extends 'post' | 'put', Url extends UrlFor<Method>>(
    method: Method,
    url: Url,
    options: UrlOptions<OperationAt<Method, Url>> & UploadOptions,
  ) => Promise<ResponseOf<OperationAt<Method, Url>>>;
  /** Turns a file URL from a response, which is relative to the API address, into an absolute one. */
  resolveFileUrl: (fileUrl: string) => string;
};

type UntypedOptions = TransferOptions & {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
};

type ApiClientOptions = ApiTransport & {
  getToken: () => string | null;
  /** Receives the rejected token, which may no longer be the current one. */
  onUnauthorized?: (token: string) => void;
  onForbidden?: () => void;
};

function isRetryable(error: AxiosError): boolean {
  if (isCancel(error)) return false;
  const { response } = error as AxiosError;
  return !response?.status || RETRYABLE_STATUSES.includes(response.status);
}

function fillUrlTemplate(template: string, values: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(values[name])));
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { baseUrl, adapter, retryBaseDelayMs, createMultipartBody, getToken, onUnauthorized, onForbidden } =
    clientOptions;
  const http = axios.create({ baseURL: baseUrl, adapter, paramsSerializer: { indexes: null } });
  // Every write is idempotent on the server, so all methods are retried.
  axiosRetry(http, {
    shouldResetTimeout: true,
    retryCondition: isRetryable,
    retryDelay: (retryCount) => getBackoffDelayMs(retryCount, { baseMs: retryBaseDelayMs }),
  });

  async function sendRequest(
    method: HttpMethod,
    url: string,
    { path, query, body, signal, timeoutMs = REQUEST_TIMEOUT_MS, isRetryEnabled = true }: UntypedOptions = {},
    config: AxiosRequestConfig = {},
  ): Promise<unknown> {
    // Read once, so that a retry never carries the token of the next user.
    const token = getToken();
    try {
      const response = await http.request({
        ...config,
        method,
        url: fillUrlTemplate(url, path),
        params: query,
        data: body,
        signal,
        timeout: timeoutMs,
        headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
        'axios-retry': { retries: isRetryEnabled ? MAX_RETRY_COUNT : 0 },
      });
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = convertToApiError(error);
      if (token && apiError.status === 401) onUnauthorized?.(token);
      if (apiError.status === 403) onForbidden?.();
      throw apiError;
    }
  }

  async function uploadFiles(method: HttpMethod, url: string, options: UntypedOptions & UploadOptions) {
    const { fields = {}, files = {}, onProgress } = options;
    const body = await createMultipartBody({ fields, files });
    return sendRequest(
      method,
      url,
      { timeoutMs: UPLOAD_TIMEOUT_MS, ...options, body },
      {
        // Without this header axios defaults to a URL-encoded type, which Android refuses for FormData.
        headers: { 'Content-Type': 'multipart/form-data' },
        transformRequest: (data: unknown) => data,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(Math.min(progress, 1))),
      },
    );
  }

  const bindMethod = (method: HttpMethod) => (url: string, options?: UntypedOptions) =>
    sendRequest(method, url, options);

  // The generated schema types the calls; nothing checks responses at run time.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    getText: (url: string, options?: UntypedOptions) =>
      sendRequest('get', url, options, { responseType: 'text' }),
    upload: uploadFiles,
    resolveFileUrl: (fileUrl: string) => `${baseUrl}/${fileUrl.replace(/^\//, '')}`,
  } as ApiClient;
}
