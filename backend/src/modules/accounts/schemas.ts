import { z } from 'zod';
import { emailSchema, idSchema } from '../../http/schemas.js';
import { instituteSchema } from '../institutes/schemas.js';
import { memberSchema, roleSchema } from '../members/schemas.js';

const MAX_PASSWORD_LENGTH = 256;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
});

export const passwordChangeSchema = z.object({
  password: z.string().min(8).max(MAX_PASSWORD_LENGTH),
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});

export const tokenSchema = z.object({ token: z.string() });

const membershipSchema = z
  .object({ memberId: idSchema, instituteName: z.string(), role: roleSchema, isInvite: z.boolean() })
  .meta({ id: 'Membership' });

export const profileSchema = z
  .object({
    user: z.object({
      id: idSchema,
      email: z.string(),
      hasPassword: z.boolean(),
      isCurrentPasswordRequired: z
        .boolean()
        .describe('False without a password, and shortly after a sign-in by code.'),
    }),
    member: memberSchema.nullable(),
    canRename: z.boolean().describe('False for a candidate whose name has been entered.'),
    institute: instituteSchema.nullable(),
    memberships: z
      .array(membershipSchema)
      .describe('Every active membership and open invite, the current one included.'),
  })
  .meta({ id: 'Profile' });

export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Profile = z.output<typeof profileSchema>;
