import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { ADMIN_ROLES } from '../members/roles.js';
import { controlRoutes } from './controlRoutes.js';
import { listLiveExams } from './monitoredExams.js';
import {
  candidateDetailSchema,
  candidatePageSchema,
  candidateParamsSchema,
  candidateQuerySchema,
  liveExamSchema,
  monitorSummarySchema,
  timelinePageSchema,
  timelineQuerySchema,
} from './schemas.js';
import { getMonitoredCandidate, getMonitorSummary, listMonitoredCandidates } from './service.js';
import { listTimelineEntries } from './timeline.js';

export const monitorRoutes: Route[] = [
  defineRoute({
    operationId: 'listLiveExams',
    method: 'get',
    path: '/live-exams',
    summary: 'List the online exams that are open or still have an open attempt',
    roles: ADMIN_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(liveExamSchema),
    handle: (context, { query }) => listLiveExams(context, query),
  }),
  defineRoute({
    operationId: 'getMonitorSummary',
    method: 'get',
    path: '/exams/:id/monitor',
    summary: "Count an exam's candidates by state",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: monitorSummarySchema,
    handle: (context, { params }) => getMonitorSummary(context, params.id),
  }),
  defineRoute({
    operationId: 'listMonitoredCandidates',
    method: 'get',
    path: '/exams/:id/monitor/candidates',
    summary: "List an exam's candidates with their latest state, flagged candidates first",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    query: candidateQuerySchema,
    response: candidatePageSchema,
    handle: (context, { params, query }) => listMonitoredCandidates(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getMonitoredCandidate',
    method: 'get',
    path: '/exams/:id/monitor/candidates/:memberId',
    summary: "Get one candidate's latest state in an exam",
    roles: ADMIN_ROLES,
    params: candidateParamsSchema,
    response: candidateDetailSchema,
    handle: (context, { params }) => getMonitoredCandidate(context, params.id, params.memberId),
  }),
  defineRoute({
    operationId: 'listTimelineEntries',
    method: 'get',
    path: '/exams/:id/monitor/candidates/:memberId/timeline',
    summary: "List one candidate's snapshots, locations, incidents and staff actions, newest first",
    roles: ADMIN_ROLES,
    params: candidateParamsSchema,
    query: timelineQuerySchema,
    response: timelinePageSchema,
    handle: (context, { params, query }) =>
      listTimelineEntries(context, { examId: params.id, memberId: params.memberId }, query),
  }),
  ...controlRoutes,
];
