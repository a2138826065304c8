import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { decodeCursor, isBeforeKeyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { getInterests } from '../interests/catalog.js';
import { listUserInterestIds } from '../interests/membership.js';
import { canMessage } from '../threads/policy.js';
import { loadPersonEntryPage } from './entries.js';
import { loadPersons } from './person.js';
import type { Profile } from './schemas.js';
import {
  assertUserVisible,
  isFollowedBy,
  isMatchOf,
  isMutedBy,
  isVisibleTo,
} from './visibility.js';

export async function getProfile(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const { db } = context;
  // An author's source lists exactly their published posts, and counting it reads only the index.
  const postCount = sql<number>`(
    select count(*)::integer from post_sources where source_id = ${userId}
  )`;
  const [profile, interestIds, getPerson] = await Promise.all([
    db
      .selectFrom('profiles')
      .select(['bio', 'followerCount', 'followingCount', postCount.as('postCount')])
      .select([
        isFollowedBy(viewerId, 'profiles.userId').as('isFollowing'),
        isMatchOf(viewerId, 'profiles.userId').as('isMatch'),
        isMutedBy(viewerId, 'profiles.userId').as('isMuted'),
        canMessage(viewerId, 'profiles.userId').as('canMessage'),
      ])
      .where('userId', '=', userId)
      .where(isVisibleTo(viewerId, 'profiles.userId'))
      .executeTakeFirstOrThrow(createNotFoundError),
    listUserInterestIds(db, userId),
    loadPersons(context, viewerId, [userId], 'personal'),
  ]);
  return { ...profile, person: getPerson(userId), interests: getInterests(interestIds) };
}

async function changeFollow(
  context: Context,
  viewerId: string,
  userId: string,
  change: (transaction: Transaction) => Promise<unknown>,
): Promise<Profile> {
  if (viewerId === userId) throw new ApiError('invalid_input', "id: must not be the caller's id");
  await context.db.transaction().execute(async (transaction) => {
    const users = await lockUsers(transaction, [viewerId, userId]);
    if (users.some((user) => user.status === 'deleted')) throw createNotFoundError();
    await assertUserVisible(transaction, viewerId, userId);
    await change(transaction);
  });
  return getProfile(context, viewerId, userId);
}

export function followUser(context: Context, followerId: string, followeeId: string) {
  return changeFollow(context, followerId, followeeId, (transaction) =>
    transaction
      .insertInto('follows')
      .values({ followerId, followeeId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

export function unfollowUser(context: Context, followerId: string, followeeId: string) {
  return changeFollow(context, followerId, followeeId, (transaction) =>
    transaction
      .deleteFrom('follows')
      .where('followerId', '=', followerId)
      .where('followeeId', '=', followeeId)
      .execute(),
  );
}

const FOLLOW_LIST_COLUMNS = {
  followers: { ownerColumn: 'follows.followeeId', listedColumn: 'follows.followerId' },
  following: { ownerColumn: 'follows.followerId', listedColumn: 'follows.followeeId' },
} as const;

export type FollowListKind = keyof typeof FOLLOW_LIST_COLUMNS;

export async function listFollows(
  context: Context,
  viewerId: string,
  { userId, kind, cursor }: { userId: string; kind: FollowListKind; cursor: string | undefined },
) {
  await assertUserVisible(context.db, viewerId, userId);
  const { ownerColumn, listedColumn } = FOLLOW_LIST_COLUMNS[kind];
  const fetchedRows = await context.db
    .selectFrom('follows')
    .select([
      `${listedColumn} as id`,
      'createdAt as time',
      isFollowedBy(viewerId, listedColumn).as('isFollowing'),
    ])
    .where(ownerColumn, '=', userId)
    .where(isBeforeKeyset('follows.createdAt', listedColumn, decodeCursor(cursor)))
    .where(isVisibleTo(viewerId, listedColumn))
    .orderBy('createdAt', 'desc')
    .orderBy(listedColumn, 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  return loadPersonEntryPage(context, viewerId, fetchedRows);
}
