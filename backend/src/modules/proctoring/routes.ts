import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { CANDIDATE_ROLES } from '../members/roles.js';
import { proctorEventInputSchema, snapshotInputSchema } from './schemas.js';
import { recordEvent, recordSnapshot } from './service.js';

const MAX_SNAPSHOT_BYTES = 512 * 1024;

export const proctoringRoutes: Route[] = [
  defineRoute({
    operationId: 'createProctorEvent',
    method: 'post',
    path: '/proctor-events',
    summary: 'Report a location, an app exit or a revoked permission during a proctored attempt',
    roles: CANDIDATE_ROLES,
    body: proctorEventInputSchema,
    handle: async (context, { body }) => {
      await recordEvent(context, body);
    },
  }),
  defineLongRunningRoute({
    operationId: 'uploadProctorSnapshot',
    method: 'post',
    path: '/proctor-events/snapshots',
    summary: 'Upload a front-camera snapshot of a proctored attempt',
    roles: CANDIDATE_ROLES,
    body: snapshotInputSchema,
    upload: { fieldName: 'image', maxFileBytes: MAX_SNAPSHOT_BYTES, maxFileCount: 1 },
    handle: async (context, { body, files }) => {
      for (const file of files) await recordSnapshot(context, body, file.path);
    },
  }),
];
