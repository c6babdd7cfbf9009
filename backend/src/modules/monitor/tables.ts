import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { referenceExam } from '../exams/tables.js';
import { referenceMember } from '../members/tables.js';

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    message: text().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.examId, table.createdAt),
    referenceExam('announcements_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceMember('announcements_created_by_fk', table.instituteId, table.createdBy),
  ],
);

/**
 * The audit trail of an assignment's `extraTimeMin` and `isProctoringWaived`. The rows remain when the
 * assignment is deleted, so that a candidate who is assigned again gets the latest values back.
 */
export const accommodationChanges = pgTable(
  'accommodation_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    extraTimeMin: integer().notNull(),
    isProctoringWaived: boolean().notNull(),
    changedBy: uuid().notNull(),
    changedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.examId, table.memberId),
    referenceExam('accommodation_changes_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceMember('accommodation_changes_member_fk', table.instituteId, table.memberId),
    referenceMember('accommodation_changes_changed_by_fk', table.instituteId, table.changedBy),
  ],
);
