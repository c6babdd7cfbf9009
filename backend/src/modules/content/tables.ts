import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { institutes } from '../institutes/tables.js';

export const contentImages = pgTable(
  'content_images',
  {
    instituteId: uuid()
      .notNull()
      .references(() => institutes.id),
    /** The hash of the uploaded file. */
    id: text().notNull(),
    /** The hash of the re-encoded file, which an export contains and an import uploads again. */
    storedHash: text().notNull(),
    storageKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.instituteId, table.id] }),
    index().on(table.instituteId, table.storedHash),
  ],
);
