import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../../http/schemas.js';
import { questionFilterSchema, questionSchema } from '../questions/schemas.js';
import { SKIP_CODES, WARNING_CODES } from './notices.js';
import { IMPORT_FORMATS } from './parsedQuestion.js';
import { columnMappingSchema, keyConventionSchema } from './spreadsheet/columnMapping.js';
import { MAPPING_PROBLEMS } from './spreadsheet/proposeMapping.js';
import { ITEM_STATUSES } from './tables.js';

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'expected JSON' });
    return z.NEVER;
  }
}

export const importInputSchema = z.object({
  text: z.string().optional().describe('Pasted text, instead of `file`.'),
  columnMapping: z
    .string()
    .transform(parseJsonField)
    .pipe(columnMappingSchema.partial())
    .optional()
    .describe('A ColumnMapping as JSON. Fields that are left out are proposed from the file.'),
});

export const importItemSchema = z
  .object({
    id: z.int(),
    line: z.int().describe('The 1-based line, or the row of a spreadsheet.'),
    excerpt: z.string(),
    status: z.enum(ITEM_STATUSES),
    question: questionSchema
      .pick({
        type: true,
        stem: true,
        options: true,
        correct: true,
        allowChipReuse: true,
        explanation: true,
        flashCard: true,
        marks: true,
        assets: true,
      })
      .extend({ topicName: z.string().nullable() })
      .nullable(),
    reason: z.object({ code: z.enum(SKIP_CODES), detail: z.string().nullable() }).nullable(),
    warnings: z.array(z.object({ code: z.enum(WARNING_CODES), detail: z.string().nullable() })),
  })
  .meta({ id: 'QuestionImportItem' });

const spreadsheetLayoutSchema = z
  .object({
    mapping: columnMappingSchema,
    problem: z.enum(MAPPING_PROBLEMS).nullable(),
    sheetNames: z.array(z.string()),
    columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })),
    keyExample: z
      .object({
        stem: z.string(),
        key: z.string(),
        readings: z.array(z.object({ keyConvention: keyConventionSchema, answers: z.array(z.string()) })),
      })
      .nullable(),
  })
  .meta({ id: 'SpreadsheetLayout' });

export const questionImportSchema = z
  .object({
    id: idSchema,
    format: z.enum(IMPORT_FORMATS),
    questionCount: z.int().describe('Importable questions, duplicates included.'),
    duplicateCount: z.int(),
    warningCount: z.int().describe('New questions that have a warning.'),
    skippedCount: z.int(),
    withoutTopicCount: z.int().describe('New questions for which the file names no topic.'),
    isColumnMappingRequired: z.boolean(),
    layout: spreadsheetLayoutSchema.nullable(),
    preview: z.array(importItemSchema).describe('The first new questions.'),
    skippedQuestions: z.array(importItemSchema).describe('The first 200; the items route has all of them.'),
  })
  .meta({ id: 'QuestionImport' });

export const importItemQuerySchema = pageQuerySchema.extend({
  filter: z.enum([...ITEM_STATUSES, 'warning']).optional(),
});

export const commitInputSchema = z.object({
  topicId: idSchema
    .optional()
    .describe('For questions with no topic in the file. The default is "Imported".'),
});

export const commitResultSchema = z
  .object({ createdCount: z.int(), duplicateCount: z.int() })
  .meta({ id: 'QuestionImportResult' });

export const exportQuerySchema = questionFilterSchema.extend({ format: z.enum(['csv', 'moodleXml']) });

export const exportSummarySchema = z
  .object({ questionCount: z.int(), maxQuestionCount: z.int() })
  .meta({ id: 'QuestionExportSummary' });

export type ImportItem = z.output<typeof importItemSchema>;
export type QuestionImport = z.output<typeof questionImportSchema>;
export type ImportItemQuery = z.output<typeof importItemQuerySchema>;
export type ExportQuery = z.output<typeof exportQuerySchema>;
export type ExportFormat = ExportQuery['format'];
export type ExportSummary = z.output<typeof exportSummarySchema>;
