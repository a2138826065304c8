import type { Selectable } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import type { Users } from '../../db/schema.generated.js';
import { enqueueJobs } from '../../jobs/job.js';
import { revokeAppleGrantJob } from '../auth/apple-grants.js';
import { hashAuthId } from '../auth/service.js';
import { hashEmail } from '../auth/sign-in-codes.js';
import { getSuspension } from '../auth/tokens.js';
import { setUserInterests } from '../interests/membership.js';
import { endUserActivity, NO_SUSPENSION } from '../moderation/suspensions.js';
import { refreshThreadAccess } from '../threads/access.js';
import { eraseUserJob } from './erasure.js';

/** Keeps a suspension in force for a new account with the same `authId`. */
async function storeSuspensionHold(
  context: Context,
  transaction: Transaction,
  user: Selectable<Users>,
) {
  const suspension = getSuspension(context, user);
  if (!suspension || !user.authId) return;
  const hold = { reason: suspension.reason, suspendedUntil: user.suspendedUntil };
  await transaction
    .insertInto('suspensionHolds')
    .values({ authIdHash: hashAuthId(context, user.authId), ...hold })
    .onConflict((conflict) => conflict.column('authIdHash').doUpdateSet(hold))
    .execute();
}

/** Hides the user, revokes their tokens and frees their address. `eraseUserJob` does the rest. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await storeSuspensionHold(context, transaction, user);
    await transaction
      .updateTable('users')
      .set({ status: 'deleted', role: 'member', authId: null, email: null, ...NO_SUSPENSION })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('authTokens').where('userId', '=', userId).execute();
    if (user.email) {
      const emailHash = hashEmail(context, user.email);
      await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    }
    await endUserActivity(context, transaction, userId, 'unauthorized');
    await refreshThreadAccess(transaction, userId);
    await setUserInterests(transaction, userId, [], context.clock.now());
    await enqueueJobs(transaction, eraseUserJob, [{ userId }]);
    await enqueueJobs(transaction, revokeAppleGrantJob, [{ userId }]);
  });
}
