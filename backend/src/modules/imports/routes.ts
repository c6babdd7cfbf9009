import { CSV_CONTENT_TYPE } from '../../csv/formatCsv.js';
import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, downloadSchema, idParamsSchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { questionFilterSchema } from '../questions/schemas.js';
import { commitImport } from './commitImport.js';
import { exportQuestions, summarizeExport } from './export/exportQuestions.js';
import { formatTemplateCsv } from './export/template.js';
import { readSourceFile, SOURCE_UPLOAD } from './files/fileTasks.js';
import { listImportItems } from './queries.js';
import {
  commitInputSchema,
  commitResultSchema,
  exportQuerySchema,
  exportSummarySchema,
  importInputSchema,
  importItemQuerySchema,
  importItemSchema,
  questionImportSchema,
} from './schemas.js';
import { stageImport } from './stageImport.js';

export const importRoutes: Route[] = [
  defineLongRunningRoute({
    operationId: 'createQuestionImport',
    method: 'post',
    path: '/question-imports',
    summary: 'Parse a question file or pasted text for a preview',
    roles: AUTHOR_ROLES,
    upload: SOURCE_UPLOAD,
    body: importInputSchema,
    response: questionImportSchema,
    handle: async (context, { files, body }) =>
      stageImport(context, { file: await readSourceFile(files, body.text), choices: body.columnMapping }),
  }),
  defineRoute({
    operationId: 'listQuestionImportItems',
    method: 'get',
    path: '/question-imports/:id/items',
    summary: "List an import's new, duplicate and skipped questions in file order",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: importItemQuerySchema,
    response: createPageSchema(importItemSchema),
    handle: (context, { params, query }) => listImportItems(context, params.id, query),
  }),
  defineRoute({
    operationId: 'commitQuestionImport',
    method: 'post',
    path: '/question-imports/:id/commit',
    summary: "Add an import's new questions to the bank, all or none",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: commitInputSchema,
    response: commitResultSchema,
    handle: (context, { params, body }) => commitImport(context, params.id, body.topicId),
  }),
  defineRoute({
    operationId: 'getQuestionImportTemplate',
    method: 'get',
    path: '/question-import-template',
    summary: 'Download a CSV template with one example of each question type',
    roles: AUTHOR_ROLES,
    response: downloadSchema,
    handle: async () => ({
      fileName: 'question-template.csv',
      contentType: CSV_CONTENT_TYPE,
      data: formatTemplateCsv(),
    }),
  }),
  defineRoute({
    operationId: 'getQuestionExportSummary',
    method: 'get',
    path: '/question-export/summary',
    summary: 'Count the questions that an export would contain',
    roles: AUTHOR_ROLES,
    query: questionFilterSchema,
    response: exportSummarySchema,
    handle: (context, { query }) => summarizeExport(context, query),
  }),
  defineLongRunningRoute({
    operationId: 'exportQuestions',
    method: 'get',
    path: '/question-export',
    summary: 'Download the bank, or a filtered part, as CSV or Moodle XML',
    roles: AUTHOR_ROLES,
    query: exportQuerySchema,
    response: downloadSchema,
    handle: (context, { query }) => exportQuestions(context, query),
  }),
];
