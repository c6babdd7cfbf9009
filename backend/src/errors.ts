export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 503;

type ErrorDetails = {
  /** Maps a dotted field path to an error code. */
  fields?: Record<string, string>;
  /** The stored resource, on a version conflict. */
  current?: unknown;
};

/** A refusal with a stable `code`, which the app translates, and a technical `message`. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} ${id} does not exist`);
}

export function createFieldError(fieldPath: string, fieldCode: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { fields: { [fieldPath]: fieldCode } });
}

/** Throws a 400 whose `fields` has `<fieldPath>.<index>` for each of `ids` that `foundRows` lacks. */
export function requireAllFound(
  ids: readonly string[],
  foundRows: readonly { id: string }[],
  { fieldPath, fieldCode }: { fieldPath: string; fieldCode: string },
): void {
  const foundIds = new Set(foundRows.map(({ id }) => id));
  const fieldEntries = ids.flatMap((id, index) =>
    foundIds.has(id) ? [] : [[`${fieldPath}.${index}`, fieldCode]],
  );
  if (fieldEntries.length === 0) return;
  throw new ApiError(
    400,
    'invalid_input',
    `${fieldEntries.length} of ${fieldPath} are invalid: ${fieldCode}`,
    {
      fields: Object.fromEntries(fieldEntries),
    },
  );
}

export function createVersionConflictError(
  resourceName: string,
  current: { id: string; version: number },
  requestVersion: number,
): ApiError {
  const message = `${resourceName} ${current.id} has version ${current.version}, request has version ${requestVersion}`;
  return new ApiError(409, 'version_conflict', message, { current });
}
