import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema } from '../../http/schemas.js';
import { contentAssetsSchema } from '../content/schemas.js';
import { MAX_QUESTION_COUNT } from '../exams/schemas.js';
import { MAX_OPTION_COUNT } from '../questions/schemas.js';
import { QUESTION_TYPES } from '../questions/tables.js';
import { ANSWER_OUTCOMES } from './scoring.js';
import { ATTEMPT_MODES } from './tables.js';
import { ATTEMPT_STATES } from './timer.js';

const MAX_CHANGE_COUNT = 1000;
const MAX_BLANK_LENGTH = 500;
const MAX_QUESTION_TIME_SEC = 10_000_000;

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);

// PostgreSQL refuses NUL and unpaired surrogates in JSON, and its error names no request field.
export const blankTextSchema = z
  .string()
  .max(MAX_BLANK_LENGTH)
  .refine(
    (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text),
    'text has a NUL character or an unpaired surrogate',
  );

const answerInputSchema = z.union([
  optionIndexSchema,
  z.array(optionIndexSchema.nullable()).max(MAX_OPTION_COUNT),
  z.array(blankTextSchema).max(MAX_OPTION_COUNT),
]);

const sequenceNumberSchema = z.int().min(0);

const answerChangeSchema = z.object({
  questionId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  answer: answerInputSchema.nullable(),
});

const progressSchema = z.object({
  sequenceNumber: sequenceNumberSchema,
  currentQuestionIndex: z
    .int()
    .min(0)
    .max(MAX_QUESTION_COUNT - 1),
  timePerQ: z.record(z.string().max(36), z.number().min(0).max(MAX_QUESTION_TIME_SEC)),
  bookmarks: z.array(idSchema).max(MAX_QUESTION_COUNT),
});

export const startRequestSchema = z.object({ id: idSchema, examId: idSchema, mode: z.enum(ATTEMPT_MODES) });

export const changesRequestSchema = z.object({
  answers: z.array(answerChangeSchema).max(MAX_CHANGE_COUNT),
  progress: progressSchema.optional(),
});

export const timerRequestSchema = z.object({
  deviceEpoch: z.int().optional(),
  timerVersion: z.int().optional(),
});

export const submitRequestSchema = changesRequestSchema.extend({
  deviceEpoch: z.int(),
  reason: z.enum(['manual', 'timeout']),
  localSubmittedAt: instantInputSchema,
});

export const questionParamsSchema = z.object({ id: idSchema, questionId: idSchema });

export const revealRequestSchema = z.object({ answer: answerInputSchema.nullish() });

export const answerSchema = z
  .union([z.number(), z.array(z.number().nullable()), z.array(z.string())])
  .meta({ id: 'Answer', description: 'Option indexes refer to the display order.' });

export const answerKeySchema = z.union([z.number(), z.array(z.number()), z.array(z.array(z.string()))]);

export const answerOutcomeSchema = z.enum(ANSWER_OUTCOMES).meta({ id: 'AnswerOutcome' });

export const timePerQuestionSchema = z.record(z.string(), z.number());

export const attemptStatusSchema = z
  .object({
    state: z.enum(ATTEMPT_STATES),
    serverTime: instantSchema,
    remainingSec: z.int().nullable().describe('Null in learn mode.'),
    timerVersion: z.int(),
    deviceEpoch: z.int(),
    resumesAt: instantSchema.nullable(),
    finalizedAt: instantSchema.nullable(),
    graceEndsAt: instantSchema.nullable(),
    lateChangeCount: z.int().describe('Changes that arrived after finalization and do not count.'),
  })
  .meta({ id: 'AttemptStatus' });

export const attemptQuestionSchema = z
  .object({
    id: z.string(),
    type: z.enum(QUESTION_TYPES),
    stem: z.string(),
    options: z.array(z.string()),
    marks: z.number(),
    blankCount: z.int(),
    allowChipReuse: z.boolean(),
  })
  .meta({ id: 'AttemptQuestion' });

export const attemptSchema = z
  .object({
    ...attemptStatusSchema.shape,
    id: z.string(),
    examId: z.string(),
    examTitle: z.string(),
    mode: z.enum(ATTEMPT_MODES),
    startedAt: instantSchema,
    allowPause: z.boolean(),
    allowBookmark: z.boolean(),
    proctored: z.boolean(),
    totalMarks: z.number(),
    questions: z.array(attemptQuestionSchema),
    assets: contentAssetsSchema,
    answers: z.record(z.string(), answerSchema),
    lastSequenceNumber: z.int(),
    currentQuestionIndex: z.int(),
    timePerQ: timePerQuestionSchema,
    bookmarks: z.array(z.string()),
  })
  .meta({ id: 'Attempt' });

export const solutionSchema = z.object({
  correct: answerKeySchema.describe('Option indexes refer to the display order.'),
  explanation: z.string(),
  awardedMarks: z.number(),
  outcome: answerOutcomeSchema,
  blankResults: z.array(z.boolean()).nullable(),
});

export const learnCardSchema = solutionSchema
  .extend({ flashCard: z.string().nullable(), assets: contentAssetsSchema })
  .meta({ id: 'LearnCard' });

export type AnswerChange = z.output<typeof answerChangeSchema>;
export type Progress = z.output<typeof progressSchema>;
export type StartRequest = z.output<typeof startRequestSchema>;
export type ChangesRequest = z.output<typeof changesRequestSchema>;
export type TimerRequest = z.output<typeof timerRequestSchema>;
export type SubmitRequest = z.output<typeof submitRequestSchema>;
export type AttemptStatus = z.output<typeof attemptStatusSchema>;
export type AttemptQuestion = z.output<typeof attemptQuestionSchema>;
export type AttemptResponse = z.output<typeof attemptSchema>;
export type Solution = z.output<typeof solutionSchema>;
export type LearnCard = z.output<typeof learnCardSchema>;
