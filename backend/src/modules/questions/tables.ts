import {
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn, marksColumn } from '../../db/columns.js';
import type { StoredContentAssets } from '../content/schemas.js';
import { referenceMember } from '../members/tables.js';
import { referenceTopic } from '../topics/tables.js';

export const QUESTION_TYPES = ['single', 'multi', 'fill', 'dragdrop'] as const;

/** single: option index; multi: option indexes; fill: accepted strings per blank; dragdrop: option index per blank. */
export type AnswerKey = number | number[] | string[][];

/** One row per question. It points at the current version and repeats what the bank filters on. */
export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    currentVersionId: uuid().notNull(),
    type: text({ enum: QUESTION_TYPES }).notNull(),
    topicId: uuid().notNull(),
    /** The stem and options in lower case. */
    searchText: text().notNull(),
    /** Equal for questions with the same type, stem, options and key; the importer skips those. */
    contentHash: text().notNull(),
    updatedAt: instantColumn().notNull(),
    /** A deleted question keeps its rows, because an attempt may have pinned one of its versions. */
    deletedAt: instantColumn(),
  },
  (table) => [
    unique('questions_institute_id_id_unique').on(table.instituteId, table.id),
    index().on(table.instituteId, table.updatedAt, table.id),
    index().on(table.topicId, table.updatedAt, table.id),
    index().on(table.instituteId, table.contentHash),
    referenceTopic('questions_topic_fk', table.instituteId, table.topicId),
  ],
);

export function referenceQuestion(
  name: string,
  instituteId: AnyPgColumn,
  questionId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, questionId],
    foreignColumns: [questions.instituteId, questions.id],
  });
}

/** Immutable: an edit inserts a row. */
export const questionVersions = pgTable(
  'question_versions',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    questionId: uuid().notNull(),
    version: integer().notNull(),
    type: text({ enum: QUESTION_TYPES }).notNull(),
    stem: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    correct: jsonb().$type<AnswerKey>().notNull(),
    allowChipReuse: boolean().notNull(),
    explanation: text().notNull(),
    flashCard: text(),
    topicId: uuid().notNull(),
    marks: marksColumn().notNull(),
    /** Formulas and images of the stem and options. */
    promptAssets: jsonb().$type<StoredContentAssets>().notNull(),
    /** Formulas and images of the explanation and flash card, which are as secret as the key. */
    solutionAssets: jsonb().$type<StoredContentAssets>().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('question_versions_question_id_version_unique').on(table.questionId, table.version),
    referenceQuestion('question_versions_question_fk', table.instituteId, table.questionId),
    referenceTopic('question_versions_topic_fk', table.instituteId, table.topicId),
    referenceMember('question_versions_created_by_fk', table.instituteId, table.createdBy),
  ],
);

export type QuestionVersionRow = typeof questionVersions.$inferSelect;
