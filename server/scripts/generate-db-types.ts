import { generate, PostgresDialect } from 'kysely-codegen';
import { Kysely } from 'kysely';
import { createTemporaryDatabase } from '../dev/databases.js';

const database = await createTemporaryDatabase();
const dialect = new PostgresDialect();
const db = new Kysely({
  dialect: await dialect.createKyselyDialect({ connectionString: database.url }),
});
try {
  await generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: 'src/db/schema.generated.ts',
    verify: process.argv.includes('--check'),
  });
} finally {
  await db.destroy();
  await database.drop();
}
