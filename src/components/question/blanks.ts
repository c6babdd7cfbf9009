import { listBlankNumbers } from '../../lib/contentTokens';
import type { Tone } from '../../theme';

export const MAX_BLANK_COUNT = 26;

/** Bounded for a stem that an author is still typing, such as one with [[99999]]. */
export function countBlanks(stem: string): number {
  return Math.min(MAX_BLANK_COUNT, Math.max(0, ...listBlankNumbers(stem)));
}

export function getBlankTone(isCorrect: boolean | undefined): Tone {
  if (isCorrect === undefined) return 'primary';
  return isCorrect ? 'success' : 'danger';
}

/** Without reuse, a chip leaves the blank that it filled before. */
export function assignChip(
  chipIndexes: (number | null)[],
  assignment: { blankIndex: number; chipIndex: number | null; allowChipReuse: boolean },
): (number | null)[] {
  const { blankIndex, chipIndex, allowChipReuse } = assignment;
  return chipIndexes.map((currentChipIndex, index) => {
    if (index === blankIndex) return chipIndex;
    return currentChipIndex === chipIndex && !allowChipReuse ? null : currentChipIndex;
  });
}

export function swapChips(
  chipIndexes: (number | null)[],
  firstBlankIndex: number,
  secondBlankIndex: number,
): (number | null)[] {
  return chipIndexes.map((chipIndex, index) => {
    if (index === firstBlankIndex) return chipIndexes[secondBlankIndex] ?? null;
    return index === secondBlankIndex ? (chipIndexes[firstBlankIndex] ?? null) : chipIndex;
  });
}

export type Frame = { x: number; y: number; width: number; height: number };

/** Returns the index of the blank that chipFrame overlaps, the nearest one if it overlaps several. */
export function findDropTarget(chipFrame: Frame, blankFrames: Map<number, Frame>): number | null {
  let nearest: { blankIndex: number; distance: number } | undefined;
  for (const [blankIndex, frame] of blankFrames) {
    const distanceX = Math.abs(frame.x + frame.width / 2 - (chipFrame.x + chipFrame.width / 2));
    const distanceY = Math.abs(frame.y + frame.height / 2 - (chipFrame.y + chipFrame.height / 2));
    const isOverlapping =
      distanceX < (frame.width + chipFrame.width) / 2 && distanceY < (frame.height + chipFrame.height) / 2;
    const distance = Math.hypot(distanceX, distanceY);
    if (isOverlapping && (!nearest || distance < nearest.distance)) nearest = { blankIndex, distance };
  }
  return nearest?.blankIndex ?? null;
}
