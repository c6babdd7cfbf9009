import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonitoredCandidate } from '../../lib/monitorApi';
import { spacing } from '../../theme';
import { Avatar, Card, Fact, Row, Stack, StatusPill, Text } from '../ui';
import {
  describeAccommodation,
  describeProgress,
  formatCoordinates,
  formatPastTime,
  getFlagPill,
  getStatePill,
} from './candidateLabels';
import { SnapshotImage } from './SnapshotImage';

type Props = {
  candidate: MonitoredCandidate;
  isExamProctored: boolean;
  serverTime: string;
  /** The larger form that heads the candidate's timeline. */
  isDetailed?: boolean;
  onPress?: () => void;
};

export function CandidateCard({ candidate, isExamProctored, serverTime, isDetailed, onPress }: Props) {
  const { t } = useTranslation();
  const { displayName, rollNumber, attempt, flags, lastLocation, lastSnapshot } = candidate;
  const accommodation = describeAccommodation(candidate);
  const summary = describeProgress(candidate, serverTime) ?? rollNumber;
  const flagPills = flags.map((flag) => getFlagPill(flag, candidate));
  // A flag replaces "In progress", which the progress line already implies.
  const isStateImplied = flags.length > 0 && attempt?.state === 'inProgress';
  const [firstPill, ...otherPills] = isStateImplied ? flagPills : [getStatePill(candidate), ...flagPills];

  return (
    <Card onPress={onPress} style={styles.card}>
      {isExamProctored ? (
        <SnapshotImage
          imageUrl={lastSnapshot?.imageUrl}
          label={t('monitor.card.snapshotOf', { name: displayName })}
          recyclingKey={candidate.id}
          style={isDetailed ? styles.largeSnapshot : styles.snapshot}
        />
      ) : (
        <Avatar name={displayName} />
      )}
      <Stack gap="xs" style={styles.details}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant={isDetailed ? 'heading' : 'label'} numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
          {firstPill && <StatusPill {...firstPill} />}
        </Row>
        {summary ? (
          <Text variant="caption" color="textSecondary" tabular>
            {summary}
          </Text>
        ) : null}
        {lastLocation && (
          <Fact
            icon="location"
            label={`${formatPastTime(lastLocation.at, serverTime)} · ${formatCoordinates(lastLocation.lat, lastLocation.lng)}`}
          />
        )}
        {attempt && !attempt.finalizedAt && (isDetailed || !lastLocation) && (
          <Fact
            icon="phone"
            label={t('monitor.card.lastSeen', { time: formatPastTime(attempt.lastSeenAt, serverTime) })}
          />
        )}
        {accommodation ? <Fact icon="timer" color="primary" label={accommodation} /> : null}
        {otherPills.length > 0 && (
          <Row wrap gap="xs">
            {otherPills.map((pill) => (
              <StatusPill key={pill.label} {...pill} />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  snapshot: { width: 60, height: 72 },
  largeSnapshot: { width: 72, height: 96 },
  details: { flex: 1 },
  name: { flexShrink: 1 },
});
