import { z } from 'zod';
import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { loadQuestions } from '../questions/queries.js';
import { questionSchema, questionSelectionSchema } from '../questions/schemas.js';
import { examOverlapSchema, listExamOverlaps } from './overlaps.js';
import { findExam, getExam, listExamQuestionIds, listExams } from './queries.js';
import { examInputSchema, examQuerySchema, examSchema, examSummarySchema } from './schemas.js';
import { addExamQuestions, closeExam, deleteExam, publishExam, saveExam } from './service.js';

export const examRoutes: Route[] = [
  defineRoute({
    operationId: 'listExams',
    method: 'get',
    path: '/exams',
    summary: 'List exams, latest closing time first',
    roles: AUTHOR_ROLES,
    query: examQuerySchema,
    response: createPageSchema(examSummarySchema),
    handle: (context, { query }) => listExams(context, query),
  }),
  defineRoute({
    operationId: 'getExam',
    method: 'get',
    path: '/exams/:id',
    summary: 'Get an exam with its settings',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: examSchema,
    handle: (context, { params }) => getExam(context, params.id),
  }),
  defineRoute({
    operationId: 'saveExam',
    method: 'put',
    path: '/exams/:id',
    summary: 'Create or edit an exam; a stale version returns 409 with the current exam',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: examInputSchema,
    response: examSchema,
    handle: (context, { params, body }) => saveExam(context, params.id, body),
  }),
  defineLongRunningRoute({
    operationId: 'deleteExam',
    method: 'delete',
    path: '/exams/:id',
    summary: 'Delete an exam that nobody has started',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => deleteExam(context, params.id),
  }),
  defineRoute({
    operationId: 'listExamQuestions',
    method: 'get',
    path: '/exams/:id/questions',
    summary: "List an exam's questions in order",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: z.object({ items: z.array(questionSchema) }),
    handle: async (context, { params }) => {
      const exam = await findExam(context.transaction, params.id);
      return { items: await loadQuestions(context, await listExamQuestionIds(context.transaction, exam.id)) };
    },
  }),
  defineRoute({
    operationId: 'addExamQuestions',
    method: 'post',
    path: '/exams/:id/questions',
    summary: 'Append questions that the exam does not have yet',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: questionSelectionSchema,
    response: examSchema,
    handle: (context, { params, body }) => addExamQuestions(context, params.id, body.questionIds),
  }),
  defineRoute({
    operationId: 'listExamOverlaps',
    method: 'get',
    path: '/exams/:id/overlaps',
    summary: "List the other exams whose answers this exam's release would reveal",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: z.object({ items: z.array(examOverlapSchema) }),
    handle: async (context, { params }) => ({ items: await listExamOverlaps(context, params.id) }),
  }),
  defineRoute({
    operationId: 'publishExam',
    method: 'post',
    path: '/exams/:id/publish',
    summary: 'Publish a draft and email its candidates',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: examSchema,
    handle: (context, { params }) => publishExam(context, params.id),
  }),
  defineRoute({
    operationId: 'closeExam',
    method: 'post',
    path: '/exams/:id/close',
    summary: 'Close an open exam now; attempts in progress keep their time',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: examSchema,
    handle: (context, { params }) => closeExam(context, params.id),
  }),
];
