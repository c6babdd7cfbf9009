import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';

export const institutes = pgTable('institutes', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  logoKey: text(),
  proctoringRetentionDays: integer().notNull().default(90),
  createdAt: instantColumn().notNull(),
});
