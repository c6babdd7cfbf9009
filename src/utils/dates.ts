import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '../i18n';

export type Instant = Date | string | number;

const MS_PER_MINUTE = 60_000;
const MAX_RELATIVE_DAYS = 6;

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(undefined, options).format(new Date(instant));
}

/** Includes the year only when it is not the current one. */
function getDateTimeOptions(instant: Instant): Intl.DateTimeFormatOptions {
  const isCurrentYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    ...(!isCurrentYear && { year: 'numeric' }),
    ...TIME_OPTIONS,
  };
}

export function formatDate(instant: Instant): string {
  return formatInstant(instant, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function formatTime(instant: Instant): string {
  return formatInstant(instant, TIME_OPTIONS);
}

export function formatDateTime(instant: Instant): string {
  return formatInstant(instant, getDateTimeOptions(instant));
}

/** Names the zone in effect at `instant`, which differs from the current one across a daylight-saving change. */
export function formatDateTimeWithZone(instant: Instant): string {
  return formatInstant(instant, { ...getDateTimeOptions(instant), timeZoneName: 'short' });
}

/** Hermes has no `Intl.RelativeTimeFormat`, so the phrases come from the translation files. */
export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  const offsetMs = new Date(instant).getTime() - new Date(now).getTime();
  const minutes = Math.floor(Math.abs(offsetMs) / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.abs(differenceInCalendarDays(instant, now));
  const direction = offsetMs < 0 ? 'common.time.past' : 'common.time.future';

  if (minutes < 1) return i18n.t('common.time.justNow');
  if (hours < 1) return i18n.t(direction, { duration: i18n.t('common.time.minutes', { count: minutes }) });
  if (hours < 24 || days === 0)
    return i18n.t(direction, { duration: i18n.t('common.time.hours', { count: hours }) });
  if (days === 1) return i18n.t(offsetMs < 0 ? 'common.time.yesterday' : 'common.time.tomorrow');
  if (days <= MAX_RELATIVE_DAYS)
    return i18n.t(direction, { duration: i18n.t('common.time.days', { count: days }) });
  return formatDate(instant);
}
