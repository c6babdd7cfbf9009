import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { readSourceFile, SOURCE_UPLOAD } from '../imports/files/fileTasks.js';
import { ADMIN_ROLES } from '../members/roles.js';
import {
  rosterImportSchema,
  rosterInputSchema,
  rosterResultSchema,
  rosterRowQuerySchema,
  rosterRowSchema,
} from './schemas.js';
import { commitRoster, listRosterRows, stageRoster } from './service.js';

export const rosterRoutes: Route[] = [
  defineLongRunningRoute({
    operationId: 'createRosterImport',
    method: 'post',
    path: '/roster-imports',
    summary: 'Parse a roster file or pasted addresses for a preview',
    roles: ADMIN_ROLES,
    upload: SOURCE_UPLOAD,
    body: rosterInputSchema,
    response: rosterImportSchema,
    handle: async (context, { files, body }) =>
      stageRoster(context, await readSourceFile(files, body.text), body),
  }),
  defineRoute({
    operationId: 'listRosterImportRows',
    method: 'get',
    path: '/roster-imports/:id/rows',
    summary: "List a roster's rows in file order",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    query: rosterRowQuerySchema,
    response: createPageSchema(rosterRowSchema),
    handle: (context, { params, query }) => listRosterRows(context, params.id, query),
  }),
  defineRoute({
    operationId: 'commitRosterImport',
    method: 'post',
    path: '/roster-imports/:id/commit',
    summary: "Invite a roster's new members and add candidates to their groups",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: rosterResultSchema,
    handle: (context, { params }) => commitRoster(context, params.id),
  }),
];
