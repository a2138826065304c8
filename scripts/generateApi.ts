/** Writes the app's API types and limits from server/openapi.json. `--check` only compares them. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';

const DOCUMENT_PATH = path.resolve(__dirname, '../server/openapi.json');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/services/api');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateSources(): Promise<Record<string, string>> {
  const document = JSON.parse(await readFile(DOCUMENT_PATH, 'utf8')) as OpenAPI3;
  const limits = JSON.stringify(document['x-limits'], null, 2);
  const types = await openapiTS(document, { defaultNonNullable: false });
  return {
    'schema.generated.ts': HEADER + astToString(types),
    'limits.generated.ts': `${HEADER}export const LIMITS = ${limits} as const;\n`,
  };
}

async function main(): Promise<void> {
  for (const [fileName, source] of Object.entries(await generateSources())) {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
      await writeFile(outputPath, source);
    } else if ((await readFile(outputPath, 'utf8')) !== source) {
      console.error(`${fileName} differs from server/openapi.json. Run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

void main();
