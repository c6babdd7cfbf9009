import { z } from 'zod';
import { emailSchema, idSchema, nameSchema, pageQuerySchema, searchSchema } from '../../http/schemas.js';
import { ALL_ROLES } from './roles.js';
import { MEMBER_STATUSES } from './tables.js';

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });

export const rollNumberSchema = z
  .string()
  .trim()
  .max(50)
  .transform((value) => value || null)
  .nullable();

export const memberSchema = z
  .object({
    id: idSchema,
    instituteId: idSchema,
    email: z.string(),
    role: roleSchema,
    displayName: z.string(),
    rollNumber: z.string().nullable(),
    status: z.enum(MEMBER_STATUSES),
  })
  .meta({ id: 'Member' });

export const memberFilterSchema = z.object({
  search: searchSchema,
  role: z.enum(ALL_ROLES).optional(),
  status: z.enum(MEMBER_STATUSES).optional().describe('Without it, removed members are left out.'),
  groupId: idSchema.optional(),
});

export const memberQuerySchema = pageQuerySchema.extend(memberFilterSchema.shape);

export const inviteSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  displayName: nameSchema.optional(),
  rollNumber: rollNumberSchema.optional(),
});

export const memberChangesSchema = inviteSchema.partial();

export const memberCountsSchema = z
  .object({ admin: z.int(), author: z.int(), examiner: z.int(), candidate: z.int() })
  .meta({ id: 'MemberCounts' });

export type Member = z.output<typeof memberSchema>;
export type MemberFilter = z.output<typeof memberFilterSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type MemberChanges = z.output<typeof memberChangesSchema>;
