import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './run-command.js';

await runCommand(async ({ pool, logger }) => {
  await migrateDatabase(pool, logger);
  await pool.end();
});
