import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.generated.js';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of a process that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(connectionString: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxSize,
    application_name: 'quindi',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a plan takes longer than any of this server's queries.
    options: `-c jit=off -c idle_in_transaction_session_timeout=${IDLE_TRANSACTION_TIMEOUT_MS}`,
  });
  // Without both listeners, a terminated connection is an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [
      new CamelCasePlugin({
        maintainNestedObjectKeys: true,
        underscoreBetweenUppercaseLetters: true,
      }),
    ],
  });
}
