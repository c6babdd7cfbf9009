import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../http/schemas.js';

export const MAX_LOGO_BYTES = 1024 * 1024;

export const instituteSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.string().nullable(),
    proctoringRetentionDays: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Institute' });

export const newInstituteSchema = z.object({
  id: idSchema,
  name: nameSchema,
  displayName: nameSchema.optional().describe("The first administrator's name."),
});

export const instituteChangesSchema = z.object({
  name: nameSchema,
  proctoringRetentionDays: z.int().min(1).max(3650).optional(),
});

export type Institute = z.output<typeof instituteSchema>;
export type NewInstitute = z.output<typeof newInstituteSchema>;
export type InstituteChanges = z.output<typeof instituteChangesSchema>;
