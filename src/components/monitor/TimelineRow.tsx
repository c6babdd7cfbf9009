import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimelineEntry } from '../../lib/monitorApi';
import { createThemedStyles, spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { IconTile, Row, Stack, Text, Touchable } from '../ui';
import { SnapshotImage } from './SnapshotImage';
import { ENTRY_APPEARANCES, getEntryDetails, getEntryTitle } from './timelineLabels';

const ICON_SIZE = 32;

type Props = {
  entry: TimelineEntry;
  previousEntry: TimelineEntry | undefined;
  isLast: boolean;
  onEnlarge: () => void;
};

export function TimelineRow({ entry, previousEntry, isLast, onEnlarge }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatTime(entry.at);
  const details = getEntryDetails(entry);
  const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.at, entry.at);

  return (
    <Stack gap="sm">
      {isFirstOfDay && (
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {formatDate(entry.at)}
        </Text>
      )}
      <Row gap="md" align="flex-start">
        <View style={styles.rail}>
          <IconTile {...ENTRY_APPEARANCES[entry.kind]} size={ICON_SIZE} />
          {!isLast && <View style={styles.connector} />}
        </View>
        <View style={styles.content}>
          <Row align="flex-start">
            <Text variant={entry.kind === 'location' ? 'body' : 'label'} tabular style={styles.title}>
              {getEntryTitle(entry)}
            </Text>
            <Text variant="caption" color="textSecondary" tabular style={styles.time}>
              {time}
            </Text>
          </Row>
          {details ? (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          ) : null}
          {entry.imageUrl && (
            <Touchable
              aria-label={t('monitor.timeline.enlarge', { time })}
              onPress={onEnlarge}
              style={styles.snapshotButton}
            >
              <SnapshotImage
                imageUrl={entry.imageUrl}
                label={t('monitor.timeline.snapshotAt', { time })}
                recyclingKey={entry.id}
                style={styles.snapshot}
              />
            </Touchable>
          )}
        </View>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  // Extends across the list's separator to the next row's icon.
  connector: {
    position: 'absolute',
    top: ICON_SIZE,
    bottom: -spacing.md,
    width: 2,
    backgroundColor: colors.border,
  },
  content: { flex: 1, paddingTop: spacing.xs },
  title: { flex: 1 },
  time: { paddingTop: 2 },
  snapshotButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  snapshot: { width: 84, height: 104 },
}));
