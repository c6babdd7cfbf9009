import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../utils/haptics';
import { findDropTarget, type Frame } from './blanks';
import type { ChipDragHandlers, DragSource } from './useChipDrag';

type DropTargets = {
  registerBlank: (blankIndex: number, view: View | null) => void;
  registerContainer: (view: View | null) => void;
  dragHandlers: ChipDragHandlers;
  dragSource: DragSource | null;
  /** The dragged chip's top left corner, relative to the container. */
  dragPosition: SharedValue<{ x: number; y: number }>;
  hoveredBlankIndex: number | null;
};

export function useDropTargets(onDrop: (blankIndex: number, source: DragSource) => void): DropTargets {
  const blankViews = useRef(new Map<number, View | null>());
  const blankFrames = useRef(new Map<number, Frame>());
  const containerView = useRef<View | null>(null);
  const containerOrigin = useRef({ x: 0, y: 0 });
  const dragPosition = useSharedValue({ x: 0, y: 0 });
  const [dragSource, setDragSource] = useState<DragSource | null>(null);
  const [hoveredBlankIndex, setHoveredBlankIndex] = useState<number | null>(null);

  const dragHandlers: ChipDragHandlers = {
    onDragStart(source) {
      setDragSource(source);
      // Blanks move whenever one is filled or the question scrolls, so each drag measures them again.
      blankFrames.current.clear();
      blankViews.current.forEach((view, blankIndex) =>
        view?.measureInWindow((x, y, width, height) =>
          blankFrames.current.set(blankIndex, { x, y, width, height }),
        ),
      );
      containerView.current?.measureInWindow((x, y) => {
        containerOrigin.current = { x, y };
      });
    },
    onDragMove(frame) {
      dragPosition.set({ x: frame.x - containerOrigin.current.x, y: frame.y - containerOrigin.current.y });
      setHoveredBlankIndex(findDropTarget(frame, blankFrames.current));
    },
    onDragEnd(source, frame) {
      setDragSource(null);
      setHoveredBlankIndex(null);
      const blankIndex = frame && findDropTarget(frame, blankFrames.current);
      if (blankIndex === null) return false;
      playSelectionHaptic();
      onDrop(blankIndex, source);
      return true;
    },
  };

  return {
    registerBlank(blankIndex, view) {
      blankViews.current.set(blankIndex, view);
    },
    registerContainer(view) {
      containerView.current = view;
    },
    dragHandlers,
    dragSource,
    dragPosition,
    hoveredBlankIndex,
  };
}
