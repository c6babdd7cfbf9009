import { sql } from 'drizzle-orm';
import {
  foreignKey,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { institutes } from '../institutes/tables.js';

export const topics = pgTable(
  'topics',
  {
    id: uuid().primaryKey(),
    instituteId: uuid()
      .notNull()
      .references(() => institutes.id),
    name: text().notNull(),
    /** A deleted topic keeps its row, because past results name it. */
    deletedAt: instantColumn(),
  },
  (table) => [
    unique('topics_institute_id_id_unique').on(table.instituteId, table.id),
    uniqueIndex('topics_name_unique')
      .on(table.instituteId, sql`lower(${table.name})`)
      .where(sql`${table.deletedAt} IS NULL`),
  ],
);

export function referenceTopic(
  name: string,
  instituteId: AnyPgColumn,
  topicId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, topicId],
    foreignColumns: [topics.instituteId, topics.id],
  });
}
