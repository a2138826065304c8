import { readFileSync } from 'node:fs';

interface Operation {
  parameters?: { name: string; in: string }[];
}

const { paths } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, Record<string, Operation>>;
};

/** Every operation of openapi.json, named like `GET /sessions/{id}`. */
export const operations = Object.entries(paths).flatMap(([template, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { parameters = [] }]) => ({
    name: `${method.toUpperCase()} ${template}`,
    method: method.toUpperCase(),
    queryNames: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
  })),
);
