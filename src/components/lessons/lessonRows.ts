import type { LessonSection } from '../../lib/lessonsApi';
import type { BlockNode } from '../../lib/richText/document';
import { parseRichText } from '../../lib/richText/parseRichText';

export type LessonRow =
  | { type: 'lessonTitle' }
  | { type: 'sectionTitle'; title: string; sectionIndex: number }
  | { type: 'block'; block: BlockNode }
  | { type: 'end' };

const MAX_LIST_ITEMS_PER_ROW = 20;

function splitLongList(block: BlockNode): BlockNode[] {
  if (block.type !== 'list') return [block];
  return Array.from(
    { length: Math.ceil(block.items.length / MAX_LIST_ITEMS_PER_ROW) },
    (_item, chunkIndex) => {
      const offset = chunkIndex * MAX_LIST_ITEMS_PER_ROW;
      return {
        type: 'list',
        firstNumber: block.firstNumber === null ? null : block.firstNumber + offset,
        items: block.items.slice(offset, offset + MAX_LIST_ITEMS_PER_ROW),
      };
    },
  );
}

/** One row per block and not per section, so that a lesson with one very long section is virtualized too. */
export function createLessonRows(sections: LessonSection[]): LessonRow[] {
  const sectionRows = sections.flatMap(({ title, body }, sectionIndex): LessonRow[] => [
    ...(title || sections.length > 1 ? [{ type: 'sectionTitle' as const, title, sectionIndex }] : []),
    ...parseRichText(body)
      .flatMap(splitLongList)
      .map((block) => ({ type: 'block' as const, block })),
  ]);
  return [{ type: 'lessonTitle' }, ...sectionRows, { type: 'end' }];
}
