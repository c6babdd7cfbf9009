import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Succeeds when the database answers',
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ dependencies }) => {
      await dependencies.database.ownerPool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
