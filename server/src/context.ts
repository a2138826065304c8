import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase, createPool, type Database } from './db/database.js';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter.js';
import { createMetrics, type Metrics } from './metrics.js';
import { createAppleClient, type AppleClient } from './modules/auth/apple-client.js';
import { createSmtpMailer, type Mailer } from './modules/auth/mailer.js';
import { createPushSender, type PushSender } from './modules/push/sender.js';
import { createDirectoryMediaStore, type MediaStore } from './modules/media/store.js';
import { SocketRegistry } from './realtime/socket-registry.js';

/** The dependencies of every service. An entry point may replace members with stand-ins. */
export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  db: Database;
  rateLimiter: RateLimiter;
  metrics: Metrics;
  apple: AppleClient;
  processId: string;
  sockets: SocketRegistry;
  mailer: Mailer;
  pushSender: PushSender;
  mediaStore: MediaStore;
}

export function createContext(config: Config, clock: Clock, logger: Logger): Context {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const db = createDatabase(pool);
  return {
    config,
    clock,
    logger,
    pool,
    db,
    rateLimiter: createRateLimiter(config, pool),
    metrics: createMetrics(),
    apple: createAppleClient(config, clock),
    processId: randomUUID(),
    sockets: new SocketRegistry(clock),
    mailer: createSmtpMailer(config),
    pushSender: createPushSender(config, db, clock),
    mediaStore: createDirectoryMediaStore(config.MEDIA_DIRECTORY, clock),
  };
}
