import { z } from 'zod';
import { createPageSchema, instantSchema } from '../../http/schemas.js';
import { ANSWER_RELEASES, EXAM_KINDS } from '../exams/tables.js';
import { SHEET_STATES } from '../sheets/tables.js';

const candidateExamSchema = z
  .object({
    id: z.string(),
    kind: z.enum(EXAM_KINDS),
    title: z.string(),
    opensAt: instantSchema,
    closesAt: instantSchema,
    availability: z.enum(['upcoming', 'open', 'closed']),
    durationMin: z.int().nullable().describe('Includes `extraTimeMin`. Null for a paper exam.'),
    extraTimeMin: z.int(),
    questionCount: z.int(),
    totalMarks: z.number(),
    allowPause: z.boolean(),
    allowBookmark: z.boolean(),
    proctored: z.boolean().describe('False when proctoring is waived for this candidate.'),
    answerRelease: z.enum(ANSWER_RELEASES).nullable().describe('Null for a paper exam.'),
    passPercent: z.number().nullable(),
    negativeMarkPercent: z.number(),
    maxAttempts: z.int().describe('Includes granted attempts.'),
    usedAttemptCount: z.int(),
    canStart: z.boolean().describe('True when a new exam-mode attempt can start now.'),
    canLearn: z.boolean(),
    openAttemptId: z.string().nullable(),
    bestResult: z
      .object({ attemptId: z.string(), score: z.number(), totalMarks: z.number(), percent: z.number() })
      .nullable(),
    sheet: z.object({ id: z.string(), state: z.enum(SHEET_STATES) }).nullable(),
  })
  .meta({ id: 'CandidateExam' });

export const candidateExamPageSchema = createPageSchema(candidateExamSchema).extend({
  serverTime: instantSchema,
});

export const candidateExamDetailSchema = z
  .object({ ...candidateExamSchema.shape, serverTime: instantSchema })
  .meta({ id: 'CandidateExamDetail' });

export type CandidateExam = z.output<typeof candidateExamSchema>;
