import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { idSchema, timeSchema } from '../validation.js';

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The position of a row in a list that is ordered by a time and then an id. */
export interface Keyset {
  time: Date;
  id: string;
}

const keysetSchema = z.tuple([timeSchema.pipe(z.coerce.date<string>().min(new Date(0))), idSchema]);

export function encodeCursor({ time, id }: Keyset): string {
  return Buffer.from(`${time.toISOString()} ${id}`).toString('base64url');
}

export function decodeCursor(cursor: string | undefined): Keyset | undefined {
  if (cursor === undefined) return undefined;
  const result = keysetSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!result.success) {
    throw new ApiError('invalid_input', 'cursor: must be the nextCursor of an earlier page');
  }
  return { time: result.data[0], id: result.data[1] };
}

/** Cuts `rows`, fetched with a limit of `pageSize + 1`, to one page and its cursor. */
export function toPage<Row>(rows: Row[], pageSize: number, getKeyset: (row: Row) => Keyset) {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  const keyset = lastRow && getKeyset(lastRow);
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: keyset ? encodeCursor(keyset) : null,
  };
}

/** The condition for the rows that follow `keyset` in a list that is ordered newest first. */
export function isBeforeKeyset(timeColumn: string, idColumn: string, keyset: Keyset | undefined) {
  if (!keyset) return sql<boolean>`true`;
  return sql<boolean>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${keyset.time}, ${keyset.id})`;
}
