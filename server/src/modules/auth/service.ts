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
  const hold = await db
    .selectFrom('suspensionHolds')
    .select(['reason as suspensionReason', 'suspendedUntil'])
    .where('authIdHash', '=', hashAuthId(context, authId))
    .where((eb) => eb('suspendedUntil', 'is', null).or('suspendedUntil', '>', clock.now()))
    .executeTakeFirst();
  return db
    .insertInto('users')
    .values({
      authId,
      email,
      createdAt: clock.now(),
      status: hold ? 'suspended' : 'active',
      suspendedAt: hold && clock.now(),
      ...hold,
    })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ authId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function signIn(context: Context, identity: Identity) {
  const user = await findOrCreateUser(context, identity);
  const token = await issueToken(context, user.id);
  const suspension = getSuspension(context, user);
  if (suspension) throw createSuspendedError({ suspension, token });
  return { token, account: await getAccount(context, user.id) };
}
