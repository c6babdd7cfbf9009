import { z } from 'zod';
import {
  createIdListSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.js';
import { contentAssetsSchema } from '../content/schemas.js';
import { MAX_QUESTION_COUNT } from '../exams/schemas.js';
import { QUESTION_TYPES } from './tables.js';

export const MAX_OPTION_COUNT = 26;
const MAX_TEXT_LENGTH = 20_000;
const MAX_OPTION_LENGTH = 5000;
const MAX_ACCEPTED_ANSWER_LENGTH = 500;
const MAX_ACCEPTED_ANSWER_COUNT = 100;

const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);
const acceptedAnswersSchema = z
  .array(z.string().trim().max(MAX_ACCEPTED_ANSWER_LENGTH))
  .max(MAX_ACCEPTED_ANSWER_COUNT);

export const answerKeySchema = z
  .union(
    [
      optionIndexSchema,
      z.array(optionIndexSchema).max(MAX_OPTION_COUNT),
      z.array(acceptedAnswersSchema).max(MAX_OPTION_COUNT),
    ],
    `expected an option index, or a list of at most ${MAX_OPTION_COUNT} option indexes or blanks`,
  )
  .describe(
    'single: option index; multi: option indexes; fill: accepted strings per blank; dragdrop: option index per blank.',
  );

export const questionContentSchema = z.object({
  type: z.enum(QUESTION_TYPES),
  stem: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  options: z.array(z.string().trim().min(1).max(MAX_OPTION_LENGTH)).max(MAX_OPTION_COUNT),
  correct: answerKeySchema,
  allowChipReuse: z.boolean().default(false),
  explanation: z.string().trim().max(MAX_TEXT_LENGTH),
  flashCard: z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH)
    .nullish()
    .transform((text) => text || null),
  marks: z.number().positive().max(1000).multipleOf(0.01),
});

export const questionInputSchema = questionContentSchema.extend({
  version: versionSchema,
  topicId: idSchema,
});

export const questionSchema = z
  .object({
    id: idSchema,
    version: z.int(),
    type: z.enum(QUESTION_TYPES),
    stem: z.string(),
    options: z.array(z.string()),
    correct: z.union([z.int(), z.array(z.int()), z.array(z.array(z.string()))]),
    allowChipReuse: z.boolean(),
    explanation: z.string(),
    flashCard: z.string().nullable(),
    topicId: idSchema,
    topicName: z.string(),
    marks: z.number(),
    assets: contentAssetsSchema,
    updatedBy: idSchema,
    updatedByName: z.string(),
    updatedAt: instantSchema,
    isInPublishedExam: z.boolean(),
    isInOpenExam: z.boolean(),
  })
  .meta({ id: 'Question' });

export const questionFilterSchema = z.object({
  search: searchSchema,
  topicId: idSchema.optional(),
  type: z.enum(QUESTION_TYPES).optional(),
});

export const questionQuerySchema = pageQuerySchema.extend(questionFilterSchema.shape);

export const questionSelectionSchema = z.object({ questionIds: createIdListSchema(MAX_QUESTION_COUNT) });

export const questionSampleSchema = questionFilterSchema.extend({
  count: z.int().min(1).max(MAX_QUESTION_COUNT),
  excludedIds: createIdListSchema(MAX_QUESTION_COUNT),
});

export type QuestionInput = z.output<typeof questionInputSchema>;
export type Question = z.output<typeof questionSchema>;
export type QuestionFilter = z.output<typeof questionFilterSchema>;
export type QuestionSample = z.output<typeof questionSampleSchema>;
