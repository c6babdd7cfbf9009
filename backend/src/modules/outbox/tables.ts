import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';

export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: uuid().primaryKey(),
    priority: text({ enum: ['urgent', 'bulk'] }).notNull(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    failureCount: integer().notNull(),
    sendAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.priority, table.sendAt)],
);
