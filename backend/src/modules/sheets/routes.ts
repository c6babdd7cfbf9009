import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES, CANDIDATE_ROLES, EXAMINER_ROLES } from '../members/roles.js';
import { claimNextSheet, claimSheet, releaseClaim, saveDraft } from './claims.js';
import { draftInputSchema, marksInputSchema, MAX_SHEET_PAGE_COUNT } from './correctionSchemas.js';
import { saveMarks } from './marking.js';
import { getSheetResult } from './resultView.js';
import {
  nextSheetSchema,
  sheetCorrectionSchema,
  sheetQuerySchema,
  sheetReceiptSchema,
  sheetResultSchema,
  sheetSummarySchema,
  sheetUploadSchema,
  unscannedSheetSchema,
} from './schemas.js';
import { listSheets } from './sheetQueries.js';
import { createUnscannedSheet, MAX_SHEET_FILE_BYTES, uploadSheet } from './sheetUpload.js';

/** Pen strokes on 20 pages can exceed the default limit. */
const MAX_CORRECTION_BYTES = 8 * 1024 * 1024;

export const sheetRoutes: Route[] = [
  defineLongRunningRoute({
    operationId: 'uploadAnswerSheet',
    method: 'post',
    path: '/answer-sheets',
    summary: 'Hand in or replace an answer sheet of 1 to 20 pages, 5 MB each',
    roles: [...CANDIDATE_ROLES, ...EXAMINER_ROLES],
    body: sheetUploadSchema,
    upload: { fieldName: 'pages', maxFileBytes: MAX_SHEET_FILE_BYTES, maxFileCount: MAX_SHEET_PAGE_COUNT },
    response: sheetReceiptSchema,
    handle: (context, { body, files }) => uploadSheet(context, body, files),
  }),
  defineRoute({
    operationId: 'createUnscannedSheet',
    method: 'post',
    path: '/answer-sheets/unscanned',
    summary: 'Create and claim a sheet with no pages, to enter marks with no scan',
    roles: EXAMINER_ROLES,
    body: unscannedSheetSchema,
    response: sheetCorrectionSchema,
    handle: (context, { body }) => createUnscannedSheet(context, body),
  }),
  defineRoute({
    operationId: 'listAnswerSheets',
    method: 'get',
    path: '/answer-sheets',
    summary: 'List answer sheets by state and exam',
    roles: EXAMINER_ROLES,
    query: sheetQuerySchema,
    response: createPageSchema(sheetSummarySchema),
    handle: (context, { query }) => listSheets(context, query),
  }),
  defineRoute({
    operationId: 'claimAnswerSheet',
    method: 'post',
    path: '/answer-sheets/:id/claim',
    summary: 'Open a sheet for correction, and claim it unless it is claimed or corrected',
    roles: EXAMINER_ROLES,
    params: idParamsSchema,
    response: sheetCorrectionSchema,
    handle: (context, { params }) => claimSheet(context, params.id),
  }),
  defineRoute({
    operationId: 'claimNextAnswerSheet',
    method: 'post',
    path: '/papers/:id/next-sheet',
    summary: "Claim the exam's oldest sheet that no other examiner holds",
    roles: EXAMINER_ROLES,
    params: idParamsSchema,
    response: nextSheetSchema,
    handle: async (context, { params }) => ({ sheetId: await claimNextSheet(context, params.id) }),
  }),
  defineRoute({
    operationId: 'releaseAnswerSheet',
    method: 'delete',
    path: '/answer-sheets/:id/claim',
    summary: 'Release a claim, as its holder or an administrator',
    roles: EXAMINER_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => releaseClaim(context, params.id),
  }),
  defineRoute({
    operationId: 'saveCorrectionDraft',
    method: 'put',
    path: '/answer-sheets/:id/draft',
    summary: 'Save the draft correction of a claimed sheet',
    roles: EXAMINER_ROLES,
    params: idParamsSchema,
    body: draftInputSchema,
    maxBodyBytes: MAX_CORRECTION_BYTES,
    handle: (context, { params, body }) => saveDraft(context, params.id, body),
  }),
  defineRoute({
    operationId: 'saveSheetMarks',
    method: 'post',
    path: '/answer-sheets/:id/marks',
    summary: 'Mark a claimed sheet as corrected, or amend a corrected one',
    roles: EXAMINER_ROLES,
    params: idParamsSchema,
    body: marksInputSchema,
    maxBodyBytes: MAX_CORRECTION_BYTES,
    response: sheetSummarySchema,
    handle: (context, { params, body }) => saveMarks(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getSheetResult',
    method: 'get',
    path: '/answer-sheets/:id/result',
    summary: "Get a sheet's pages and, once visible to the member, its marks and annotations",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: sheetResultSchema,
    handle: (context, { params }) => getSheetResult(context, params.id),
  }),
];
