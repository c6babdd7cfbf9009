import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { ALL_ROLES } from '../members/roles.js';
import { referenceMember } from '../members/tables.js';

export const ROSTER_ROW_STATUSES = ['new', 'existing', 'error'] as const;

export const ROSTER_ERROR_CODES = [
  'missingEmail',
  'invalidEmail',
  'duplicateEmail',
  'unknownRole',
  'valueTooLong',
  'removedMember',
  'tooManyCells',
] as const;

export type RosterErrorCode = (typeof ROSTER_ERROR_CODES)[number];

export type RosterResult = { invitedCount: number; existingCount: number; errorCount: number };

/** A parsed roster that waits for the administrator's confirmation. */
export const rosterImports = pgTable(
  'roster_imports',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
    /** Set by the commit, and returned again when it is repeated. */
    result: jsonb().$type<RosterResult>(),
  },
  (table) => [
    unique('roster_imports_institute_id_id_unique').on(table.instituteId, table.id),
    index().on(table.createdAt),
    referenceMember('roster_imports_created_by_fk', table.instituteId, table.createdBy),
  ],
);

export const rosterImportRows = pgTable(
  'roster_import_rows',
  {
    instituteId: uuid().notNull(),
    importId: uuid().notNull(),
    position: integer().notNull(),
    line: integer().notNull(),
    status: text({ enum: ROSTER_ROW_STATUSES }).notNull(),
    email: text().notNull(),
    displayName: text(),
    rollNumber: text(),
    role: text({ enum: ALL_ROLES }).notNull(),
    groupNames: jsonb().$type<string[]>().notNull(),
    errorCode: text({ enum: ROSTER_ERROR_CODES }),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.position] }),
    foreignKey({
      name: 'roster_import_rows_import_fk',
      columns: [table.instituteId, table.importId],
      foreignColumns: [rosterImports.instituteId, rosterImports.id],
    }).onDelete('cascade'),
  ],
);

export type RosterImportRow = typeof rosterImportRows.$inferSelect;
