import { readFileSync } from 'node:fs';
import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { interestCategorySchema, type Interest } from './schemas.js';

// Ids derive from slugs and question texts, so they are equal in every process and database.
const ID_NAMESPACE = '5c0f1f0e-6b1d-4f0a-9d55-2f6a15c7e015';

const categoryFileSchema = z.array(
  z.object({
    slug: z.string(),
    name: z.string(),
    synonyms: z.array(z.string()),
    openingLine: z.string(),
    icebreakers: z.array(z.string()),
  }),
);

function readDataFile<Schema extends z.ZodType>(path: string, schema: Schema) {
  const url = new URL(`../../../data/${path}.json`, import.meta.url);
  return schema.parse(JSON.parse(readFileSync(url, 'utf8')));
}

function toIcebreaker(text: string, interestId: string | null) {
  return { id: createNameBasedId(text, ID_NAMESPACE), text, interestId };
}

export const catalogInterests = interestCategorySchema.options.flatMap((category) =>
  readDataFile(`interests/${category}`, categoryFileSchema).map((entry) => ({
    ...entry,
    id: createNameBasedId(entry.slug, ID_NAMESPACE),
    category,
  })),
);

export const catalogIcebreakers = [
  ...catalogInterests.flatMap(({ id, icebreakers }) =>
    icebreakers.map((text) => toIcebreaker(text, id)),
  ),
  ...readDataFile('general-icebreakers', z.array(z.string())).map((text) =>
    toIcebreaker(text, null),
  ),
];

const interestsById = new Map<string, Interest>(
  catalogInterests.map(({ id, slug, name, category }) => [id, { id, slug, name, category }]),
);

/** Returns the interests in the order of `interestIds`, omitting unknown ids. */
export function getInterests(interestIds: readonly string[]): Interest[] {
  return interestIds.flatMap((id) => interestsById.get(id) ?? []);
}

/** Adds a row for each new interest. The row holds its member count and anchors foreign keys. */
export async function syncCatalog(db: Database): Promise<void> {
  await db
    .insertInto('interests')
    .values(catalogInterests.map(({ id, slug }) => ({ id, slug })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
