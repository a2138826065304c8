import { fileURLToPath } from 'node:url';
import cors from 'cors';
import pretty from 'pino-pretty';
import { exitWithError } from '../src/cli/run-command.js';
import { systemClock } from '../src/clock.js';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { runServer } from '../src/run-server.js';
import { createAdjustableClock } from './adjustable-clock.js';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { startDemoPartner } from './demo-partner/index.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { createFakePushSender } from './fake-push-sender.js';
import { createDevRoutes } from './routes.js';
import { seedDatabase } from './seed/index.js';
import { startSmtpSink } from './smtp-sink.js';

async function runDevServer(): Promise<void> {
  await createDevDatabaseIfMissing();
  const smtpSink = await startSmtpSink((email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: smtpSink.url,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
    RATE_LIMIT_MULTIPLIER: '100',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const clock = createAdjustableClock(systemClock);
  const context = createContext(config, clock, createLogger(config, pretty()));
  context.pushSender = createFakePushSender(context.pushSender);
  const demoPartner = { isEnabled: process.env.DEMO_PARTNER !== 'off' };

  await migrateDatabase(context.pool, context.logger);
  if (process.env.SEED !== 'off') await seedDatabase(context);
  const port = await runServer(context, {
    routes: createDevRoutes(smtpSink, clock, demoPartner),
    middleware: [cors()],
  });
  await startDemoPartner(context, `http://127.0.0.1:${port}`, demoPartner);
  console.log(`Quindi API listening on http://localhost:${port}`);
}

await runDevServer().catch(exitWithError);
