import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import { isThreadOfPair } from '../threads/queries.js';

// SQL conditions on the user whose id is in `userColumn`, a table-qualified column name.

export function isBlockedWith(viewerId: string, userColumn: string) {
  return sql<boolean>`(
    exists (select from blocks where owner_id = ${viewerId} and target_id = ${sql.ref(userColumn)})
    or exists (select from blocks where target_id = ${viewerId} and owner_id = ${sql.ref(userColumn)})
  )`;
}

/** The user is neither suspended, deleted nor blocked in either direction. */
export function isVisibleTo(viewerId: string, userColumn: string) {
  return sql<boolean>`(
    (select status from users as subject where subject.id = ${sql.ref(userColumn)}) = 'active'
    and not ${isBlockedWith(viewerId, userColumn)}
  )`;
}

export function isMutedBy(viewerId: string, userColumn: string) {
  return sql<boolean>`exists (
    select from mutes where owner_id = ${viewerId} and target_id = ${sql.ref(userColumn)}
  )`;
}

export function isFollowedBy(viewerId: string, userColumn: string) {
  return sql<boolean>`exists (
    select from follows as follow
    where follow.follower_id = ${viewerId} and follow.followee_id = ${sql.ref(userColumn)}
  )`;
}

/** The two users revealed their profiles to each other. */
export function isMatchOf(viewerId: string, userColumn: string) {
  return sql<boolean>`exists (
    select from conversations join threads using (id)
    where ${isThreadOfPair(viewerId, sql.ref(userColumn))} and threads.origin = 'match'
  )`;
}

/** Throws the uniform 404 unless `userId` has a profile that the viewer may see. */
export async function assertUserVisible(db: Database, viewerId: string, userId: string) {
  await db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .where(isVisibleTo(viewerId, 'profiles.userId'))
    .executeTakeFirstOrThrow(createNotFoundError);
}
