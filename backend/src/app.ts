import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createFileDownloadHandler } from './http/fileDownloads.js';
import { registerRoutes } from './http/registerRoutes.js';
import { allRoutes } from './routes.js';

/** Logs the method, path and status only: headers hold tokens, and query strings hold signatures. */
function createRequestLogger({ logger }: Dependencies): RequestHandler {
  return ({ method, path }, response, next) => {
    const startMs = Date.now();
    response.on('close', () => {
      const status = response.writableFinished ? response.statusCode : 'aborted';
      logger.info({ method, path, status, durationMs: Date.now() - startMs }, 'request');
    });
    next();
  };
}

/** The server returns data and files but no page, so it denies everything and omits the headers meant for pages. */
function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/** `entryPointMiddleware` runs after the security headers are set and before every route. */
export function createApp(dependencies: Dependencies, entryPointMiddleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(dependencies), createSecurityHeaders(), ...entryPointMiddleware);
  registerRoutes(app, allRoutes, dependencies);
  app.get('/files/*key', createFileDownloadHandler(dependencies));
  app.use((request) => {
    throw new ApiError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
