import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';
import { ListSkeleton, Skeleton, Stack } from '../ui';

export function MonitorSkeleton() {
  return (
    <Stack style={styles.container}>
      <Skeleton width="60%" height={32} />
      <Skeleton height={72} borderRadius={radius.card} />
      <ListSkeleton rowCount={4} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, overflow: 'hidden' },
});
