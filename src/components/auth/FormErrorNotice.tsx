import { isApiError } from '../../lib/apiError';
import { ErrorNotice } from '../ui';

type Props = { error: unknown };

/** Shows a failed save, unless `applyFieldErrors` shows it beside the fields. */
export function FormErrorNotice({ error }: Props) {
  return isApiError(error) && error.fields ? null : <ErrorNotice error={error} />;
}
