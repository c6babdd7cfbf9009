import { i18n } from '../../i18n';
import type { MonitoredCandidate, MonitorFlag } from '../../lib/monitorApi';
import type { Tone } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';

type Pill = { label: string; tone: Tone };

const STATE_TONES = {
  notStarted: 'neutral',
  inProgress: 'primary',
  paused: 'neutral',
  submitted: 'success',
  expired: 'success',
} as const satisfies Record<string, Tone>;

export function getStatePill({ attempt }: MonitoredCandidate): Pill {
  const state = attempt?.state ?? 'notStarted';
  return { label: i18n.t(`monitor.states.${state}`), tone: STATE_TONES[state] };
}

export function getFlagPill(flag: MonitorFlag, candidate: MonitoredCandidate): Pill {
  if (flag === 'appExit') {
    const count = candidate.appExitCount;
    const label =
      count === 2 ? i18n.t('monitor.flags.appExitTwice') : i18n.t('monitor.flags.appExit', { count });
    return { label, tone: 'warning' };
  }
  return { label: i18n.t(`monitor.flags.${flag}`), tone: flag === 'noSignal' ? 'danger' : 'warning' };
}

export function describeProgress({ attempt }: MonitoredCandidate, serverTime: string): string | null {
  if (!attempt) return null;
  if (attempt.finalizedAt)
    return i18n.t('monitor.card.finished', { time: formatPastTime(attempt.finalizedAt, serverTime) });
  if (attempt.state === 'expired') return i18n.t('monitor.card.awaitingAnswers');
  return i18n.t('monitor.card.progress', {
    number: attempt.questionNumber,
    total: attempt.questionCount,
    timeLeft: formatDuration(attempt.remainingSec),
  });
}

export function describeAccommodation({
  extraTimeMin = 0,
  isProctoringWaived,
}: {
  extraTimeMin?: number;
  isProctoringWaived?: boolean;
}): string {
  const parts = [
    extraTimeMin > 0 && i18n.t('monitor.card.extraTime', { duration: formatDuration(extraTimeMin * 60) }),
    isProctoringWaived && i18n.t('monitor.card.waived'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** The list can be newer than `serverTime`, which comes from the summary. */
export function formatPastTime(instant: string, serverTime: string): string {
  return formatRelativeTime(instant, Math.max(Date.parse(instant), Date.parse(serverTime)));
}
