import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isApiError } from '../../lib/apiError';

/** Like getErrorMessage, with the line or row at which the file could not be read. */
export function getImportErrorMessage(error: unknown): string {
  const message = getErrorMessage(error);
  const line = isApiError(error) ? error.fields?.line : undefined;
  return line ? i18n.t('imports.source.errorAtLine', { line, message }) : message;
}
