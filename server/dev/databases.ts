import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { createPool } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/quindi_dev';

function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runMaintenanceQuery(statement: string, values?: string[]) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    const { host } = new URL(DEV_DATABASE_URL);
    const message = `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL to its address and credentials.`;
    throw new Error(message, { cause });
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a copy of `templateName` on the development PostgreSQL server. */
export async function copyDatabase(templateName: string): Promise<TemporaryDatabase> {
  const name = `quindi_temporary_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => void (await runMaintenanceQuery(`drop database ${name} with (force)`)),
  };
}

/** Creates a migrated database that holds only the catalog. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await copyDatabase('template0');
  const logger = pino({ level: 'error' });
  const pool = createPool(database.url, 6, logger);
  await migrateDatabase(pool, logger).finally(() => pool.end());
  return database;
}
