import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case, so requests are normalized to compare equal. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a response: the handler returns a Date and JSON holds ISO 8601 UTC. */
export const instantSchema = z.date().meta({ format: 'date-time' });

/** An instant in a request: ISO 8601 with an offset, parsed to a Date. */
export const instantInputSchema = z.iso.datetime({ offset: true }).transform((value) => new Date(value));

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const nameSchema = z.string().trim().min(1).max(200);

export const searchSchema = z.string().trim().max(200).optional();

export const versionSchema = z.int32().min(0);

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** As a route's `response`, sends `data` as an attachment instead of JSON. */
export const downloadSchema = z.object({
  fileName: z.string(),
  contentType: z.string(),
  data: z.union([z.string(), z.instanceof(Buffer)]),
});

export type Download = z.output<typeof downloadSchema>;

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    current: z.unknown().optional(),
  })
  .meta({ id: 'Error' });

/** A list of IDs in a request. Repeats are dropped and the order is kept. */
export function createIdListSchema(maxCount: number): z.ZodType<string[], string[]> {
  return z
    .array(idSchema)
    .max(maxCount)
    .transform((ids) => [...new Set(ids)]);
}
