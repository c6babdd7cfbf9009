import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../context.js';

/**
 * Maps each name to the ID of its row in `table` (id, institute_id, name), ignoring letter case,
 * and inserts the rows that are missing. `isCurrentRow` excludes deleted rows.
 */
export async function ensureNamedRows(
  { transaction, actor }: MemberContext,
  table: PgTable,
  names: readonly string[],
  isCurrentRow: SQL = sql`true`,
): Promise<Map<string, string>> {
  const uniqueNames = [...new Set(names)];
  const newIds = uniqueNames.map(() => randomUUID());
  await transaction.execute(sql`
    INSERT INTO ${table} (id, institute_id, name)
    SELECT id, ${actor.instituteId}, name FROM unnest(${sql.param(newIds)}::uuid[], ${sql.param(uniqueNames)}::text[]) AS given(id, name)
    ON CONFLICT DO NOTHING`);
  const { rows } = await transaction.execute<{ name: string; id: string }>(sql`
    SELECT given.name, ${table}.id FROM unnest(${sql.param(uniqueNames)}::text[]) AS given(name)
    JOIN ${table} ON lower(${table}.name) = lower(given.name) AND ${isCurrentRow}`);
  return new Map(rows.map(({ name, id }) => [name, id]));
}
