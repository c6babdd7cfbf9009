import { z } from 'zod';
import { createFieldError } from '../errors.js';

export type PageQuery = { cursor?: string | undefined; limit: number };

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The sort key of a list that is ordered by an instant and then by ID. */
export const instantCursorSchema = z.tuple([z.iso.datetime(), z.uuid()]);

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid', 'cursor is not a nextCursor of this list');
  }
}

/** `rows` comes from a query with `limit + 1`: the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
