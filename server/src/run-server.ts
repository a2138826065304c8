import { startApp, type AppExtensions } from './app.js';
import type { Context } from './context.js';
import { migrateDatabase } from './db/migrate.js';
import { startMetricsServer } from './metrics-server.js';
import { startBackgroundWork } from './jobs/background.js';

/** Migrates, then runs the API and the background work until SIGINT or SIGTERM. Returns the port. */
export async function runServer(context: Context, extensions?: AppExtensions): Promise<number> {
  const { pool, logger } = context;
  await migrateDatabase(pool, logger);
  const app = await startApp(context, extensions);
  const stopBackgroundWork = await startBackgroundWork(context);
  await startMetricsServer(context);

  let isStopping = false;
  async function stopServer(): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    await Promise.all([app.stop(), stopBackgroundWork()]);
    await pool.end();
    logger.info('Server stopped');
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer());

  if (!context.config.PUSH_GATEWAY_URL) {
    logger.info('Push notifications are off because PUSH_GATEWAY_URL is not set');
  }
  logger.info({ port: app.port }, 'Server listening');
  return app.port;
}
