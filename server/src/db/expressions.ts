import { sql } from 'kysely';

/** `column = any(ids)`: one parameter for any number of ids, including none. */
export function isAnyOf(column: string, ids: readonly string[]) {
  return sql<boolean>`${sql.ref(column)} = any(${ids})`;
}
