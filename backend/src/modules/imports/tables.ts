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
import type { StoredContentAssets } from '../content/schemas.js';
import { referenceMember } from '../members/tables.js';
import type { Notice, SkipCode, WarningCode } from './notices.js';
import type { PortableQuestion } from './parsedQuestion.js';

export const ITEM_STATUSES = ['ready', 'duplicate', 'skipped'] as const;

export type StagedQuestion = PortableQuestion & {
  promptAssets: StoredContentAssets;
  solutionAssets: StoredContentAssets;
};

export type CommitResult = { createdCount: number; duplicateCount: number };

/** A parsed file that waits for the author's confirmation. */
export const questionImports = pgTable(
  'question_imports',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
    mappingProblem: text(),
    /** Set by the commit, and returned again when it is repeated. */
    result: jsonb().$type<CommitResult>(),
  },
  (table) => [
    unique('question_imports_institute_id_id_unique').on(table.instituteId, table.id),
    index().on(table.createdAt),
    referenceMember('question_imports_created_by_fk', table.instituteId, table.createdBy),
  ],
);

export const questionImportItems = pgTable(
  'question_import_items',
  {
    instituteId: uuid().notNull(),
    importId: uuid().notNull(),
    position: integer().notNull(),
    line: integer().notNull(),
    excerpt: text().notNull(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    question: jsonb().$type<StagedQuestion>(),
    reason: jsonb().$type<Notice<SkipCode>>(),
    warnings: jsonb().$type<Notice<WarningCode>[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.position] }),
    foreignKey({
      name: 'question_import_items_import_fk',
      columns: [table.instituteId, table.importId],
      foreignColumns: [questionImports.instituteId, questionImports.id],
    }).onDelete('cascade'),
  ],
);

export type ImportItemRow = typeof questionImportItems.$inferSelect;
