import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { ApiError } from '../../errors.js';
import { getInterests } from './catalog.js';

export async function listUserInterestIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('userInterests')
    .select('interestId')
    .where('userId', '=', userId)
    .orderBy('addedAt')
    .orderBy('interestId')
    .execute();
  return rows.map((row) => row.interestId);
}

export function assertInterestsExist(interestIds: readonly string[]): void {
  if (getInterests(interestIds).length !== interestIds.length) {
    throw new ApiError('invalid_input', 'interestIds: must contain only ids from GET /interests');
  }
}

/** Replaces a user's interests and adjusts the member counts. The caller holds the user's lock. */
export async function setUserInterests(
  transaction: Transaction,
  userId: string,
  interestIds: readonly string[],
  now: Date,
): Promise<void> {
  assertInterestsExist(interestIds);
  const currentIds = await listUserInterestIds(transaction, userId);
  const addedIds = [...new Set(interestIds)].filter((id) => !currentIds.includes(id));
  const removedIds = currentIds.filter((id) => !interestIds.includes(id));
  await sql`
    with removed as (
      delete from user_interests where user_id = ${userId} and ${isAnyOf('interestId', removedIds)}
    ), added as (
      insert into user_interests (user_id, interest_id, added_at)
      select ${userId}, unnest(${addedIds}::uuid[]), ${now}
    ), locked as (
      select id from interests where ${isAnyOf('id', [...addedIds, ...removedIds])}
      order by id for no key update
    )
    update interests
    set member_count = member_count + case when ${isAnyOf('interests.id', addedIds)} then 1 else -1 end
    from locked where locked.id = interests.id
  `.execute(transaction);
}
