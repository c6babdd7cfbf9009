import compression from 'compression';
import express, { type Express, type Response } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { signFileUrl } from '../storage/signedUrls.js';
import type { Route } from './route.js';
import { downloadSchema } from './schemas.js';

const DEFAULT_MAX_BODY_BYTES = 2 * 1024 * 1024;

function sendResult(route: Route, result: unknown, response: Response): void {
  if (result instanceof ApiError) throw result;
  response.setHeader('Cache-Control', 'no-store');
  if (route.response === undefined) {
    response.status(204).end();
  } else if (route.response === downloadSchema) {
    const { fileName, contentType, data } = downloadSchema.parse(result);
    response.attachment(fileName).type(contentType).send(data);
  } else {
    response.json(route.response.parse(result));
  }
}

export function registerRoutes(app: Express, routes: readonly Route[], dependencies: Dependencies): void {
  for (const route of routes) {
    const bodyParsers = route.body
      ? [express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })]
      : [];

    // A fast path's response is far below the size at which compression starts.
    const compressors = 'tryFastPath' in route ? [] : [compression()];

    app[route.method](route.path, ...bodyParsers, ...compressors, async (request, response) => {
      const now = dependencies.clock.getTime();
      const context = {
        dependencies,
        now,
        ipAddress: request.ip ?? 'unknown',
        signFileUrl: (key: string): string => signFileUrl(dependencies.config.SIGNING_SECRET, key, now),
      };
      sendResult(route, await route.execute(context, request, response), response);
    });
  }
}
