import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../errors.js';

// Connection failure, idle transaction timeout, read-only during a failover, deadlock, no resources, shutdown.
const TRANSIENT_SQL_STATE = /^(08|25P03|25006|40|53|57)/;
const CONNECTION_FAILURE =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|not queryable|timeout exceeded/;

function createUnavailableError(): ApiError {
  return new ApiError(503, 'unavailable', 'database is temporarily unavailable; retry the request');
}

function translateDatabaseError({ code = '', constraint }: pg.DatabaseError): ApiError | undefined {
  if (code.startsWith('22')) {
    return new ApiError(
      400,
      'invalid_input',
      `request has a value that cannot be stored, such as a NUL character (SQLSTATE ${code})`,
    );
  }
  if (code === '23503')
    return new ApiError(404, 'not_found', `referenced row does not exist (${constraint})`);
  if (code === '23505') return new ApiError(409, 'conflict', `row already exists (${constraint})`);
  return TRANSIENT_SQL_STATE.test(code) ? createUnavailableError() : undefined;
}

/** Errors of Express and its body parser. Their messages can quote the body, so they are not passed on. */
function translateHttpError(error: Error): ApiError | undefined {
  if (!('status' in error) || typeof error.status !== 'number' || error.status >= 500) return undefined;
  if (error.status === 413 && 'limit' in error) {
    return new ApiError(413, 'body_too_large', `request body exceeds the limit of ${error.limit} bytes`);
  }
  if (error.status === 404) return new ApiError(404, 'not_found', 'file does not exist');
  return new ApiError(400, 'invalid_input', 'request body is not valid JSON, or the URL is malformed');
}

function translateError(error: unknown): ApiError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof ApiError) return cause;
  if (cause instanceof pg.DatabaseError) return translateDatabaseError(cause);
  if (!(cause instanceof Error)) return undefined;
  const description = `${'code' in cause ? cause.code : ''} ${cause.message}`;
  return (
    translateHttpError(cause) ?? (CONNECTION_FAILURE.test(description) ? createUnavailableError() : undefined)
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = translateError(error);
    const status = apiError?.status ?? 500;
    if (status >= 500) logger.error({ error, method: request.method, path: request.path }, 'request failed');

    response
      .status(status)
      .json(
        apiError
          ? { code: apiError.code, message: apiError.message, ...apiError.details }
          : { code: 'internal_error', message: 'unexpected server error' },
      );
  };
}
