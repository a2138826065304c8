import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Context } from './context.js';
import { createExpressApp } from './http/express-app.js';
import type { Route } from './http/route.js';
import { routes } from './modules/index.js';
import { startSocketServer } from './realtime/socket-server.js';

/** Holds the connections of clients that all reconnect at once. */
const CONNECTION_BACKLOG = 4096;
/** Long enough for a 100 MB video on a 1 Mbit/s connection. */
const REQUEST_TIMEOUT_MS = 900_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface AppExtensions {
  routes?: Route[];
  middleware?: RequestHandler[];
}

export interface RunningApp {
  port: number;
  /** Closes sockets and waits for the requests in flight. */
  stop(): Promise<void>;
}

/** Serves the HTTP API and the socket on the configured port. */
export async function startApp(
  context: Context,
  extensions: AppExtensions = {},
): Promise<RunningApp> {
  const allRoutes = [...routes, ...(extensions.routes ?? [])];
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createExpressApp(context, allRoutes, extensions.middleware ?? []),
  );
  const stopSocketServer = await startSocketServer(context, httpServer);
  const { PORT: port, HOST: host } = context.config;
  await once(httpServer.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const closed = once(httpServer.close(), 'close');
      const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await stopSocketServer();
      httpServer.closeIdleConnections();
      await closed;
      clearTimeout(timer);
    },
  };
}
