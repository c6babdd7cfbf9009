import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { playSelectionHaptic } from '../../utils/haptics';
import { findDropTarget, type Frame } from './blanks';
import type { ChipDragHandlers } from './useChipDrag';

type DropTargets = {
  registerBlank: (blankIndex: number, view: View | null) => void;
  dragHandlers: ChipDragHandlers;
  draggedChipIndex: number | null;
  hoveredBlankIndex: number | null;
};

export function useDropTargets(onDrop: (blankIndex: number, chipIndex: number) => void): DropTargets {
  const blankViews = useRef(new Map<number, View | null>());
  const blankFrames = useRef(new Map<number, Frame>());
  const [draggedChipIndex, setDraggedChipIndex] = useState<number | null>(null);
  const [hoveredBlankIndex, setHoveredBlankIndex] = useState<number | null>(null);

  const dragHandlers: ChipDragHandlers = {
    onDragStart(chipIndex) {
      setDraggedChipIndex(chipIndex);
      // Blanks move whenever one is filled or the question scrolls, so each drag measures them again.
      blankFrames.current.clear();
      blankViews.current.forEach((view, blankIndex) =>
        view?.measureInWindow((x, y, width, height) =>
          blankFrames.current.set(blankIndex, { x, y, width, height }),
        ),
      );
    },
    onDragMove: (frame) => setHoveredBlankIndex(findDropTarget(frame, blankFrames.current)),
    onDragEnd(chipIndex, frame) {
      setDraggedChipIndex(null);
      setHoveredBlankIndex(null);
      const blankIndex = frame && findDropTarget(frame, blankFrames.current);
      if (blankIndex === null) return false;
      playSelectionHaptic();
      onDrop(blankIndex, chipIndex);
      return true;
    },
  };

  return {
    registerBlank(blankIndex, view) {
      blankViews.current.set(blankIndex, view);
    },
    dragHandlers,
    draggedChipIndex,
    hoveredBlankIndex,
  };
}
