import type { BlockNode, TableNode } from '../../lib/richText/document';
import { summarizeBlocks } from '../../lib/richText/summarizeRichText';

const CHARACTER_WIDTH_EM = 0.62;
const CELL_PADDING_EM = 1.2;
const MIN_WRAPPED_WIDTH_EM = 7;
const MAX_WIDTH_EM = 13;

function estimateCellWidthEm(blocks: BlockNode[]): number {
  const hasOnlyText = blocks.every(
    (block) => 'inlines' in block && block.inlines.every(({ type }) => type !== 'blank'),
  );
  const textWidthEm = hasOnlyText ? summarizeBlocks(blocks).length * CHARACTER_WIDTH_EM : Infinity;
  return Math.min(MAX_WIDTH_EM, Math.max(2, textWidthEm) + CELL_PADDING_EM);
}

/**
 * Rows are laid out independently, so each column needs a width that is known beforehand. The widest
 * columns give up space until the table fits `availableWidthEm` or their text would wrap too often.
 */
export function getColumnWidthsEm({ rows }: TableNode, availableWidthEm: number): number[] {
  const naturalWidths = (rows[0] ?? []).map((_cell, columnIndex) =>
    Math.max(...rows.map((cells) => estimateCellWidthEm(cells[columnIndex] ?? []))),
  );
  const limitWidths = (maxWidthEm: number) => naturalWidths.map((width) => Math.min(width, maxWidthEm));
  const sumWidths = (widths: number[]) => widths.reduce((sum, width) => sum + width, 0);

  let maxWidthEm = MAX_WIDTH_EM;
  while (maxWidthEm > MIN_WRAPPED_WIDTH_EM && sumWidths(limitWidths(maxWidthEm)) > availableWidthEm)
    maxWidthEm -= 0.5;
  return limitWidths(maxWidthEm);
}
