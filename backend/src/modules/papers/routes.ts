import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { AUTHOR_ROLES, CANDIDATE_ROLES, STAFF_ROLES } from '../members/roles.js';
import { getPaperProgress, listHandIns, listPaperProgress } from './handIns.js';
import { copyPaper, paperCopySchema } from './paperCopy.js';
import { MAX_PAPER_BYTES, PAPER_PAGE_LIMITS, uploadPaper } from './paperUpload.js';
import {
  candidatePaperSchema,
  handInQuerySchema,
  handInSchema,
  paperInputSchema,
  paperProgressSchema,
  paperSchema,
} from './schemas.js';
import { getCandidatePaper, getPaper, updatePaper } from './service.js';

export const paperRoutes: Route[] = [
  defineRoute({
    operationId: 'listPaperProgress',
    method: 'get',
    path: '/papers',
    summary: 'List published paper exams with their correction progress',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(paperProgressSchema),
    handle: (context, { query }) => listPaperProgress(context, query),
  }),
  defineRoute({
    operationId: 'getPaper',
    method: 'get',
    path: '/papers/:id',
    summary: "Get a paper exam's pages, topics and marking scheme, by exam ID",
    roles: STAFF_ROLES,
    params: idParamsSchema,
    response: paperSchema,
    handle: (context, { params }) => getPaper(context, params.id),
  }),
  defineRoute({
    operationId: 'updatePaper',
    method: 'patch',
    path: '/papers/:id',
    summary: 'Set the topics, the marking scheme or the hold on results; ending the hold releases them',
    roles: STAFF_ROLES,
    params: idParamsSchema,
    body: paperInputSchema,
    response: paperSchema,
    handle: (context, { params, body }) => updatePaper(context, params.id, body),
  }),
  defineLongRunningRoute({
    operationId: 'uploadPaper',
    method: 'put',
    path: '/papers/:id/files',
    summary: 'Upload or replace the question paper, as one PDF or as images',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    upload: {
      fieldName: 'files',
      maxFileBytes: MAX_PAPER_BYTES,
      maxFileCount: PAPER_PAGE_LIMITS.maxPageCount,
    },
    response: paperSchema,
    handle: (context, { params, files }) => uploadPaper(context, params.id, files),
  }),
  defineLongRunningRoute({
    operationId: 'copyPaper',
    method: 'post',
    path: '/papers/:id/copy',
    summary: 'Create a draft with the same pages, marking scheme and candidates',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: paperCopySchema,
    response: paperSchema,
    handle: (context, { params, body }) => copyPaper(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getPaperProgress',
    method: 'get',
    path: '/papers/:id/progress',
    summary: "Count a paper exam's sheets by state",
    roles: STAFF_ROLES,
    params: idParamsSchema,
    response: paperProgressSchema,
    handle: (context, { params }) => getPaperProgress(context, params.id),
  }),
  defineRoute({
    operationId: 'listHandIns',
    method: 'get',
    path: '/papers/:id/hand-ins',
    summary: 'List the assigned candidates, each with their sheet or null',
    roles: STAFF_ROLES,
    params: idParamsSchema,
    query: handInQuerySchema,
    response: createPageSchema(handInSchema),
    handle: (context, { params, query }) => listHandIns(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getMyPaper',
    method: 'get',
    path: '/my/papers/:id',
    summary: 'Get an assigned paper exam with the own sheet; the pages are withheld until it opens',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: candidatePaperSchema,
    handle: (context, { params }) => getCandidatePaper(context, params.id),
  }),
];
