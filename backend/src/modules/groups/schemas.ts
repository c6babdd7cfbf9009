import { z } from 'zod';
import { createIdListSchema, idSchema } from '../../http/schemas.js';
import { MAX_CANDIDATE_COUNT } from '../exams/schemas.js';

export const groupSchema = z
  .object({ id: idSchema, name: z.string(), memberCount: z.int() })
  .meta({ id: 'Group' });

export const groupMemberChangesSchema = z.object({
  addedMemberIds: createIdListSchema(MAX_CANDIDATE_COUNT).optional(),
  removedMemberIds: createIdListSchema(MAX_CANDIDATE_COUNT).optional(),
});

export type Group = z.output<typeof groupSchema>;
export type GroupMemberChanges = z.output<typeof groupMemberChangesSchema>;
