import { i18n } from '../i18n';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `mm:ss`, or as `h:mm:ss` from one hour. */
export function formatCountdown(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padToTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padToTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Formats as `45 s`, `38 min` or `1 h 30 min`. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  if (totalSeconds < 60) return i18n.t('common.time.seconds', { count: totalSeconds });

  const totalMinutes = Math.round(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.time.minutes', { count: minutes });
  if (minutes === 0) return i18n.t('common.time.hours', { count: hours });
  return i18n.t('common.time.hoursAndMinutes', { hours, minutes });
}
