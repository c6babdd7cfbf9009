import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, idSchema } from '../../http/schemas.js';
import { inviteMember } from './invites.js';
import { countMembers, getMember, listCandidateIds, listMembers } from './queries.js';
import { ADMIN_ROLES, AUTHOR_ROLES, STAFF_ROLES } from './roles.js';
import {
  inviteSchema,
  memberChangesSchema,
  memberCountsSchema,
  memberFilterSchema,
  memberQuerySchema,
  memberSchema,
} from './schemas.js';
import { removeMember, restoreMember, updateMember } from './service.js';

export const memberRoutes: Route[] = [
  defineRoute({
    operationId: 'listMembers',
    method: 'get',
    path: '/members',
    summary: 'List members by name; authors and examiners get candidates only',
    roles: STAFF_ROLES,
    query: memberQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (context, { query }) => listMembers(context, query),
  }),
  defineRoute({
    operationId: 'countMembers',
    method: 'get',
    path: '/member-counts',
    summary: 'Count the members of each role',
    roles: ADMIN_ROLES,
    response: memberCountsSchema,
    handle: ({ transaction }) => countMembers(transaction),
  }),
  defineRoute({
    operationId: 'listCandidateIds',
    method: 'get',
    path: '/candidate-ids',
    summary: 'List the IDs of all matching candidates, for "select all"',
    roles: AUTHOR_ROLES,
    query: memberFilterSchema.pick({ search: true, groupId: true }),
    response: z.object({ ids: z.array(idSchema) }),
    handle: async (context, { query }) => ({ ids: await listCandidateIds(context, query) }),
  }),
  defineRoute({
    operationId: 'inviteMember',
    method: 'post',
    path: '/members',
    summary: 'Invite a member by email',
    roles: ADMIN_ROLES,
    body: inviteSchema,
    response: memberSchema,
    handle: (context, { body }) => inviteMember(context, body),
  }),
  defineRoute({
    operationId: 'getMember',
    method: 'get',
    path: '/members/:id',
    summary: 'Get a member',
    roles: STAFF_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => getMember(context, params.id),
  }),
  defineRoute({
    operationId: 'updateMember',
    method: 'patch',
    path: '/members/:id',
    summary: "Change a member's role, name or roll number, or an invited member's email",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: (context, { params, body }) => updateMember(context, params.id, body),
  }),
  defineRoute({
    operationId: 'removeMember',
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member and keep their results',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => removeMember(context, params.id),
  }),
  defineRoute({
    operationId: 'restoreMember',
    method: 'post',
    path: '/members/:id/restore',
    summary: 'Undo a removal',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => restoreMember(context, params.id),
  }),
];
