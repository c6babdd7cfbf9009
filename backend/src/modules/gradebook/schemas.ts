import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
} from '../../http/schemas.js';
import { EXAM_KINDS } from '../exams/tables.js';
import { resultCandidateSchema, topicPercentSchema } from '../results/schemas.js';

export const groupQuerySchema = z.object({ groupId: idSchema.optional() });

export const gradebookQuerySchema = pageQuerySchema.extend({
  ...groupQuerySchema.shape,
  search: searchSchema,
  filter: z.enum(['all', 'scored', 'pending', 'missing']).default('all'),
  sort: z.enum(['rank', 'name']).default('rank'),
});

export const termRecordQuerySchema = z.object({
  from: instantInputSchema.optional().describe('Only exams that close at or after this instant.'),
  to: instantInputSchema.optional().describe('Only exams that close at or before this instant.'),
});

const gradebookEntrySchema = z
  .object({
    candidate: resultCandidateSchema,
    state: z.enum([
      'notStarted',
      'absent',
      'inProgress',
      'submitted',
      'expired',
      'awaitingCorrection',
      'corrected',
    ]),
    resultId: z.string().nullable().describe('The best attempt, or the answer sheet.'),
    attemptCount: z.int().describe('Finalized attempts, or 1 for an answer sheet.'),
    completedAt: instantSchema.nullable(),
    score: z.number().nullable(),
    totalMarks: z.number().nullable(),
    percent: z.number().nullable(),
    rank: z.int().nullable().describe('Within the selected group; equal percents share a rank.'),
    isPassed: z.boolean().nullable(),
  })
  .meta({ id: 'GradebookEntry' });

export const gradebookPageSchema = createPageSchema(gradebookEntrySchema);

export const gradebookSummarySchema = z
  .object({
    examId: z.string(),
    examTitle: z.string(),
    kind: z.enum(EXAM_KINDS),
    isClosed: z.boolean(),
    passPercent: z.number().nullable(),
    assignedCount: z.int(),
    scoredCount: z.int(),
    pendingCount: z.int().describe('In progress or awaiting correction, with no score yet.'),
    missingCount: z.int().describe('Not started; absent once the exam has closed.'),
    passedCount: z.int().nullable(),
    totalMarks: z.number().nullable(),
    meanScore: z.number().nullable(),
    medianScore: z.number().nullable(),
    meanPercent: z.number().nullable(),
    medianPercent: z.number().nullable(),
    histogram: z.array(z.object({ fromPercent: z.int(), toPercent: z.int(), candidateCount: z.int() })),
    topicAverages: z.array(topicPercentSchema),
  })
  .meta({ id: 'GradebookSummary' });

export type GradebookQuery = z.output<typeof gradebookQuerySchema>;
export type TermRecordQuery = z.output<typeof termRecordQuerySchema>;
export type GradebookEntry = z.output<typeof gradebookEntrySchema>;
export type GradebookSummary = z.output<typeof gradebookSummarySchema>;
