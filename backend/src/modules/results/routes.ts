import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { AUTHOR_ROLES, CANDIDATE_ROLES } from '../members/roles.js';
import { getAttemptResult, getAttemptReview } from './attemptResults.js';
import { getMemberPerformance, listMemberResults } from './history.js';
import { attemptResultSchema, attemptReviewSchema, performanceSchema, resultPageSchema } from './schemas.js';

const RESULT_READER_ROLES = [...AUTHOR_ROLES, ...CANDIDATE_ROLES];

export const resultRoutes: Route[] = [
  defineRoute({
    operationId: 'getAttemptResult',
    method: 'get',
    path: '/attempts/:id/result',
    summary: 'Read the score and breakdowns of a finalized attempt',
    roles: RESULT_READER_ROLES,
    params: idParamsSchema,
    response: attemptResultSchema,
    handle: (context, { params }) => getAttemptResult(context, params.id),
  }),
  defineRoute({
    operationId: 'getAttemptReview',
    method: 'get',
    path: '/attempts/:id/review',
    summary: 'Read answers, keys, marks and explanations; a candidate only after release',
    roles: RESULT_READER_ROLES,
    params: idParamsSchema,
    response: attemptReviewSchema,
    handle: (context, { params }) => getAttemptReview(context, params.id),
  }),
  defineRoute({
    operationId: 'listMyResults',
    method: 'get',
    path: '/my/results',
    summary: "List the candidate's online and paper results, newest first",
    roles: CANDIDATE_ROLES,
    query: pageQuerySchema,
    response: resultPageSchema,
    handle: ({ transaction, actor }, { query }) => listMemberResults(transaction, actor.memberId, query),
  }),
  defineRoute({
    operationId: 'getMyPerformance',
    method: 'get',
    path: '/my/performance',
    summary: "Read the candidate's trend and their strongest and weakest topics",
    roles: CANDIDATE_ROLES,
    response: performanceSchema,
    handle: ({ transaction, actor }) => getMemberPerformance(transaction, actor.memberId),
  }),
  defineRoute({
    operationId: 'listMemberResults',
    method: 'get',
    path: '/members/:id/results',
    summary: "List a member's online and paper results, newest first",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: resultPageSchema,
    handle: ({ transaction }, { params, query }) => listMemberResults(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'getMemberPerformance',
    method: 'get',
    path: '/members/:id/performance',
    summary: "Read a member's trend and their strongest and weakest topics",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: performanceSchema,
    handle: ({ transaction }, { params }) => getMemberPerformance(transaction, params.id),
  }),
];
