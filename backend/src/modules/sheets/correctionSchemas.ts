import { z } from 'zod';
import { idSchema, versionSchema } from '../../http/schemas.js';

export const MAX_SHEET_PAGE_COUNT = 20;
export const MAX_SCHEME_ROW_COUNT = 200;

/** A fraction of the stored page's width or height, measured before the examiner's rotation. */
const coordinateSchema = z.number().min(0).max(1);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

const annotationSchema = z.discriminatedUnion('kind', [
  pointSchema.extend({ kind: z.enum(['tick', 'cross']) }),
  pointSchema.extend({ kind: z.literal('note'), text: z.string().trim().min(1).max(300) }),
  z.object({ kind: z.literal('pen'), points: z.array(pointSchema).min(2).max(2000) }),
]);

export const pageMarkupSchema = z.object({
  /** Clockwise. */
  quarterTurns: z.int().min(0).max(3),
  annotations: z.array(annotationSchema).max(500),
});

export type PageMarkup = z.output<typeof pageMarkupSchema>;

export const rowLabelSchema = z.string().trim().min(1).max(40);

export const scoreSchema = z.number().min(0).max(100_000).multipleOf(0.01);

export const correctionSchema = z.object({
  /** Only the rows that have a mark. */
  marks: z.array(z.object({ label: rowLabelSchema, score: scoreSchema })).max(MAX_SCHEME_ROW_COUNT),
  comment: z.string().max(5000).default(''),
  /** One entry per page, in page order. */
  pageMarkups: z.array(pageMarkupSchema).max(MAX_SHEET_PAGE_COUNT).default([]),
});

export type Correction = z.output<typeof correctionSchema>;

export const draftInputSchema = correctionSchema.extend({
  /** The upload whose pages the examiner saw. */
  uploadId: idSchema,
});

export type DraftInput = z.output<typeof draftInputSchema>;

export const marksInputSchema = draftInputSchema.extend({
  /** Client-generated, so that a retry is not recorded as an amendment. */
  id: idSchema,
  /** 0 for the first correction, otherwise the version of the result being amended. */
  version: versionSchema,
  /** Required for an amendment. */
  reason: z.string().trim().min(1).max(1000).optional(),
});

export type MarksInput = z.output<typeof marksInputSchema>;
