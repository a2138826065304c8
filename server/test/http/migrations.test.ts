import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { copyDatabase } from '../../dev/databases.js';
import { migrationStatements } from '../../migrations/index.js';
import { createPool } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

it('applies each migration once when several processes start together', async () => {
  const database = await copyDatabase('template0');
  const logger = pino({ level: 'silent' });
  const openPool = () => createPool(database.url, 6, logger);
  const pools = [openPool(), openPool(), openPool()] as const;
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.end()));
    await database.drop();
  });

  await Promise.all(pools.map((pool) => migrateDatabase(pool, logger)));

  const { rows } = await pools[0].query<{ name: string }>(
    'select name from kysely_migration order by name',
  );
  expect(rows.map((row) => row.name)).toEqual(Object.keys(migrationStatements));
});
