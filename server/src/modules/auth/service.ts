import type { Context } from '../../context.js';
import { createSuspendedError } from '../../errors.js';
import { computeKeyedHash } from '../../hashing.js';
import { getAccount } from '../account/service.js';
import { getSuspension, issueToken } from './tokens.js';

export interface Identity {
  /** `email:<address>` or `apple:<sub>`. */
  authId: string;
  email: string | null;
}

export function createEmailIdentity(email: string): Identity {
  return { authId: `email:${email}`, email };
}

export function hashAuthId({ config }: Context, authId: string): string {
  return computeKeyedHash(config, 'authId', authId);
}

/** A new user inherits the suspension of a deleted account that had the same `authId`. */
export async function findOrCreateUser(context: Context, { authId, email }: Identity) {
  const { db, clock } = context;
  const now = clock.now();
  const user = await db
    .insertInto('users')
    .values({ authId, email, createdAt: now })
    .onConflict((conflict) =>
      conflict.column('authId').where('authId', 'is not', null).doUpdateSet({ authId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  // The upsert has waited for a concurrent deletion, so this statement sees that deletion's hold.
  const suspendedUser = await db
    .updateTable('users')
    .from('suspensionHolds as hold')
    .set((eb) => ({
      status: 'suspended',
      suspendedAt: now,
      suspendedUntil: eb.ref('hold.suspendedUntil'),
      suspensionReason: eb.ref('hold.reason'),
    }))
    .where('users.id', '=', user.id)
    .where('users.status', '=', 'active')
    .where('hold.authIdHash', '=', hashAuthId(context, authId))
    .where((eb) => eb('hold.suspendedUntil', 'is', null).or('hold.suspendedUntil', '>', now))
    .returningAll('users')
    .executeTakeFirst();
  return suspendedUser ?? user;
}

export async function signIn(context: Context, identity: Identity) {
  const user = await findOrCreateUser(context, identity);
  const token = await issueToken(context, user.id);
  const suspension = getSuspension(context, user);
  if (suspension) throw createSuspendedError({ suspension, token });
  return { token, account: await getAccount(context, user.id) };
}
