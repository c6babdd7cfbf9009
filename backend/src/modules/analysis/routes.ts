import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { listExposedQuestions } from './exposedQuestions.js';
import { examAnalysisSchema, exposedQuestionsSchema, exposureRequestSchema } from './schemas.js';
import { analyzeExam } from './service.js';

export const analysisRoutes: Route[] = [
  defineRoute({
    operationId: 'getExamAnalysis',
    method: 'get',
    path: '/exams/:id/analysis',
    summary: 'Analyze the questions of an online exam over first finalized attempts',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: examAnalysisSchema,
    handle: (context, { params }) => analyzeExam(context, params.id),
  }),
  defineRoute({
    operationId: 'listExposedQuestions',
    method: 'post',
    path: '/exams/exposed-questions',
    summary: 'List the questions whose key the given candidates can already see through another exam',
    roles: AUTHOR_ROLES,
    body: exposureRequestSchema,
    response: exposedQuestionsSchema,
    handle: async (context, { body }) => ({ items: await listExposedQuestions(context, body) }),
  }),
];
