import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimelineEntry } from '../../lib/monitorApi';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { BottomSheet, Button, ZoomView } from '../ui';
import { SnapshotImage } from './SnapshotImage';

type Props = {
  /** Newest first. */
  entries: TimelineEntry[];
  entryId: string | null;
  onEntryChange: (entryId: string | null) => void;
};

export function SnapshotViewer({ entries, entryId, onEntryChange }: Props) {
  const { t } = useTranslation();
  const snapshots = entries.filter((entry) => entry.imageUrl);
  const index = snapshots.findIndex((entry) => entry.id === entryId);
  const [later, snapshot, earlier] = [snapshots[index - 1], snapshots[index], snapshots[index + 1]];
  if (!snapshot) return null;

  const title = t('monitor.timeline.snapshotAt', { time: formatTime(snapshot.at) });
  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        icon="back"
        label={t('monitor.timeline.earlier')}
        disabled={!earlier}
        onPress={() => onEntryChange(earlier?.id ?? null)}
      />
      <Button
        grow
        variant="secondary"
        trailingIcon="forward"
        label={t('monitor.timeline.later')}
        disabled={!later}
        onPress={() => onEntryChange(later?.id ?? null)}
      />
    </>
  );

  return (
    <BottomSheet visible scroll={false} title={title} footer={footer} onClose={() => onEntryChange(null)}>
      <ZoomView key={snapshot.id} style={styles.viewport}>
        <SnapshotImage
          imageUrl={snapshot.imageUrl}
          label={title}
          recyclingKey={snapshot.id}
          contentFit="contain"
          style={styles.image}
        />
      </ZoomView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  image: { flex: 1 },
});
