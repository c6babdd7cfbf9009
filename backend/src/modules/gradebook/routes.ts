import { defineRoute, type Route } from '../../http/route.js';
import { downloadSchema, idParamsSchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { exportGradebook, exportTermRecord } from './csvExports.js';
import {
  gradebookPageSchema,
  gradebookQuerySchema,
  gradebookSummarySchema,
  groupQuerySchema,
  termRecordQuerySchema,
} from './schemas.js';
import { getGradebookSummary, listGradebookEntries } from './service.js';

export const gradebookRoutes: Route[] = [
  defineRoute({
    operationId: 'listGradebookEntries',
    method: 'get',
    path: '/exams/:id/gradebook',
    summary: 'List each assigned candidate with state, score and rank',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: gradebookQuerySchema,
    response: gradebookPageSchema,
    handle: (context, { params, query }) => listGradebookEntries(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getGradebookSummary',
    method: 'get',
    path: '/exams/:id/gradebook/summary',
    summary: 'Read counts, mean, median, histogram and topic averages',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: groupQuerySchema,
    response: gradebookSummarySchema,
    handle: (context, { params, query }) => getGradebookSummary(context, params.id, query.groupId),
  }),
  defineRoute({
    operationId: 'exportGradebook',
    method: 'get',
    path: '/exams/:id/gradebook/export',
    summary: 'Download the gradebook as CSV, with per-topic and per-question columns',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: groupQuerySchema,
    response: downloadSchema,
    handle: (context, { params, query }) => exportGradebook(context, params.id, query.groupId),
  }),
  defineRoute({
    operationId: 'exportTermRecord',
    method: 'get',
    path: '/groups/:id/term-record',
    summary: "Download a group's percents as one candidate-by-exam CSV",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: termRecordQuerySchema,
    response: downloadSchema,
    handle: (context, { params, query }) => exportTermRecord(context, params.id, query),
  }),
];
