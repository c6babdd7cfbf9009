import { i18n } from '../i18n';
import { formatDateTimeWithZone } from '../utils/dates';
import type { AttemptResult } from './resultsApi';

/** Says when the answers of an unreleased result open. */
export function describeRelease({ waitingFor, releasesAt }: AttemptResult['release']): string {
  const time = releasesAt ? formatDateTimeWithZone(releasesAt) : '';
  return i18n.t(`results.release.${waitingFor ?? 'otherAttempts'}`, { time });
}
