import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorBodySchema } from '../src/errors.js';
import type { Route } from '../src/http/route.js';
import { LIMITS } from '../src/limits.js';
import { routes } from '../src/modules/index.js';
import { clientFrameSchema, serverEventSchema } from '../src/realtime/protocol.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function describeRequestBody({ body, multipartBody }: Route) {
  if (multipartBody) {
    return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  }
  return body && { required: true, ...describeJson(body) };
}

function describeSuccess({ result, streamsFile }: Route): ZodOpenApiOperationObject['responses'] {
  if (result) return { 200: { description: 'Success', ...describeJson(result) } };
  if (!streamsFile) return { 204: { description: 'Success' } };
  const schema = z.string().meta({ format: 'binary' });
  return { 200: { description: 'The file', content: { '*/*': { schema } } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'visitor' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', ...describeJson(errorBodySchema) },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const route of routes) {
  paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
}

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Quindi API', version: '1.0.0' },
    'x-limits': LIMITS,
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      schemas: { ClientFrame: clientFrameSchema, ServerEvent: serverEventSchema },
    },
  },
  {
    // Makes a schema's input and output forms equal, so that each has one name, and drops the
    // long patterns that only repeat a format.
    override: ({ jsonSchema }) => {
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
);
const text = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_URL, text);
} else if ((await readFile(OUTPUT_URL, 'utf8')) !== text) {
  throw new Error('openapi.json is outdated. Run `npm run generate:api`.');
}
