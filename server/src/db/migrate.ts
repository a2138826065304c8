import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { migrationStatements } from '../../migrations/index.js';
import { createJobLogger } from '../jobs/job-logger.js';
import { syncCatalog } from '../modules/interests/catalog.js';
import { createDatabase } from './database.js';

const migrations = Object.fromEntries(
  Object.entries(migrationStatements).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(statements).execute(db)) },
  ]),
);

/** Applies pending migrations and loads the catalog. Concurrent calls are serialized. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const db = createDatabase(pool);
  await db.transaction().execute(async (lockHolder) => {
    // This transaction is idle for as long as the migrations run.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(lockHolder);
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockHolder);
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw new Error('A database migration failed.', { cause: error });
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    await syncCatalog(db);
  });
}
