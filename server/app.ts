/** The Express app, built from the parts that it is handed. */
import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import { answerErrors, ApiError } from './http/errors';
import type { Parts } from './parts';
import { routes } from './routes';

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
}

export function createApp(parts: Parts, { before = [] }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', parts.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(...before, logRequests(parts.log));
  for (const { method, path, handler } of routes) app[method](path, handler(parts));
  app.use((_request, _response, next) => next(new ApiError('notFound')));
  app.use(answerErrors(parts.log));
  return app;
}
