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
import { referenceTopic } from '../topics/tables.js';

export type LessonSection = { id: string; title: string; body: string };

export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    version: integer().notNull(),
    title: text().notNull(),
    topicId: uuid().notNull(),
    sections: jsonb().$type<LessonSection[]>().notNull(),
    assets: jsonb().$type<StoredContentAssets>().notNull(),
    /** This and the next two columns derive from the content, so that a list never reads `sections`. */
    sectionCount: integer().notNull(),
    readingTimeMin: integer().notNull(),
    searchText: text().notNull(),
    updatedBy: uuid().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('lessons_institute_id_id_unique').on(table.instituteId, table.id),
    index().on(table.instituteId, table.updatedAt, table.id),
    index().on(table.topicId, table.updatedAt, table.id),
    referenceTopic('lessons_topic_fk', table.instituteId, table.topicId),
    referenceMember('lessons_updated_by_fk', table.instituteId, table.updatedBy),
  ],
);

export const lessonImports = pgTable(
  'lesson_imports',
  {
    instituteId: uuid().notNull(),
    memberId: uuid().notNull(),
    lessonId: uuid().notNull(),
    importedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.lessonId] }),
    index().on(table.lessonId),
    referenceMember('lesson_imports_member_fk', table.instituteId, table.memberId),
    foreignKey({
      name: 'lesson_imports_lesson_fk',
      columns: [table.instituteId, table.lessonId],
      foreignColumns: [lessons.instituteId, lessons.id],
    }).onDelete('cascade'),
  ],
);
