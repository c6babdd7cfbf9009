import { i18n } from './index';
import { en } from './locales/en';

/** The part of `ApiError` that selects a message. Declared here because i18n is below lib in the import order. */
type RequestFailure = { status: number | null; code: string; fields?: Record<string, string> };

const messagesByCode = new Map<string, string>(
  Object.values(en).flatMap((area) => ('errors' in area ? Object.entries<string>(area.errors) : [])),
);
const messagesByStatus = new Map<string, string>(Object.entries(en.common.statusErrors));

function isRequestFailure(error: unknown): error is RequestFailure {
  return error instanceof Error && 'status' in error && 'code' in error;
}

/** Returns user-facing text for `error`: by server error code, then by HTTP status. */
export function getErrorMessage(error: unknown): string {
  if (!isRequestFailure(error)) return i18n.t('common.unexpectedError');
  if (error.status === null) return i18n.t('common.networkError');

  return (
    messagesByCode.get(error.code) ??
    messagesByStatus.get(String(error.status)) ??
    i18n.t('common.serverError')
  );
}

/** Returns user-facing text per invalid field path of a 400 response. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  const fieldCodes = isRequestFailure(error) ? Object.entries(error.fields ?? {}) : [];

  return Object.fromEntries(
    fieldCodes.map(([path, code]) => [path, messagesByCode.get(code) ?? i18n.t('common.validation.invalid')]),
  );
}
