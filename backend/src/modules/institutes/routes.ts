import { defineAccountRoute, defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { ADMIN_ROLES } from '../members/roles.js';
import { instituteChangesSchema, instituteSchema, MAX_LOGO_BYTES, newInstituteSchema } from './schemas.js';
import { createInstitute, replaceLogo, updateInstitute } from './service.js';

export const instituteRoutes: Route[] = [
  defineAccountRoute({
    operationId: 'createInstitute',
    method: 'post',
    path: '/institutes',
    summary: "Create an institute; the session becomes its administrator's",
    body: newInstituteSchema,
    response: instituteSchema,
    handle: (context, { body }) => createInstitute(context, body),
  }),
  defineRoute({
    operationId: 'updateInstitute',
    method: 'patch',
    path: '/institute',
    summary: "Change the institute's name and settings",
    roles: ADMIN_ROLES,
    body: instituteChangesSchema,
    response: instituteSchema,
    handle: (context, { body }) => updateInstitute(context, body),
  }),
  defineLongRunningRoute({
    operationId: 'uploadLogo',
    method: 'put',
    path: '/institute/logo',
    summary: 'Replace the logo with a PNG or JPEG',
    roles: ADMIN_ROLES,
    upload: { fieldName: 'file', maxFileBytes: MAX_LOGO_BYTES, maxFileCount: 1 },
    response: instituteSchema,
    handle: (context, { files }) => replaceLogo(context, files[0]?.path),
  }),
  defineLongRunningRoute({
    operationId: 'removeLogo',
    method: 'delete',
    path: '/institute/logo',
    summary: 'Remove the logo',
    roles: ADMIN_ROLES,
    response: instituteSchema,
    handle: (context) => replaceLogo(context, undefined),
  }),
];
