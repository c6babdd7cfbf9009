import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const topicSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    questionCount: z.int().describe('0 for roles that cannot read the bank.'),
  })
  .meta({ id: 'Topic' });

export type Topic = z.output<typeof topicSchema>;
