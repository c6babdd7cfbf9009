import { createContext, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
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

type Props = { children: ReactNode };

/** Scrolls a question clear of the keyboard, and towards an off-screen blank while a chip is dragged. */
export function QuestionScrollView({ children }: Props): ReactElement {
  const viewport = useRef<View>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const layout = useRef({ top: 0, height: 0, contentHeight: 0, offset: 0, dragY: 0 });
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);

  const dragScroller = useMemo<DragScroller>(
    () => ({
      start(onScroll) {
        const startOffset = layout.current.offset;
        let offset = startOffset;
        viewport.current?.measureInWindow((_x, top, _width, height) => {
          Object.assign(layout.current, { top, height });
        });
        clearInterval(interval.current);
        interval.current = setInterval(() => {
          const { top, height, contentHeight, dragY } = layout.current;
          const isAtTopEdge = dragY < top + EDGE_HEIGHT && offset > 0;
          // A drag usually starts at the bottom edge, so it scrolls down only to undo scrolling up.
          const isAtBottomEdge = dragY > top + height - EDGE_HEIGHT && offset < startOffset;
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

  return (
    <View ref={viewport} collapsable={false} style={styles.viewport}>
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
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
