import type { AxiosError } from 'axios';

type ErrorBody = { code?: string; message?: string; fields?: Record<string, string> };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Validation messages by request field. */
  readonly fields: Record<string, string> | undefined;

  /** `status` is null when no response arrived. `body` is the whole error response. */
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody & Record<string, unknown>,
  ) {
    super(body.message ?? `request failed with status ${status}`);
    this.code = body.code ?? 'unexpected_response';
    this.fields = body.fields;
  }

  get isNetworkError(): boolean {
    return this.status === null;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Returns the entries of the request's list `fieldPath` that `error` names by index. */
export function listRefusedItems<Item>(
  error: unknown,
  fieldPath: string,
  sentItems: readonly Item[],
): Item[] {
  const fields = isApiError(error) ? error.fields : undefined;
  return sentItems.filter((_, index) => fields?.[`${fieldPath}.${index}`] !== undefined);
}

/** A proxy can answer with HTML, and a text request leaves a JSON error unparsed. */
function parseErrorBody(data: unknown): ApiError['body'] {
  try {
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    return typeof body === 'object' ? { ...body } : {};
  } catch {
    return {};
  }
}

export function convertToApiError({ response, message }: AxiosError): ApiError {
  return response?.status
    ? new ApiError(response.status, parseErrorBody(response.data))
    : new ApiError(null, { code: 'network_error', message });
}
