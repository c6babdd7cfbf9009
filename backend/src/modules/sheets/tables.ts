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
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn, marksColumn } from '../../db/columns.js';
import { referenceAssignment } from '../exams/tables.js';
import { referenceMember } from '../members/tables.js';
import type { SchemeRow, StoredPage } from '../papers/tables.js';
import type { Correction, PageMarkup } from './correctionSchemas.js';

export const SHEET_STATES = ['uploaded', 'inCorrection', 'corrected'] as const;

/** `isUnchosen` is true for a row with no mark on a paper that offers a choice of questions. */
export type MarkedRow = SchemeRow & { score: number; isUnchosen: boolean };

export type SheetTopicScore = { topicId: string; score: number; totalMarks: number };

export const answerSheets = pgTable(
  'answer_sheets',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    state: text({ enum: SHEET_STATES }).notNull(),
    /** The client-generated ID of the latest upload. The first upload's ID is also the sheet's. */
    uploadId: uuid().notNull(),
    /** Empty when staff enter marks with no scan. */
    pages: jsonb().$type<StoredPage[]>().notNull(),
    uploadedAt: instantColumn().notNull(),
    uploadedBy: uuid().notNull(),
    /** Set exactly while the state is `inCorrection`. */
    claimedBy: uuid(),
    claimedAt: instantColumn(),
  },
  (table) => [
    unique('answer_sheets_institute_id_id_unique').on(table.instituteId, table.id),
    unique('answer_sheets_exam_id_member_id_unique').on(table.examId, table.memberId),
    index().on(table.instituteId, table.state, table.uploadedAt, table.id),
    index().on(table.memberId),
    referenceAssignment('answer_sheets_assignment_fk', table.instituteId, table.examId, table.memberId),
    referenceMember('answer_sheets_uploaded_by_fk', table.instituteId, table.uploadedBy),
    referenceMember('answer_sheets_claimed_by_fk', table.instituteId, table.claimedBy),
  ],
);

export type SheetRow = typeof answerSheets.$inferSelect;

/** A candidate's latest upload that arrived in time, whether or not its pages were stored afterwards. */
export const sheetArrivals = pgTable(
  'sheet_arrivals',
  {
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** Covers the upload's ID and its files, so that other pages cannot use `arrivedAt`. */
    uploadHash: text().notNull(),
    arrivedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.memberId] }),
    referenceAssignment(
      'sheet_arrivals_assignment_fk',
      table.instituteId,
      table.examId,
      table.memberId,
    ).onDelete('cascade'),
  ],
);

function referenceSheet(name: string, instituteId: AnyPgColumn, sheetId: AnyPgColumn): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, sheetId],
    foreignColumns: [answerSheets.instituteId, answerSheets.id],
  });
}

/** An examiner's autosaved work. It outlives a released claim, but applies only to the upload that it names. */
export const sheetDrafts = pgTable(
  'sheet_drafts',
  {
    sheetId: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    uploadId: uuid().notNull(),
    correction: jsonb().$type<Correction>().notNull(),
  },
  (table) => [referenceSheet('sheet_drafts_sheet_fk', table.instituteId, table.sheetId).onDelete('cascade')],
);

/** The marks of a corrected sheet. A separate table, so that a policy can hide held marks from the candidate. */
export const sheetResults = pgTable(
  'sheet_results',
  {
    sheetId: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** 1 after correction; each amendment increments it. */
    version: integer().notNull(),
    /** The client-generated ID of the request that wrote this version. */
    requestId: uuid().notNull(),
    totalScore: marksColumn().notNull(),
    marks: jsonb().$type<MarkedRow[]>().notNull(),
    topicScores: jsonb().$type<SheetTopicScore[]>().notNull(),
    comment: text().notNull(),
    pageMarkups: jsonb().$type<PageMarkup[]>().notNull(),
    correctedBy: uuid().notNull(),
    correctedAt: instantColumn().notNull(),
    /** Null while the result is held. */
    releasedAt: instantColumn(),
  },
  (table) => [
    index().on(table.examId),
    index().on(table.memberId),
    referenceSheet('sheet_results_sheet_fk', table.instituteId, table.sheetId),
    referenceMember('sheet_results_corrected_by_fk', table.instituteId, table.correctedBy),
  ],
);

export type SheetResultRow = typeof sheetResults.$inferSelect;

export const sheetAmendments = pgTable(
  'sheet_amendments',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    sheetId: uuid().notNull(),
    previousVersion: integer().notNull(),
    previousScore: marksColumn().notNull(),
    previousMarks: jsonb().$type<MarkedRow[]>().notNull(),
    score: marksColumn().notNull(),
    reason: text().notNull(),
    amendedBy: uuid().notNull(),
    amendedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('sheet_amendments_version_unique').on(table.sheetId, table.previousVersion),
    referenceSheet('sheet_amendments_sheet_fk', table.instituteId, table.sheetId),
    referenceMember('sheet_amendments_amended_by_fk', table.instituteId, table.amendedBy),
  ],
);
