import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

const MAX_EXTRA_TIME_MIN = 1440;

export const accommodationSchema = z.object({
  extraTimeMin: z.int().min(0).max(MAX_EXTRA_TIME_MIN),
  isProctoringWaived: z.boolean(),
});

export const timeGrantSchema = z.object({
  id: idSchema,
  /** Without it, every open attempt gets the time. */
  memberId: idSchema.optional(),
  addedMin: z.int().min(1).max(MAX_EXTRA_TIME_MIN),
});

export const attemptGrantSchema = z.object({ id: idSchema, memberId: idSchema });

export const lateChangeAcceptanceSchema = z.object({ attemptId: idSchema.optional() });

export const attemptCountSchema = z.object({ attemptCount: z.int() });

export const lateChangeListSchema = z.object({
  items: z.array(
    z
      .object({
        questionId: z.uuid(),
        questionNumber: z.int(),
        stem: z.string(),
        answerTexts: z.array(z.string()),
        receivedAt: instantSchema,
        wasKeyReleased: z.boolean(),
        acceptedAt: instantSchema.nullable(),
      })
      .meta({ id: 'LateChange' }),
  ),
});

export const announcementInputSchema = z.object({ id: idSchema, message: z.string().trim().min(1).max(500) });

const announcementSchema = z
  .object({ id: z.uuid(), message: z.string(), createdAt: instantSchema })
  .meta({ id: 'Announcement' });

export const announcementListSchema = z.object({ items: z.array(announcementSchema) });

export type Accommodation = z.output<typeof accommodationSchema>;
export type AnnouncementInput = z.output<typeof announcementInputSchema>;
export type Announcement = z.input<typeof announcementSchema>;
