import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../members/roles.js';
import { roleSchema } from '../members/schemas.js';
import { ROSTER_ERROR_CODES, ROSTER_ROW_STATUSES } from './tables.js';

export const rosterInputSchema = z.object({
  text: z.string().optional().describe('Pasted addresses or cells, instead of `file`.'),
  defaultRole: z.enum(ALL_ROLES).optional().describe('For rows with no role. The default is candidate.'),
  groupId: idSchema.optional().describe('A group that every candidate joins.'),
});

export const rosterImportSchema = z
  .object({
    id: idSchema,
    newCount: z.int(),
    existingCount: z.int(),
    errorCount: z.int(),
    newGroupCount: z.int(),
    newGroupNames: z.array(z.string()).describe('The first 20.'),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'RosterImport' });

export const rosterRowSchema = z
  .object({
    id: z.int(),
    line: z.int(),
    status: z.enum(ROSTER_ROW_STATUSES),
    email: z.string(),
    displayName: z.string().nullable(),
    rollNumber: z.string().nullable(),
    role: roleSchema,
    groupNames: z.array(z.string()),
    errorCode: z.enum(ROSTER_ERROR_CODES).nullable(),
  })
  .meta({ id: 'RosterRow' });

export const rosterRowQuerySchema = pageQuerySchema.extend({
  status: z.enum(ROSTER_ROW_STATUSES).optional(),
});

export const rosterResultSchema = z
  .object({ invitedCount: z.int(), existingCount: z.int(), errorCount: z.int() })
  .meta({ id: 'RosterImportResult' });

export type RosterInput = z.output<typeof rosterInputSchema>;
export type RosterImport = z.output<typeof rosterImportSchema>;
export type RosterRow = z.output<typeof rosterRowSchema>;
export type RosterRowQuery = z.output<typeof rosterRowQuerySchema>;
