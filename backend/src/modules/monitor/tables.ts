import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { referenceAssignment, referenceExam } from '../exams/tables.js';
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

/** The audit trail of an assignment's `extraTimeMin` and `isProctoringWaived`. */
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
    referenceAssignment(
      'accommodation_changes_assignment_fk',
      table.instituteId,
      table.examId,
      table.memberId,
    ).onDelete('cascade'),
    referenceMember('accommodation_changes_changed_by_fk', table.instituteId, table.changedBy),
  ],
);
