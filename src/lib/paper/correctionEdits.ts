import type { SchemeRow } from '../papersApi';
import type { Annotation, Correction, PageMarkup } from '../sheetsApi';
import type { Point } from './annotationLayout';

export const MAX_NOTE_LENGTH = 300;
export const MAX_COMMENT_LENGTH = 5000;
export const MAX_ANNOTATION_COUNT = 500;

const MAX_STROKE_POINT_COUNT = 2000;
/** How near a tap must be to reach an annotation, as a fraction of the page. */
const HIT_RADIUS = 0.035;
/** As a fraction of the page. Nearer points add nothing visible, and a correction must fit in a 2 MB request. */
const MIN_STROKE_POINT_DISTANCE = 0.002;

export function getMarkup(correction: Correction, pageIndex: number): PageMarkup {
  return correction.pageMarkups[pageIndex] ?? { quarterTurns: 0, annotations: [] };
}

export function updateMarkup(
  correction: Correction,
  pageIndex: number,
  changes: Partial<PageMarkup>,
): Correction {
  const length = Math.max(correction.pageMarkups.length, pageIndex + 1);
  const pageMarkups = Array.from({ length }, (_, index) => ({
    ...getMarkup(correction, index),
    ...(index === pageIndex && changes),
  }));
  return { ...correction, pageMarkups };
}

export function createPenStroke(points: Point[]): Annotation {
  const keptPoints: Point[] = [];
  for (const [index, point] of points.entries()) {
    const previous = keptPoints.at(-1);
    const isNear =
      previous && Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_STROKE_POINT_DISTANCE;
    if (!isNear || index === points.length - 1) keptPoints.push(point);
  }
  return { kind: 'pen', points: keptPoints.slice(0, MAX_STROKE_POINT_COUNT) };
}

export function findAnnotationAt(
  annotations: Annotation[],
  point: Point,
  kinds: Annotation['kind'][],
): Annotation | undefined {
  return annotations.find(
    (annotation) =>
      annotation.kind !== 'pen' &&
      kinds.includes(annotation.kind) &&
      Math.hypot(annotation.x - point.x, annotation.y - point.y) <= HIT_RADIUS,
  );
}

/** Stamping over the same stamp removes it, and stamping over the other one replaces it. */
export function applyStamp(annotations: Annotation[], kind: 'tick' | 'cross', point: Point): Annotation[] {
  const existing = findAnnotationAt(annotations, point, ['tick', 'cross']);
  const others = annotations.filter((annotation) => annotation !== existing);
  return existing?.kind === kind ? others : [...others, { kind, ...point }];
}

export function getScore(marks: Correction['marks'], label: string): number | undefined {
  return marks.find((mark) => mark.label === label)?.score;
}

export function setScore(correction: Correction, label: string, score: number): Correction {
  return {
    ...correction,
    marks: [...correction.marks.filter((mark) => mark.label !== label), { label, score }],
  };
}

/** Drops the marks that a change of the scheme has invalidated. */
export function filterMarks(marks: Correction['marks'], scheme: SchemeRow[]): Correction['marks'] {
  return marks.filter(({ label, score }) =>
    scheme.some((row) => row.label === label && score <= row.maxMarks),
  );
}

export function sumScores(scores: number[]): number {
  return scores.reduce((total, score) => total + Math.round(score * 100), 0) / 100;
}

/** The first row after `index` that has no mark, wrapping around; `index` itself when there is none. */
export function findNextUnmarkedIndex(
  scheme: SchemeRow[],
  marks: Correction['marks'],
  index: number,
): number {
  const unmarkedIndexes = scheme.flatMap((row, rowIndex) =>
    rowIndex !== index && getScore(marks, row.label) === undefined ? [rowIndex] : [],
  );
  return unmarkedIndexes.find((rowIndex) => rowIndex > index) ?? unmarkedIndexes[0] ?? index;
}

/** At most `maxCount` scores to offer as one tap: whole steps from 0, then `maxMarks`. */
export function listQuickScores(maxMarks: number, maxCount: number): number[] {
  const step = Math.ceil(maxMarks / (maxCount - 1));
  return [...Array.from({ length: Math.ceil(maxMarks / step) }, (_, index) => index * step), maxMarks];
}

export function isCorrectionEmpty({ marks, comment, pageMarkups }: Correction): boolean {
  return (
    marks.length === 0 && comment === '' && pageMarkups.every((markup) => markup.annotations.length === 0)
  );
}
