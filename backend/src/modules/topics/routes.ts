import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, nameSchema, pageQuerySchema } from '../../http/schemas.js';
import { ALL_ROLES, AUTHOR_ROLES } from '../members/roles.js';
import { topicSchema } from './schemas.js';
import { deleteTopic, listTopics, saveTopic } from './service.js';

export const topicRoutes: Route[] = [
  defineRoute({
    operationId: 'listTopics',
    method: 'get',
    path: '/topics',
    summary: 'List topics by name',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(topicSchema),
    handle: ({ transaction }, { query }) => listTopics(transaction, query),
  }),
  defineRoute({
    operationId: 'saveTopic',
    method: 'put',
    path: '/topics/:id',
    summary: 'Create or rename a topic',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: z.object({ name: nameSchema }),
    response: topicSchema,
    handle: (context, { params, body }) => saveTopic(context, params.id, body.name),
  }),
  defineRoute({
    operationId: 'deleteTopic',
    method: 'delete',
    path: '/topics/:id',
    summary: 'Delete a topic that has no questions or lessons',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => deleteTopic(context, params.id),
  }),
];
