import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.js';
import { contentAssetsSchema } from '../content/schemas.js';

export const MAX_LESSON_LENGTH = 200_000;
const MAX_SECTION_COUNT = 200;

const sectionInputSchema = z.object({
  id: idSchema.describe('Identifies the section across edits, so that two versions can be merged.'),
  title: z.string().trim().max(200).default(''),
  body: z.string().trim().min(1).max(MAX_LESSON_LENGTH),
});

export const lessonInputSchema = z.object({
  version: versionSchema,
  title: nameSchema,
  topicId: idSchema,
  sections: z
    .array(sectionInputSchema)
    .min(1)
    .max(MAX_SECTION_COUNT)
    .refine(
      (sections) => new Set(sections.map(({ id }) => id)).size === sections.length,
      'section IDs must be distinct',
    ),
});

export const lessonQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  topicId: idSchema.optional(),
});

const summaryShape = {
  id: z.uuid(),
  version: z.int(),
  title: z.string(),
  topicId: z.uuid(),
  topicName: z.string(),
  sectionCount: z.int(),
  readingTimeMin: z.int(),
  updatedByName: z.string().nullable().describe('Null when the reader may not see that member.'),
  updatedAt: instantSchema,
};

export const lessonSummarySchema = z.object(summaryShape).meta({ id: 'LessonSummary' });

export const lessonSchema = z
  .object({
    ...summaryShape,
    sections: z.array(
      z.object({ id: z.uuid(), title: z.string(), body: z.string() }).meta({ id: 'LessonSection' }),
    ),
    assets: contentAssetsSchema,
  })
  .meta({ id: 'Lesson' });

export type LessonInput = z.output<typeof lessonInputSchema>;
export type LessonQuery = z.output<typeof lessonQuerySchema>;
export type LessonSummary = z.output<typeof lessonSummarySchema>;
export type Lesson = z.output<typeof lessonSchema>;
