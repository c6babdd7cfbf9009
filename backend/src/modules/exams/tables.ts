import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn, marksColumn } from '../../db/columns.js';
import { referenceGroup } from '../groups/tables.js';
import { referenceMember } from '../members/tables.js';
import { referenceQuestion } from '../questions/tables.js';

export const EXAM_KINDS = ['online', 'paper'] as const;
export const ANSWER_RELEASES = ['afterSubmit', 'afterClose'] as const;
export const LEARN_MODE_AVAILABILITIES = ['never', 'afterRelease', 'always'] as const;

export const exams = pgTable(
  'exams',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    version: integer().notNull(),
    kind: text({ enum: EXAM_KINDS }).notNull(),
    title: text().notNull(),
    /** Null while the exam is a draft. A published exam is closed from `closesAt`. */
    publishedAt: instantColumn(),
    opensAt: instantColumn().notNull(),
    closesAt: instantColumn().notNull(),
    durationMin: integer().notNull(),
    allowPause: boolean().notNull(),
    allowBookmark: boolean().notNull(),
    proctored: boolean().notNull(),
    /** Null until the author chooses the mode rules, and for a paper exam. */
    answerRelease: text({ enum: ANSWER_RELEASES }),
    learnModeAvailability: text({ enum: LEARN_MODE_AVAILABILITIES }),
    maxAttempts: integer().notNull(),
    shuffleQuestions: boolean().notNull(),
    shuffleOptions: boolean().notNull(),
    passPercent: marksColumn(),
    /** The share of a question's marks that a wrong choice answer costs; 0 turns negative marking off. */
    negativeMarkPercent: marksColumn().notNull(),
    /** Null for an online exam, whose total is the sum of its questions' marks. */
    paperTotalMarks: marksColumn(),
    paperPageCount: integer().notNull().default(0),
    updatedBy: uuid().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('exams_institute_id_id_unique').on(table.instituteId, table.id),
    index().on(table.instituteId, table.closesAt, table.id),
    referenceMember('exams_updated_by_fk', table.instituteId, table.updatedBy),
  ],
);

export type ExamRow = typeof exams.$inferSelect;

export function referenceExam(
  name: string,
  instituteId: AnyPgColumn,
  examId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({ name, columns: [instituteId, examId], foreignColumns: [exams.instituteId, exams.id] });
}

export const examQuestions = pgTable(
  'exam_questions',
  {
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    questionId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.questionId] }),
    index().on(table.questionId),
    referenceExam('exam_questions_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceQuestion('exam_questions_question_fk', table.instituteId, table.questionId),
  ],
);

/** The candidates that the author picked one by one. */
export const examCandidates = pgTable(
  'exam_candidates',
  { instituteId: uuid().notNull(), examId: uuid().notNull(), memberId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.examId, table.memberId] }),
    referenceExam('exam_candidates_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceMember('exam_candidates_member_fk', table.instituteId, table.memberId),
  ],
);

/** The groups that the author picked. */
export const examGroups = pgTable(
  'exam_groups',
  { instituteId: uuid().notNull(), examId: uuid().notNull(), groupId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.examId, table.groupId] }),
    index().on(table.groupId),
    referenceExam('exam_groups_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceGroup('exam_groups_group_fk', table.instituteId, table.groupId).onDelete('cascade'),
  ],
);

/** Who may sit an exam, with their accommodations. `syncAssignments` derives the rows from the picks. */
export const examAssignments = pgTable(
  'exam_assignments',
  {
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    memberId: uuid().notNull(),
    extraTimeMin: integer().notNull().default(0),
    extraAttemptCount: integer().notNull().default(0),
    isProctoringWaived: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.memberId] }),
    // With instituteId first, the planner would pick this index for a member's rows and read the whole institute.
    unique('exam_assignments_institute_unique').on(table.examId, table.memberId, table.instituteId),
    index().on(table.memberId),
    referenceExam('exam_assignments_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceMember('exam_assignments_member_fk', table.instituteId, table.memberId),
  ],
);

export function referenceAssignment(
  name: string,
  instituteId: AnyPgColumn,
  examId: AnyPgColumn,
  memberId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, examId, memberId],
    foreignColumns: [examAssignments.instituteId, examAssignments.examId, examAssignments.memberId],
  });
}
