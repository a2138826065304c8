import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { createNotFoundError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { createErrorHandler } from './error-handler.js';
import type { Route } from './route.js';

/** Logs the route's template rather than the URL, whose query may hold search text. */
function createRouteHandler(context: Context, route: Route): RequestHandler {
  return (request, response) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, path } = route;
      context.logger.info({ method, path, status: response.statusCode, durationMs }, 'Request');
    });
    response.setHeader('Cache-Control', 'no-store');
    return route.serve(context, request, response);
  };
}

export function createExpressApp(
  context: Context,
  routes: readonly Route[],
  middleware: readonly RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  // Signed media URLs are loaded from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }), ...middleware);
  app.use(express.json({ limit: LIMITS.requestMaxBytes }));
  for (const route of routes) {
    app[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), createRouteHandler(context, route));
  }
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
