import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';

const MIN_ADDED_ROW_COUNT = 500;

/**
 * Analyzes each table that has doubled since its last analysis, as after an import or at the start of a
 * first exam. Autovacuum takes a minute or more to notice, and until then plans assume the small table.
 */
export async function analyzeGrownTables({ database }: Dependencies): Promise<void> {
  const { rows } = await database.owner.execute<{ name: string }>(sql`
    SELECT relname AS name FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND pg_stat_get_live_tuples(oid) > 2 * reltuples + ${MIN_ADDED_ROW_COUNT}`);
  for (const { name } of rows)
    await database.owner.execute(sql`ANALYZE (SKIP_LOCKED) ${sql.identifier(name)}`);
}
