import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { answerKeySchema } from '../attempts/schemas.js';
import { contentAssetsSchema } from '../content/schemas.js';
import { QUESTION_TYPES } from '../questions/tables.js';
import { VERDICTS } from './verdicts.js';

const questionAnalysisSchema = z
  .object({
    questionId: z.string(),
    questionVersion: z.int().describe('The version that `options` and `correct` refer to.'),
    questionNumber: z.int(),
    type: z.enum(QUESTION_TYPES),
    stem: z.string(),
    topicName: z.string(),
    marks: z.number(),
    options: z.array(z.object({ text: z.string(), chosenCount: z.int() })).describe('In authored order.'),
    correct: answerKeySchema.describe('The key with every regrade applied.'),
    isRegraded: z.boolean(),
    hasFullMarks: z.boolean(),
    facilityIndex: z.number().nullable(),
    discriminationIndex: z.number().nullable(),
    verdict: z.enum(VERDICTS),
    unansweredCount: z.int(),
    medianTimeSec: z.number().nullable(),
    wrongAnswers: z
      .array(z.object({ blankIndex: z.int(), text: z.string(), candidateCount: z.int() }))
      .describe('The most common wrong entries of blanks.'),
  })
  .meta({ id: 'QuestionAnalysis' });

export const examAnalysisSchema = z
  .object({
    examId: z.string(),
    examTitle: z.string(),
    attemptCount: z.int().describe('First finalized attempts.'),
    totalMarks: z.number(),
    meanScore: z.number().nullable(),
    medianScore: z.number().nullable(),
    standardDeviation: z.number().nullable(),
    cronbachAlpha: z.number().nullable(),
    questions: z.array(questionAnalysisSchema),
    assets: contentAssetsSchema,
  })
  .meta({ id: 'ExamAnalysis' });

export const exposureRequestSchema = z.object({
  examId: idSchema.describe('The exam being built, which is ignored. It need not exist yet.'),
  questionIds: z.array(idSchema).max(500),
  candidateIds: z.array(idSchema).max(20_000),
  groupIds: z.array(idSchema).max(1000),
});

const exposedQuestionSchema = z
  .object({ questionId: z.string(), examId: z.string(), examTitle: z.string(), candidateCount: z.int() })
  .meta({ id: 'ExposedQuestion' });

export const exposedQuestionsSchema = z.object({ items: z.array(exposedQuestionSchema) });

export type QuestionAnalysis = z.output<typeof questionAnalysisSchema>;
export type ExamAnalysis = z.output<typeof examAnalysisSchema>;
export type ExposureRequest = z.output<typeof exposureRequestSchema>;
export type ExposedQuestion = z.output<typeof exposedQuestionSchema>;
