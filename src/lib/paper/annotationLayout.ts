import { lightColors } from '../../theme/tokens';
import type { Annotation } from '../sheetsApi';
import { getAspectRatio, type ViewablePage } from './pages';

/** Fractions of a page's width and height. */
export type Point = { x: number; y: number };

type Percent = `${number}%`;

export type NotePosition = Partial<Record<'left' | 'right' | 'top' | 'bottom' | 'maxWidth', Percent>>;

/** What the screen and the exported PDF both draw over the rotated page. */
export type AnnotationLayout = {
  viewBox: string;
  strokes: { path: string; color: string; width: number }[];
  notes: { text: string; position: NotePosition }[];
};

/** A scanned page is light in both themes. */
export const INK_COLORS = {
  tick: lightColors.success,
  cross: lightColors.danger,
  pen: lightColors.danger,
  note: lightColors.danger,
  noteBackground: lightColors.dangerTint,
};

/** As a fraction of the page's width. */
export const NOTE_FONT_SIZE = 0.034;

const VIEW_BOX_WIDTH = 1000;
const STAMP_PATHS = { tick: 'm-34 2l22 24l46 -52', cross: 'm-26 -26l52 52m0 -52l-52 52' };

/** Maps a point on the stored page to the page turned clockwise. A negative `quarterTurns` maps it back. */
export function rotatePoint(point: Point, quarterTurns: number): Point {
  let { x, y } = point;
  for (let turn = 0; turn < (quarterTurns + 4) % 4; turn += 1) [x, y] = [1 - y, x];
  return { x, y };
}

function toPercent(fraction: number): Percent {
  return `${Math.round(fraction * 1000) / 10}%`;
}

/** A note extends from its point towards the middle of the page, so that no edge clips it. */
function positionNote({ x, y }: Point): NotePosition {
  return {
    ...(x < 0.6
      ? { left: toPercent(x), maxWidth: toPercent(0.98 - x) }
      : { right: toPercent(1 - x), maxWidth: toPercent(x - 0.02) }),
    ...(y < 0.7 ? { top: toPercent(y) } : { bottom: toPercent(1 - y) }),
  };
}

export function layOutAnnotations(page: ViewablePage): AnnotationLayout {
  const { quarterTurns = 0, annotations = [] } = page.markup ?? {};
  const viewBoxHeight = Math.round(VIEW_BOX_WIDTH / getAspectRatio(page));

  function formatPoint(point: Point): string {
    const { x, y } = rotatePoint(point, quarterTurns);
    return `${(x * VIEW_BOX_WIDTH).toFixed(1)} ${(y * viewBoxHeight).toFixed(1)}`;
  }

  function createStroke(annotation: Exclude<Annotation, { kind: 'note' }>) {
    const color = INK_COLORS[annotation.kind];
    return annotation.kind === 'pen'
      ? { color, width: 5, path: `M${annotation.points.map(formatPoint).join('L')}` }
      : { color, width: 9, path: `M${formatPoint(annotation)}${STAMP_PATHS[annotation.kind]}` };
  }

  return {
    viewBox: `0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`,
    strokes: annotations.filter((annotation) => annotation.kind !== 'note').map(createStroke),
    notes: annotations
      .filter((annotation) => annotation.kind === 'note')
      .map((note) => ({ text: note.text, position: positionNote(rotatePoint(note, quarterTurns)) })),
  };
}
