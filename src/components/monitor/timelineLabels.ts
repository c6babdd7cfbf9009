import { i18n } from '../../i18n';
import type { TimelineEntry } from '../../lib/monitorApi';
import type { IconName, Tone } from '../../theme';
import { formatDuration } from '../../utils/durations';
import { describeAccommodation, formatCoordinates } from './candidateLabels';

const LATE_ARRIVAL_SEC = 60;

export const ENTRY_APPEARANCES: Record<TimelineEntry['kind'], { icon: IconName; tone: Tone }> = {
  location: { icon: 'location', tone: 'neutral' },
  snapshot: { icon: 'camera', tone: 'neutral' },
  appExit: { icon: 'signOut', tone: 'warning' },
  cameraRevoked: { icon: 'camera', tone: 'danger' },
  locationRevoked: { icon: 'location', tone: 'danger' },
  deviceSwitch: { icon: 'switch', tone: 'warning' },
  paused: { icon: 'pause', tone: 'neutral' },
  resumed: { icon: 'play', tone: 'neutral' },
  offlineGap: { icon: 'offline', tone: 'warning' },
  lateArrival: { icon: 'clock', tone: 'warning' },
  lateChanges: { icon: 'inbox', tone: 'warning' },
  timeAdded: { icon: 'timer', tone: 'primary' },
  ended: { icon: 'stop', tone: 'primary' },
  attemptGranted: { icon: 'repeat', tone: 'primary' },
  lateChangesAccepted: { icon: 'check', tone: 'primary' },
  started: { icon: 'play', tone: 'success' },
  submitted: { icon: 'success', tone: 'success' },
  expired: { icon: 'clock', tone: 'success' },
  accommodation: { icon: 'settings', tone: 'primary' },
  announcement: { icon: 'announce', tone: 'primary' },
};

export function getEntryTitle(entry: TimelineEntry): string {
  const { kind, lat, lng, attemptNumber = 1 } = entry;
  if (lat !== undefined && lng !== undefined) return formatCoordinates(lat, lng);
  if (attemptNumber > 1) return i18n.t('monitor.timeline.startedAgain', { number: attemptNumber });
  return i18n.t(`monitor.timeline.entries.${kind}`, {
    duration: formatDuration(entry.durationSec ?? 0),
    answers: i18n.t('monitor.late.answers', { count: entry.changeCount ?? 0 }),
  });
}

function describeArrival({ kind, at, receivedAt }: TimelineEntry): string | null {
  // An exit is always reported after it has ended.
  if (!receivedAt || kind === 'appExit') return null;
  const delaySec = (Date.parse(receivedAt) - Date.parse(at)) / 1000;
  return delaySec > LATE_ARRIVAL_SEC
    ? i18n.t('monitor.timeline.arrivedLater', { duration: formatDuration(delaySec) })
    : null;
}

export function getEntryDetails(entry: TimelineEntry): string {
  const parts = [
    entry.message,
    entry.kind === 'accommodation' &&
      (describeAccommodation(entry) || i18n.t('monitor.timeline.accommodationRemoved')),
    entry.accuracyM !== undefined &&
      i18n.t('monitor.timeline.accuracy', { metres: Math.round(entry.accuracyM) }),
    describeArrival(entry),
    entry.actorName && i18n.t('monitor.timeline.actor', { name: entry.actorName }),
  ];
  return parts.filter(Boolean).join(' · ');
}
