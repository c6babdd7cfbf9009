import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, nameSchema, pageQuerySchema } from '../../http/schemas.js';
import { ADMIN_ROLES, STAFF_ROLES } from '../members/roles.js';
import { groupMemberChangesSchema, groupSchema } from './schemas.js';
import { changeGroupMembers, deleteGroup, findGroup, listGroups, saveGroup } from './service.js';

export const groupRoutes: Route[] = [
  defineRoute({
    operationId: 'listGroups',
    method: 'get',
    path: '/groups',
    summary: 'List groups by name',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(groupSchema),
    handle: ({ transaction }, { query }) => listGroups(transaction, query),
  }),
  defineRoute({
    operationId: 'getGroup',
    method: 'get',
    path: '/groups/:id',
    summary: 'Get a group; list its members with GET /members?groupId=',
    roles: STAFF_ROLES,
    params: idParamsSchema,
    response: groupSchema,
    handle: ({ transaction }, { params }) => findGroup(transaction, params.id),
  }),
  defineRoute({
    operationId: 'saveGroup',
    method: 'put',
    path: '/groups/:id',
    summary: 'Create or rename a group',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: z.object({ name: nameSchema }),
    response: groupSchema,
    handle: (context, { params, body }) => saveGroup(context, params.id, body.name),
  }),
  defineRoute({
    operationId: 'changeGroupMembers',
    method: 'patch',
    path: '/groups/:id/members',
    summary: 'Add and remove candidates; their exams that have not closed follow',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: groupMemberChangesSchema,
    response: groupSchema,
    handle: (context, { params, body }) => changeGroupMembers(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteGroup',
    method: 'delete',
    path: '/groups/:id',
    summary: 'Delete a group; its members stay in the institute',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => deleteGroup(context, params.id),
  }),
];
