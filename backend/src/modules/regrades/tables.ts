import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, marksColumn } from '../../db/columns.js';
import type { Correction } from '../attempts/corrections.js';
import { referenceAttempt } from '../attempts/tables.js';
import { referenceExam } from '../exams/tables.js';
import { referenceMember } from '../members/tables.js';
import { referenceQuestion } from '../questions/tables.js';

export const SCORE_CHANGE_CAUSES = ['regrade', 'override', 'lateChanges'] as const;

/** Regrades and mark overrides. Append-only: every scoring applies them in `sequenceNumber` order. */
export const corrections = pgTable(
  'corrections',
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigserial({ mode: 'number' }).notNull(),
    instituteId: uuid().notNull(),
    examId: uuid().notNull(),
    questionId: uuid().notNull(),
    /** Both are set for an override, and null for a regrade, which covers every attempt. */
    attemptId: uuid(),
    memberId: uuid(),
    correction: jsonb().$type<Correction>().notNull(),
    reason: text(),
    changedCount: integer().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.examId, table.sequenceNumber),
    referenceExam('corrections_exam_fk', table.instituteId, table.examId).onDelete('cascade'),
    referenceQuestion('corrections_question_fk', table.instituteId, table.questionId),
    referenceAttempt('corrections_attempt_fk', table),
    referenceMember('corrections_created_by_fk', table.instituteId, table.createdBy),
  ],
);

/** One row each time the score of a finalized attempt changes. */
export const scoreChanges = pgTable(
  'score_changes',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    memberId: uuid().notNull(),
    attemptId: uuid().notNull(),
    cause: text({ enum: SCORE_CHANGE_CAUSES }).notNull(),
    correctionId: uuid().references(() => corrections.id),
    previousScore: marksColumn().notNull(),
    score: marksColumn().notNull(),
    changedBy: uuid().notNull(),
    changedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.attemptId),
    referenceAttempt('score_changes_attempt_fk', table),
    referenceMember('score_changes_changed_by_fk', table.instituteId, table.changedBy),
  ],
);
