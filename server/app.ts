/** The Express app, built from the parts that it is handed. */
import path from 'node:path';

import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import { answerErrors, ApiError } from './http/errors';
import type { Parts } from './parts';
import { routes } from './routes';
import { securityHeaders, webBuild } from './web';

/** Logs the route's pattern and never the address, which can hold a position or a link's token. */
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      const { method, route } = request;
      log.info({ method, route: route?.path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}

export interface AppOptions {
  /** Middleware that sees each request first. */
  before?: RequestHandler[];
  /** The folder of the web build, if not dist/. */
  webRoot?: string;
}

export function createApp(parts: Parts, { before = [], webRoot }: AppOptions): Express {
  const web = webBuild(webRoot ?? path.join(__dirname, '../dist'));
  const app = express();
  app.set('trust proxy', parts.settings.TRUST_PROXY);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(...before, logRequests(parts.log), securityHeaders, ...web.screens);
  for (const route of routes) app[route.method](route.path, route.handler(parts));
  app.use(...web.files, (_request, _response, next) => next(new ApiError('notFound')));
  app.use(answerErrors(parts.log));
  return app;
}
