import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, idSchema } from '../../http/schemas.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { getQuestion, listQuestions, sampleQuestions } from './queries.js';
import {
  questionInputSchema,
  questionQuerySchema,
  questionSampleSchema,
  questionSchema,
  questionSelectionSchema,
} from './schemas.js';
import { deleteQuestion, deleteUnusedQuestions, moveQuestions, saveQuestion } from './service.js';

export const questionRoutes: Route[] = [
  defineRoute({
    operationId: 'listQuestions',
    method: 'get',
    path: '/questions',
    summary: 'Search the bank, most recently edited first',
    roles: AUTHOR_ROLES,
    query: questionQuerySchema,
    response: createPageSchema(questionSchema),
    handle: (context, { query }) => listQuestions(context, query),
  }),
  defineRoute({
    operationId: 'getQuestion',
    method: 'get',
    path: '/questions/:id',
    summary: 'Get a question with its key',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    response: questionSchema,
    handle: (context, { params }) => getQuestion(context, params.id),
  }),
  defineRoute({
    operationId: 'saveQuestion',
    method: 'put',
    path: '/questions/:id',
    summary: 'Create or edit a question; a stale version returns 409 with the current question',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: questionInputSchema,
    response: questionSchema,
    handle: (context, { params, body }) => saveQuestion(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteQuestion',
    method: 'delete',
    path: '/questions/:id',
    summary: 'Delete a question; 409 when a published exam uses it',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => deleteQuestion(context, params.id),
  }),
  defineRoute({
    operationId: 'deleteQuestions',
    method: 'post',
    path: '/questions/delete',
    summary: 'Delete several questions, except those that a published exam uses',
    roles: AUTHOR_ROLES,
    body: questionSelectionSchema,
    response: z.object({ keptIds: z.array(idSchema) }),
    handle: async (context, { body }) => ({
      keptIds: await deleteUnusedQuestions(context, body.questionIds),
    }),
  }),
  defineRoute({
    operationId: 'moveQuestions',
    method: 'post',
    path: '/questions/move',
    summary: 'Move several questions to a topic',
    roles: AUTHOR_ROLES,
    body: questionSelectionSchema.extend({ topicId: idSchema }),
    handle: (context, { body }) => moveQuestions(context, body.questionIds, body.topicId),
  }),
  defineRoute({
    operationId: 'sampleQuestions',
    method: 'post',
    path: '/questions/sample',
    summary: 'Pick up to `count` random questions',
    roles: AUTHOR_ROLES,
    body: questionSampleSchema,
    response: z.object({ items: z.array(questionSchema) }),
    handle: async (context, { body }) => ({ items: await sampleQuestions(context, body) }),
  }),
];
