import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { Divider, Row, Stack } from './Layout';

const PULSE_DURATION_MS = 800;

type Props = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({ width = '100%', height = 14, borderRadius = spacing.sm }: Props) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.muted }} />;
}

/** Pulses its children and announces them as one loading indicator. */
function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRow() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={44} height={44} borderRadius={radius.tile} />
        <Stack gap="sm" style={styles.lines}>
          <Skeleton width="75%" />
          <Skeleton width="45%" height={12} />
        </Stack>
      </Row>
    </Card>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="60%" height={28} />
      <Card>
        <Skeleton />
        <Skeleton width="85%" />
        <Skeleton width="50%" />
      </Card>
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

export function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="30%" height={24} borderRadius={radius.pill} />
      <Skeleton width="80%" height={28} />
      <Skeleton width="45%" height={12} />
      <Divider />
      <Skeleton width="55%" height={20} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton height={180} borderRadius={radius.tile} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  lines: { flex: 1 },
});
