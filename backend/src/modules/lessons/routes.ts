import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { AUTHOR_ROLES, CANDIDATE_ROLES } from '../members/roles.js';
import { lessonInputSchema, lessonQuerySchema, lessonSchema, lessonSummarySchema } from './schemas.js';
import {
  deleteLesson,
  getLesson,
  importLesson,
  listImportedLessons,
  listLessons,
  removeImportedLesson,
  saveLesson,
} from './service.js';

const READER_ROLES = [...AUTHOR_ROLES, ...CANDIDATE_ROLES];

export const lessonRoutes: Route[] = [
  defineRoute({
    operationId: 'listLessons',
    method: 'get',
    path: '/lessons',
    summary: 'Lists the library, most recently edited first',
    roles: READER_ROLES,
    query: lessonQuerySchema,
    response: createPageSchema(lessonSummarySchema),
    handle: (context, { query }) => listLessons(context, query),
  }),
  defineRoute({
    operationId: 'getLesson',
    method: 'get',
    path: '/lessons/:id',
    summary: 'Returns a lesson with its sections',
    roles: READER_ROLES,
    params: idParamsSchema,
    response: lessonSchema,
    handle: (context, { params }) => getLesson(context, params.id),
  }),
  defineRoute({
    operationId: 'saveLesson',
    method: 'put',
    path: '/lessons/:id',
    summary: 'Creates or edits a lesson; 409 with the current lesson when version is stale',
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    body: lessonInputSchema,
    response: lessonSchema,
    handle: (context, { params, body }) => saveLesson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteLesson',
    method: 'delete',
    path: '/lessons/:id',
    summary: "Deletes a lesson and removes it from every candidate's My Lessons",
    roles: AUTHOR_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => deleteLesson(context, params.id),
  }),
  defineRoute({
    operationId: 'listMyLessons',
    method: 'get',
    path: '/my/lessons',
    summary: 'Lists the imported lessons with their current versions',
    roles: CANDIDATE_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(lessonSummarySchema),
    handle: (context, { query }) => listImportedLessons(context, query),
  }),
  defineRoute({
    operationId: 'importLesson',
    method: 'put',
    path: '/my/lessons/:id',
    summary: 'Adds a lesson to My Lessons and returns it',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    response: lessonSchema,
    handle: (context, { params }) => importLesson(context, params.id),
  }),
  defineRoute({
    operationId: 'removeMyLesson',
    method: 'delete',
    path: '/my/lessons/:id',
    summary: 'Removes a lesson from My Lessons',
    roles: CANDIDATE_ROLES,
    params: idParamsSchema,
    handle: (context, { params }) => removeImportedLesson(context, params.id),
  }),
];
