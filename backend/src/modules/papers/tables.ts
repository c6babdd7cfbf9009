import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { referenceExam } from '../exams/tables.js';
import { referenceMember } from '../members/tables.js';

export type StoredPage = { storageKey: string; width: number; height: number };

export type SchemeRow = { label: string; maxMarks: number; topicId: string | null };

/** What a paper exam has in addition to its row in `exams`. */
export const papers = pgTable(
  'papers',
  {
    examId: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    topicIds: uuid().array().notNull().default([]),
    /** Empty until an author or the first examiner defines it. */
    scheme: jsonb().$type<SchemeRow[]>().notNull().default([]),
    schemeUpdatedBy: uuid(),
    areResultsHeld: boolean().notNull().default(false),
    pages: jsonb().$type<StoredPage[]>().notNull().default([]),
    /** The uploaded PDF. Null when the paper consists of images. */
    originalKey: text(),
  },
  (table) => [
    referenceExam('papers_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceMember('papers_scheme_updated_by_fk', table.instituteId, table.schemeUpdatedBy),
  ],
);

export type PaperRow = typeof papers.$inferSelect;
