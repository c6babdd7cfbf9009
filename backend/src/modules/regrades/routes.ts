import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { listCorrections } from './history.js';
import {
  correctionPageSchema,
  correctionRecordSchema,
  overrideRequestSchema,
  regradePreviewRequestSchema,
  regradePreviewSchema,
  regradeRequestSchema,
} from './schemas.js';
import { applyRegrade, overrideMark, previewRegrade } from './service.js';

export const regradeRoutes: Route[] = [
  defineRoute({
    operationId: 'previewRegrade',
    method: 'post',
    path: '/exams/:id/regrade-previews',
    summary: 'Count the scores that a regrade would change, without storing anything',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: regradePreviewRequestSchema,
    response: regradePreviewSchema,
    handle: (context, { params, body }) => previewRegrade(context, params.id, body),
  }),
  defineRoute({
    operationId: 'applyRegrade',
    method: 'post',
    path: '/exams/:id/regrades',
    summary: 'Correct a key, accept another answer or give everyone full marks, and score again',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: regradeRequestSchema,
    response: correctionRecordSchema,
    handle: (context, { params, body }) => applyRegrade(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listCorrections',
    method: 'get',
    path: '/exams/:id/corrections',
    summary: 'List the regrades and mark overrides of an exam, newest first',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: correctionPageSchema,
    handle: ({ transaction }, { params, query }) => listCorrections(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'overrideMark',
    method: 'post',
    path: '/attempts/:id/mark-overrides',
    summary: "Set one candidate's mark on one question",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: overrideRequestSchema,
    response: correctionRecordSchema,
    handle: (context, { params, body }) => overrideMark(context, params.id, body),
  }),
];
