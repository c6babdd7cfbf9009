import { createContext, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';

// Under half a blank's height, so that a chip can rest on any fully visible blank without scrolling.
const EDGE_HEIGHT = 16;
const SCROLL_STEP = 6;
const SCROLL_INTERVAL_MS = 16;
// Keeps a focused blank clear of the footer, which sits above the keyboard.
const KEYBOARD_OFFSET = 112;

export type DragScroller = {
  /** onScroll receives the distance scrolled since this call. */
  start: (onScroll: (distance: number) => void) => void;
  /** Scrolls for as long as the dragged item's centre, in window coordinates, is near an edge. */
  setDragY: (y: number) => void;
  stop: () => void;
};

export const DragScrollerContext = createContext<DragScroller | null>(null);

type Props = {
  children: ReactNode;
  /** Follows the question, and is scrolled into view when it appears. */
  feedback?: ReactNode;
};

/** Scrolls a question clear of the keyboard, and towards an off-screen blank while a chip is dragged. */
export function QuestionScrollView({ children, feedback }: Props): ReactElement {
  const viewport = useRef<View>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const layout = useRef({ top: 0, height: 0, contentHeight: 0, offset: 0, dragY: 0 });
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);
  const isMotionReduced = useReducedMotion();

  const dragScroller = useMemo<DragScroller>(
    () => ({
      start(onScroll) {
        const startOffset = layout.current.offset;
        const startDragY = layout.current.dragY;
        let offset = startOffset;
        viewport.current?.measureInWindow((_x, top, _width, height) => {
          Object.assign(layout.current, { top, height });
        });
        clearInterval(interval.current);
        interval.current = setInterval(() => {
          const { top, height, contentHeight, dragY } = layout.current;
          const isAtTopEdge = dragY < top + EDGE_HEIGHT && offset > 0;
          // A drag often starts at the bottom edge, which alone must not scroll.
          const mayScrollDown = offset < startOffset || dragY > startDragY + EDGE_HEIGHT;
          const isAtBottomEdge = dragY > top + height - EDGE_HEIGHT && mayScrollDown;
          if (height === 0 || (!isAtTopEdge && !isAtBottomEdge)) return;
          const nextOffset = offset + (isAtTopEdge ? -SCROLL_STEP : SCROLL_STEP);
          offset = Math.max(0, Math.min(nextOffset, contentHeight - height));
          scrollView.current?.scrollTo({ y: offset, animated: false });
          onScroll(offset - startOffset);
        }, SCROLL_INTERVAL_MS);
      },
      setDragY(y) {
        layout.current.dragY = y;
      },
      stop: () => clearInterval(interval.current),
    }),
    [],
  );

  useEffect(() => dragScroller.stop, [dragScroller]);

  function scrollToFeedback({ nativeEvent: { layout: feedbackLayout } }: LayoutChangeEvent) {
    const y = getOffsetToShow(feedbackLayout, layout.current.height);
    if (y <= layout.current.offset) return;
    // A native scroll view clamps the offset to its content size, which grows after this event.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  return (
    <View
      ref={viewport}
      collapsable={false}
      style={styles.viewport}
      onLayout={(event) => {
        layout.current.height = event.nativeEvent.layout.height;
      }}
    >
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_INTERVAL_MS}
        onScroll={(event) => {
          layout.current.offset = event.nativeEvent.contentOffset.y;
        }}
        onContentSizeChange={(_width, height) => {
          layout.current.contentHeight = height;
        }}
        contentContainerStyle={styles.content}
      >
        <DragScrollerContext value={dragScroller}>{children}</DragScrollerContext>
        {feedback ? <View onLayout={scrollToFeedback}>{feedback}</View> : null}
      </KeyboardAwareScrollView>
    </View>
  );
}

/** The least offset that shows the whole view, or its top when it is taller than the viewport. */
function getOffsetToShow({ y, height }: { y: number; height: number }, viewportHeight: number): number {
  return Math.min(y - spacing.sm, y + height + spacing.lg - viewportHeight);
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
