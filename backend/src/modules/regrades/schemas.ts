import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema, versionSchema } from '../../http/schemas.js';
import { blankTextSchema, optionIndexSchema } from '../attempts/schemas.js';
import { MAX_OPTION_COUNT } from '../questions/schemas.js';

const acceptedTextSchema = blankTextSchema.trim().min(1);
const reasonSchema = z.string().trim().min(1).max(1000);

const regradeChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('key'),
    questionVersion: versionSchema.describe('The version whose authored option order `correct` uses.'),
    correct: z.union([
      optionIndexSchema,
      z.array(optionIndexSchema).min(1).max(MAX_OPTION_COUNT),
      z.array(z.array(acceptedTextSchema).min(1).max(100)).min(1).max(MAX_OPTION_COUNT),
    ]),
  }),
  z.object({
    kind: z.literal('acceptedAnswer'),
    questionVersion: versionSchema,
    blankIndex: optionIndexSchema,
    text: acceptedTextSchema,
  }),
  z.object({ kind: z.literal('fullMarks') }),
]);

export const regradePreviewRequestSchema = z.object({ questionId: idSchema, change: regradeChangeSchema });

export const regradeRequestSchema = regradePreviewRequestSchema.extend({
  id: idSchema,
  reason: reasonSchema.optional(),
});

export const overrideRequestSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  marks: z.number().min(0).multipleOf(0.01),
  reason: reasonSchema,
});

export const regradePreviewSchema = z
  .object({
    attemptCount: z.int().describe('Finalized attempts.'),
    changedCount: z.int(),
    increasedCount: z.int(),
    decreasedCount: z.int(),
    unmatchedCount: z
      .int()
      .describe('Attempts whose question version cannot express the new key, and keep their own.'),
  })
  .meta({ id: 'RegradePreview' });

export const correctionRecordSchema = z
  .object({
    id: z.string(),
    questionId: z.string(),
    kind: z.enum(['key', 'acceptedAnswer', 'fullMarks', 'override']),
    answerTexts: z.array(z.string()).describe('The new key or the accepted answer, as text.'),
    attemptId: z.string().nullable().describe('Set for an override, as are `candidateName` and `marks`.'),
    candidateName: z.string().nullable(),
    marks: z.number().nullable(),
    reason: z.string().nullable(),
    changedCount: z.int(),
    createdByName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'CorrectionRecord' });

export const correctionPageSchema = createPageSchema(correctionRecordSchema);

export type RegradePreviewRequest = z.output<typeof regradePreviewRequestSchema>;
export type RegradeRequest = z.output<typeof regradeRequestSchema>;
export type OverrideRequest = z.output<typeof overrideRequestSchema>;
export type RegradePreview = z.output<typeof regradePreviewSchema>;
export type CorrectionSummary = z.output<typeof correctionRecordSchema>;
