import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema, searchSchema } from '../../http/schemas.js';
import { MAX_SCHEME_ROW_COUNT, rowLabelSchema, scoreSchema } from '../sheets/correctionSchemas.js';
import {
  candidateSchema,
  schemeRowSchema,
  sheetReceiptSchema,
  sheetSummarySchema,
} from '../sheets/schemas.js';
import { pageImageSchema } from './pageFiles.js';

const schemeInputSchema = z
  .array(
    z.object({
      label: rowLabelSchema,
      maxMarks: scoreSchema.positive(),
      topicId: idSchema.nullable().default(null),
    }),
  )
  .max(MAX_SCHEME_ROW_COUNT);

/** An omitted field keeps its value, so that an author's save cannot undo an examiner's scheme or release. */
export const paperInputSchema = z.object({
  topicIds: z.array(idSchema).max(100).optional(),
  scheme: schemeInputSchema.optional(),
  areResultsHeld: z.boolean().optional(),
});

export type PaperInput = z.output<typeof paperInputSchema>;

const paperContentSchema = z.object({
  examId: idSchema,
  title: z.string(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  totalMarks: z.number(),
  topics: z.array(z.object({ id: idSchema, name: z.string() })),
  pageCount: z.int(),
  pages: z.array(pageImageSchema),
  originalUrl: z.string().nullable(),
});

export type PaperContent = z.input<typeof paperContentSchema>;

export const paperSchema = paperContentSchema
  .extend({ scheme: z.array(schemeRowSchema), isSchemeLocked: z.boolean(), areResultsHeld: z.boolean() })
  .meta({ id: 'Paper' });

export type Paper = z.input<typeof paperSchema>;

/** Before `opensAt`, `pages` is empty and `originalUrl` is null. */
export const candidatePaperSchema = paperContentSchema
  .extend({
    availability: z.enum(['upcoming', 'open', 'closed']),
    canUpload: z.boolean(),
    sheet: sheetReceiptSchema.nullable(),
    hasResult: z.boolean(),
    serverTime: instantSchema,
  })
  .meta({ id: 'CandidatePaper' });

export type CandidatePaper = z.input<typeof candidatePaperSchema>;

export const paperProgressSchema = z
  .object({
    examId: idSchema,
    title: z.string(),
    closesAt: instantSchema,
    totalMarks: z.number(),
    areResultsHeld: z.boolean(),
    assignedCount: z.int(),
    missingCount: z.int(),
    uploadedCount: z.int(),
    inCorrectionCount: z.int(),
    correctedCount: z.int(),
    heldCount: z.int(),
  })
  .meta({ id: 'PaperProgress' });

export type PaperProgress = z.input<typeof paperProgressSchema>;

export const handInQuerySchema = pageQuerySchema.extend({
  status: z.enum(['missing', 'awaiting', 'corrected']).optional(),
  search: searchSchema,
});

export type HandInQuery = z.output<typeof handInQuerySchema>;

export const handInSchema = z
  .object({ candidate: candidateSchema, sheet: sheetSummarySchema.nullable() })
  .meta({ id: 'HandIn' });

export type HandIn = z.input<typeof handInSchema>;
