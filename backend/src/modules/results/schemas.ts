import { z } from 'zod';
import { createPageSchema, instantSchema } from '../../http/schemas.js';
import { ADJUSTMENTS } from '../attempts/corrections.js';
import { RELEASE_CONDITIONS } from '../attempts/release.js';
import {
  answerOutcomeSchema,
  answerSchema,
  attemptQuestionSchema,
  solutionSchema,
  timePerQuestionSchema,
} from '../attempts/schemas.js';
import { ATTEMPT_STATES } from '../attempts/timer.js';
import { contentAssetsSchema } from '../content/schemas.js';
import { EXAM_KINDS } from '../exams/tables.js';
import { SCORE_CHANGE_CAUSES } from '../regrades/tables.js';

export const resultCandidateSchema = z
  .object({ id: z.string(), displayName: z.string(), rollNumber: z.string().nullable() })
  .meta({ id: 'ResultCandidate' });

const attemptHeadingSchema = z.object({
  attemptId: z.string(),
  examId: z.string(),
  examTitle: z.string(),
  candidate: resultCandidateSchema,
});

const releaseSchema = z
  .object({
    isReleased: z.boolean(),
    waitingFor: z.enum(RELEASE_CONDITIONS).nullable(),
    releasesAt: instantSchema.nullable(),
  })
  .meta({ id: 'Release' });

export const attemptResultSchema = attemptHeadingSchema
  .extend({
    attemptNumber: z.int(),
    state: z.enum(ATTEMPT_STATES),
    startedAt: instantSchema,
    submittedAt: instantSchema,
    elapsedSec: z.int(),
    score: z.number(),
    totalMarks: z.number(),
    percent: z.number(),
    passPercent: z.number().nullable(),
    isPassed: z.boolean().nullable(),
    topicScores: z.array(
      z.object({ topicId: z.string(), name: z.string(), score: z.number(), totalMarks: z.number() }),
    ),
    timePerQ: timePerQuestionSchema,
    questions: z
      .array(z.object({ id: z.string(), timeSec: z.number(), outcome: answerOutcomeSchema.nullable() }))
      .describe('In display order. `outcome` is null before release.'),
    release: releaseSchema,
    lateChangeCount: z.int(),
    scoreChanges: z.array(
      z.object({
        previousScore: z.number(),
        score: z.number(),
        cause: z.enum(SCORE_CHANGE_CAUSES),
        changedAt: instantSchema,
      }),
    ),
  })
  .meta({ id: 'AttemptResult' });

const reviewQuestionSchema = z
  .object({
    ...attemptQuestionSchema.shape,
    ...solutionSchema.shape,
    topicName: z.string(),
    answer: answerSchema.nullable(),
    timeSec: z.number(),
    isBookmarked: z.boolean(),
    adjustment: z.enum(ADJUSTMENTS).nullable(),
  })
  .meta({ id: 'ReviewQuestion' });

export const attemptReviewSchema = attemptHeadingSchema
  .extend({ questions: z.array(reviewQuestionSchema), assets: contentAssetsSchema })
  .meta({ id: 'AttemptReview' });

const resultSummarySchema = z
  .object({
    id: z.string().describe('The attempt ID for an online exam, and the sheet ID for a paper exam.'),
    kind: z.enum(EXAM_KINDS),
    examId: z.string(),
    examTitle: z.string(),
    completedAt: instantSchema,
    score: z.number().nullable().describe('Null while a paper sheet awaits correction or release.'),
    totalMarks: z.number(),
    percent: z.number().nullable(),
    isPassed: z.boolean().nullable(),
  })
  .meta({ id: 'ResultSummary' });

export const resultPageSchema = createPageSchema(resultSummarySchema);

export const topicPercentSchema = z
  .object({ topicId: z.string(), name: z.string(), percent: z.number() })
  .meta({ id: 'TopicPercent' });

export const performanceSchema = z
  .object({
    resultCount: z.int(),
    averagePercent: z.number().nullable(),
    trend: z.array(
      z.object({
        examId: z.string(),
        examTitle: z.string(),
        completedAt: instantSchema,
        percent: z.number(),
      }),
    ),
    strongestTopics: z.array(topicPercentSchema),
    weakestTopics: z.array(topicPercentSchema),
  })
  .meta({ id: 'Performance' });

export type ResultCandidate = z.output<typeof resultCandidateSchema>;
export type AttemptHeading = z.output<typeof attemptHeadingSchema>;
export type AttemptResult = z.output<typeof attemptResultSchema>;
export type AttemptReview = z.output<typeof attemptReviewSchema>;
export type ResultSummary = z.output<typeof resultSummarySchema>;
export type TopicPercent = z.output<typeof topicPercentSchema>;
export type Performance = z.output<typeof performanceSchema>;
