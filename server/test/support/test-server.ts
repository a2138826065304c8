import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll, inject } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustable-clock.js';
import { createApiClient } from '../../dev/api-client.js';
import { copyDatabase } from '../../dev/databases.js';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { runSweeps } from '../../dev/run-sweeps.js';
import { startSmtpSink } from '../../dev/smtp-sink.js';
import { startApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createContext, type Context } from '../../src/context.js';
import { createRunnerOptions } from '../../src/jobs/background.js';
import { createLogger } from '../../src/logger.js';

const START_TIME = new Date('2030-06-15T12:00:00Z');

export interface TestServerOptions {
  environment?: Record<string, string>;
  /** Replaces dependencies with stand-ins. */
  extendContext?: (context: Context) => Context;
}

/** The real app on its own database. Its clock stands still, and no sweep or job runs by itself. */
async function startTestServer({
  environment,
  extendContext = (context) => context,
}: TestServerOptions = {}) {
  const database = await copyDatabase(inject('templateDatabaseName'));
  const smtpSink = await startSmtpSink();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'quindi-media-'));
  const clock = createAdjustableClock({ now: () => START_TIME });
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '10',
    SMTP_URL: smtpSink.url,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });

  async function startProcess(port = 0) {
    const context = extendContext(
      createContext({ ...config, PORT: port }, clock, createLogger(config)),
    );
    const app = await startApp(context);
    const stop = () => app.stop().then(() => context.pool.end());
    return { context, port: app.port, url: `http://127.0.0.1:${app.port}`, stop };
  }
  let current = await startProcess();

  return {
    get context() {
      return current.context;
    },
    url: current.url,
    visitor: createApiClient(current.url),
    clock,
    smtpSink,
    mediaDirectory,
    /** Starts another app on the same database and clock. The caller stops it. */
    startProcess,
    /** Advances the clock and applies what becomes due. `clock.advance` alone runs no sweep. */
    async advanceTime(seconds: number): Promise<void> {
      clock.advance(seconds);
      await runSweeps(current.context);
    },
    /** Runs the queued jobs that are due. */
    runJobs: () => runOnce(createRunnerOptions(current.context)),
    /** Replaces the app by a new one on the same port, which has none of its memory. */
    async restart(): Promise<void> {
      await current.stop();
      current = await startProcess(current.port);
    },
    async stop(): Promise<void> {
      await current.stop();
      await Promise.all([
        smtpSink.stop(),
        database.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the server of a test file: `const server = await setUpTestServer();` at its top level. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
