import { Cli } from 'kysely-codegen';
import { createTemporaryDatabase } from '../dev/databases.js';

const database = await createTemporaryDatabase();
try {
  await new Cli().generate({
    url: database.url,
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    outFile: 'src/db/schema.generated.ts',
    logLevel: 'error',
    verify: process.argv.includes('--check'),
  });
} finally {
  await database.drop();
}
