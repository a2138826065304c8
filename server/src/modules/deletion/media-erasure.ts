import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../../context.js';
import { isAnyOf } from '../../db/expressions.js';
import { repeatBatches } from '../../jobs/batches.js';

const BATCH_SIZE = 100;

/**
 * Erases the files and rows of the media that `condition` selects. Files go first, so an
 * interrupted run leaves their rows for the next one. The row locks exclude `attachMedia`.
 */
export async function eraseMedia(context: Context, condition: Expression<SqlBool>): Promise<void> {
  await repeatBatches(BATCH_SIZE, () =>
    context.db.transaction().execute(async (transaction) => {
      const rows = await transaction
        .selectFrom('media')
        .select('key')
        .where(condition)
        .orderBy('key')
        .limit(BATCH_SIZE)
        .forUpdate()
        .execute();
      const keys = rows.map((row) => row.key);
      await context.mediaStore.deleteFiles(keys);
      await transaction.deleteFrom('media').where(isAnyOf('key', keys)).execute();
      return keys.length;
    }),
  );
}
