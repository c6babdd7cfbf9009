import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { rotatePoint, type Point } from '../../lib/paper/annotationLayout';
import { createPenStroke } from '../../lib/paper/correctionEdits';
import { getAspectRatio, type Size, type ViewablePage } from '../../lib/paper/pages';
import { createThemedStyles, radius, spacing } from '../../theme';
import { clamp } from '../../utils/numbers';
import { Notice } from '../ui';
import { AnnotatedPage } from './AnnotatedPage';
import { usePageZoom } from './usePageZoom';
import { usePenStroke } from './usePenStroke';

/** Points are on the stored page, before its rotation. */
type PageInput = {
  onTap?: (point: Point) => void;
  /** While set, one finger draws and two fingers move the page. */
  onStroke?: (points: Point[]) => void;
  onSwipe: (pageOffset: 1 | -1) => void;
};

type Props = PageInput & {
  page: ViewablePage;
  label: string;
  /** Room to scroll the page's end clear of the controls that float over it. */
  bottomInset?: number;
  /** Controls that float over the page. */
  children?: ReactNode;
};

type SurfaceProps = PageInput & { page: ViewablePage; viewport: Size };

function roundFraction(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * 10_000) / 10_000;
}

/** One page that can be zoomed, moved, swiped away and drawn on. */
export function PageCanvas({ page, label, bottomInset = 0, children, ...input }: Props) {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();

  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        style={StyleSheet.absoluteFill}
      >
        {size && size.width > 0 && (
          <PageSurface
            key={`${page.uri}/${page.markup?.quarterTurns ?? 0}`}
            page={page}
            viewport={{ width: size.width, height: Math.max(size.height - bottomInset, 1) }}
            {...input}
          />
        )}
      </View>
      {children}
    </View>
  );
}

function PageSurface({ page, viewport, onTap, onStroke, onSwipe }: SurfaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = { width: viewport.width, height: viewport.width / getAspectRatio(page) };
  const zoom = usePageZoom({ viewport, content, onSwipe });
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const { quarterTurns = 0, annotations = [] } = page.markup ?? {};

  function convertToStoredPoint(contentPoint: Point): Point {
    const { x, y } = rotatePoint(contentPoint, -quarterTurns);
    return { x: roundFraction(x), y: roundFraction(y) };
  }

  const stroke = usePenStroke(zoom.convertToContentPoint, (points) =>
    onStroke?.(points.map(convertToStoredPoint)),
  );

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .enabled(onTap !== undefined)
    .maxDistance(10)
    .runOnJS(true)
    .onEnd((position, isCompleted) => {
      const { x, y } = zoom.convertToContentPoint(position);
      if (isCompleted && Math.min(x, y) >= 0 && Math.max(x, y) <= 1) onTap?.(convertToStoredPoint({ x, y }));
    });

  if (hasLoadFailed) {
    return (
      <View style={styles.failure}>
        <Notice
          tone="danger"
          message={t('paper.viewer.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => setHasLoadFailed(false) }}
        />
      </View>
    );
  }

  const gesture = Gesture.Simultaneous(
    zoom.pinch,
    zoom.pan.minPointers(onStroke ? 2 : 1),
    zoom.doubleTap.enabled(!onTap && !onStroke),
    tap,
    stroke.gesture.enabled(onStroke !== undefined),
  );
  const strokeInProgress =
    stroke.points.length > 1 ? [createPenStroke(stroke.points.map(convertToStoredPoint))] : [];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, content, zoom.transformStyle]}>
          <AnnotatedPage
            isZoomable
            page={{ ...page, markup: { quarterTurns, annotations: [...annotations, ...strokeInProgress] } }}
            width={content.width}
            onLoadError={() => setHasLoadFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  content: { transformOrigin: 'left top' },
  failure: { flex: 1, justifyContent: 'center', padding: spacing.lg },
}));
