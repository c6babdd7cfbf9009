import { z } from 'zod';
import type { Sheet, SheetRow } from '../files/sheet.js';
import { MAX_COLUMN_COUNT } from '../limits.js';
import { KEY_NOTATIONS } from './answerKeys.js';

export const columnRoleSchema = z
  .enum([
    'ignore',
    'stem',
    'option',
    'optionList',
    'key',
    'blankAnswer',
    'explanation',
    'flashCard',
    'topic',
    'marks',
    'type',
    'image',
    'chipReuse',
    'textFormat',
  ])
  .meta({ id: 'ColumnRole' });

export const keyConventionSchema = z.enum([...KEY_NOTATIONS, 'firstOption', 'extraOption']).meta({
  id: 'KeyConvention',
  description:
    'How the key is given. `firstOption`: the first option column is always correct. ' +
    '`extraOption`: the key column holds the correct option and the option columns hold the wrong ones.',
});

export const columnMappingSchema = z
  .object({
    sheetIndex: z.int().min(0),
    headerRowNumber: z.int().min(0).meta({ description: 'Questions start below this row; 0 for no header.' }),
    columnRoles: z.array(columnRoleSchema).max(MAX_COLUMN_COUNT),
    keyConvention: keyConventionSchema.nullable(),
  })
  .meta({ id: 'ColumnMapping' });

export type ColumnRole = z.infer<typeof columnRoleSchema>;
export type KeyConvention = z.infer<typeof keyConventionSchema>;
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What the author has chosen. The fields left out are proposed from the file. */
export type MappingChoices = Partial<ColumnMapping>;

export function listCells({ cells }: SheetRow, columnRoles: ColumnRole[], role: ColumnRole): string[] {
  return columnRoles.flatMap((columnRole, index) => (columnRole === role ? [cells[index] ?? ''] : []));
}

export function getCell({ cells }: SheetRow, columnRoles: ColumnRole[], role: ColumnRole): string {
  return cells[columnRoles.indexOf(role)] ?? '';
}

export function getHeaderCells(sheet: Sheet, headerRowNumber: number): string[] {
  return sheet.rows.find(({ number }) => number === headerRowNumber)?.cells ?? [];
}

/** Returns the rows below the header, without repetitions of the header. */
export function listDataRows(sheet: Sheet, headerRowNumber: number): SheetRow[] {
  const joinCells = (cells: string[]): string => cells.join('\t').trimEnd().toLowerCase();
  const header = joinCells(getHeaderCells(sheet, headerRowNumber));
  return sheet.rows.filter(({ number, cells }) => number > headerRowNumber && joinCells(cells) !== header);
}
