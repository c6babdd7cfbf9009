import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema, searchSchema } from '../../http/schemas.js';
import { pageImageSchema } from '../papers/pageFiles.js';
import { correctionSchema, pageMarkupSchema } from './correctionSchemas.js';
import { SHEET_STATES } from './tables.js';

export const sheetUploadSchema = z.object({
  id: idSchema,
  examId: idSchema,
  /** The candidate, when staff upload for them. */
  memberId: idSchema.optional(),
});

export type SheetUpload = z.output<typeof sheetUploadSchema>;

export const unscannedSheetSchema = sheetUploadSchema.required();

export type UnscannedSheet = z.output<typeof unscannedSheetSchema>;

export const sheetQuerySchema = pageQuerySchema.extend({
  status: z.enum(['awaiting', 'uploaded', 'inCorrection', 'corrected']).default('awaiting'),
  examId: idSchema.optional(),
  search: searchSchema,
});

export type SheetQuery = z.output<typeof sheetQuerySchema>;

export const candidateSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  rollNumber: z.string().nullable(),
});

export const schemeRowSchema = z
  .object({
    label: z.string(),
    maxMarks: z.number(),
    topicId: idSchema.nullable(),
    topicName: z.string().nullable(),
  })
  .meta({ id: 'SchemeRow' });

export const sheetReceiptSchema = z
  .object({
    id: idSchema,
    uploadId: idSchema,
    examId: idSchema,
    examTitle: z.string(),
    totalMarks: z.number(),
    candidate: candidateSchema,
    state: z.enum(SHEET_STATES),
    pageCount: z.int(),
    uploadedAt: instantSchema,
    /** The staff member who uploaded the sheet or entered it with no scan; null when the candidate did. */
    staffUploaderName: z.string().nullable(),
  })
  .meta({ id: 'SheetReceipt' });

export const sheetSummarySchema = sheetReceiptSchema
  .extend({
    claim: z.object({ memberId: idSchema, displayName: z.string(), claimedAt: instantSchema }).nullable(),
    result: z.object({ totalScore: z.number(), correctedAt: instantSchema, isHeld: z.boolean() }).nullable(),
  })
  .meta({ id: 'SheetSummary' });

export type SheetSummary = z.input<typeof sheetSummarySchema>;

export const sheetCorrectionSchema = sheetSummarySchema
  .extend({
    pages: z.array(pageImageSchema),
    scheme: z.array(schemeRowSchema),
    isSchemeLocked: z.boolean(),
    /** The version to send with the marks. */
    version: z.int(),
    /** The saved result of a corrected sheet, otherwise the draft. */
    correction: correctionSchema,
  })
  .meta({ id: 'SheetCorrection' });

export type SheetCorrection = z.input<typeof sheetCorrectionSchema>;

export const nextSheetSchema = z.object({ sheetId: idSchema.nullable() });

const amendmentSchema = z.object({
  id: idSchema,
  amendedAt: instantSchema,
  amendedByName: z.string(),
  reason: z.string(),
  previousScore: z.number(),
  previousMarks: z.array(z.object({ label: z.string(), score: z.number() })),
  score: z.number(),
});

const resultSchema = z.object({
  totalScore: z.number(),
  percent: z.number(),
  isPassed: z.boolean().nullable(),
  marks: z.array(schemeRowSchema.extend({ score: z.number(), isUnchosen: z.boolean() })),
  topicScores: z.array(
    z.object({ topicId: idSchema, name: z.string(), score: z.number(), totalMarks: z.number() }),
  ),
  comment: z.string(),
  pageMarkups: z.array(pageMarkupSchema),
  correctedAt: instantSchema,
  correctedByName: z.string(),
  isHeld: z.boolean(),
  /** The latest 50, newest first. */
  amendments: z.array(amendmentSchema),
});

/** `result` is null until the sheet is corrected and, for the candidate, released. */
export const sheetResultSchema = sheetReceiptSchema
  .extend({ pages: z.array(pageImageSchema), result: resultSchema.nullable() })
  .meta({ id: 'SheetResult' });

export type SheetResult = z.input<typeof sheetResultSchema>;
