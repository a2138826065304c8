import type { Database, Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import type { MediaType } from '../../db/schema.generated.js';
import { ApiError } from '../../errors.js';

/**
 * Claims uploads for a profile, message or post, and returns their types. An upload attaches
 * once, and only for its owner. Changes nothing if it throws.
 */
export async function attachMedia(
  transaction: Transaction,
  ownerId: string,
  keys: readonly string[],
  allowedTypes: readonly MediaType[],
): Promise<MediaType[]> {
  const rows = await transaction
    .selectFrom('media')
    .select('type')
    .where(isAnyOf('key', keys))
    .where('ownerId', '=', ownerId)
    .where('isAttached', '=', false)
    .where('type', 'in', allowedTypes)
    .forNoKeyUpdate()
    // A locked upload is being attached or erased. Waiting for it would stall a batch of messages.
    .skipLocked()
    .execute();
  if (rows.length !== keys.length) {
    throw new ApiError(
      'invalid_attachment',
      `Each media key must name a distinct, unattached ${allowedTypes.join(' or ')} that the caller uploaded.`,
    );
  }
  await transaction
    .updateTable('media')
    .set({ isAttached: true })
    .where(isAnyOf('key', keys))
    .execute();
  return rows.map((row) => row.type);
}

/** Releases uploads to the retention job, which erases unattached files. */
export async function detachMedia(db: Database, keys: readonly string[]): Promise<void> {
  await db.updateTable('media').set({ isAttached: false }).where(isAnyOf('key', keys)).execute();
}
