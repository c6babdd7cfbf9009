import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { CANDIDATE_ROLES } from '../members/roles.js';
import { candidateExamDetailSchema, candidateExamPageSchema } from './schemas.js';
import { getCandidateExam, listCandidateExams } from './service.js';

export const candidateExamRoutes: Route[] = [
  defineRoute({
    operationId: 'listMyExams',
    method: 'get',
    path: '/my/exams',
    summary: 'List assigned exams: an open attempt first, then those that close next, then closed ones',
    roles: CANDIDATE_ROLES,
    query: pageQuerySchema,
    response: candidateExamPageSchema,
    handle: async (context, { query }) => ({
      ...(await listCandidateExams(context, query)),
      serverTime: context.now,
    }),
  }),
  defineRoute({
    operationId: 'getMyExam',
    method: 'get',
    path: '/my/exams/:id',
    summary: "Read an assigned exam's rules and what the candidate may do now",
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: candidateExamDetailSchema,
    handle: async (context, { params }) => ({
      ...(await getCandidateExam(context, params.id)),
      serverTime: context.now,
    }),
  }),
];
