import { z } from 'zod';
import {
  createIdListSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.js';
import { PUBLISH_BLOCKERS } from './publishBlockers.js';
import { EXAM_STATUSES } from './status.js';
import { ANSWER_RELEASES, EXAM_KINDS, LEARN_MODE_AVAILABILITIES } from './tables.js';

export const MAX_QUESTION_COUNT = 500;
export const MAX_CANDIDATE_COUNT = 20_000;

const percentSchema = z.number().min(0).max(100).multipleOf(0.01);

export const examInputSchema = z
  .object({
    version: versionSchema,
    kind: z.enum(EXAM_KINDS),
    title: nameSchema,
    opensAt: instantInputSchema,
    closesAt: instantInputSchema,
    candidateIds: createIdListSchema(MAX_CANDIDATE_COUNT),
    groupIds: createIdListSchema(200).prefault([]),
    questionIds: createIdListSchema(MAX_QUESTION_COUNT).prefault([]),
    durationMin: z.int().min(1).max(600).default(60),
    allowPause: z.boolean().default(false),
    allowBookmark: z.boolean().default(false),
    proctored: z.boolean().default(false),
    answerRelease: z.enum(ANSWER_RELEASES).nullable().default(null),
    learnModeAvailability: z.enum(LEARN_MODE_AVAILABILITIES).nullable().default(null),
    maxAttempts: z.int().min(1).max(10).default(1),
    shuffleQuestions: z.boolean().default(false),
    shuffleOptions: z.boolean().default(false),
    passPercent: percentSchema.nullable().default(null),
    negativeMarkPercent: percentSchema
      .default(0)
      .describe("The share of a question's marks that a wrong choice answer costs."),
    totalMarks: z
      .number()
      .positive()
      .max(100_000)
      .multipleOf(0.01)
      .nullable()
      .default(null)
      .describe('For a paper exam.'),
  })
  .refine((exam) => !(exam.closesAt <= exam.opensAt), {
    path: ['closesAt'],
    message: 'closesAt must be after opensAt',
    params: { code: 'closes_before_opening' },
  });

export const examSummarySchema = z
  .object({
    id: idSchema,
    kind: z.enum(EXAM_KINDS),
    title: z.string(),
    status: z.enum(EXAM_STATUSES),
    isOpen: z.boolean().describe("Published and inside its window, by the server's clock."),
    opensAt: instantSchema,
    closesAt: instantSchema,
    durationMin: z.int(),
    proctored: z.boolean(),
    questionCount: z.int(),
    candidateCount: z.int(),
    totalMarks: z.number(),
  })
  .meta({ id: 'ExamSummary' });

export const examSchema = z
  .object({
    ...examSummarySchema.shape,
    version: z.int(),
    questionIds: z.array(idSchema),
    candidateIds: z
      .array(idSchema)
      .describe('The candidates picked one by one, without the members of groupIds.'),
    groupIds: z.array(idSchema),
    allowPause: z.boolean(),
    allowBookmark: z.boolean(),
    answerRelease: z.enum(ANSWER_RELEASES).nullable(),
    learnModeAvailability: z.enum(LEARN_MODE_AVAILABILITIES).nullable(),
    maxAttempts: z.int(),
    shuffleQuestions: z.boolean(),
    shuffleOptions: z.boolean(),
    passPercent: z.number().nullable(),
    negativeMarkPercent: z.number(),
    paperPageCount: z.int(),
    publishBlockers: z.array(z.enum(PUBLISH_BLOCKERS)),
    isLocked: z
      .boolean()
      .describe(
        'An attempt has started or a sheet is corrected, so the questions and scoring settings are fixed.',
      ),
    hasReleasedAnswers: z.boolean(),
    updatedByName: z.string(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Exam' });

export const examQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: z.enum(EXAM_STATUSES).optional(),
  kind: z.enum(EXAM_KINDS).optional(),
});

export type ExamInput = z.output<typeof examInputSchema>;
export type ExamSummary = z.output<typeof examSummarySchema>;
export type Exam = z.output<typeof examSchema>;
export type ExamQuery = z.output<typeof examQuerySchema>;
