import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createFileDownloadHandler } from './http/fileDownloads.js';
import { registerRoutes } from './http/registerRoutes.js';
import { allRoutes } from './routes.js';

/** Logs the method, path and status only: headers hold tokens, and query strings hold signatures. */
function createRequestLogger({ logger }: Dependencies): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  });
}

/** `entryPointMiddleware` runs after the security headers are set and before every route. */
export function createApp(dependencies: Dependencies, entryPointMiddleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies), helmet(), compression(), ...entryPointMiddleware);
  registerRoutes(app, allRoutes, dependencies);
  app.get('/files/*key', createFileDownloadHandler(dependencies));
  app.use((request) => {
    throw new ApiError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
