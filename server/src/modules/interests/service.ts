import type { Context } from '../../context.js';
import { lockActiveUser } from '../../db/locks.js';
import { createNotFoundError } from '../../errors.js';
import { decodeCursor, isBeforeKeyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { publishEvents } from '../../realtime/publish.js';
import { parseInput } from '../../validation.js';
import { getAccount } from '../account/service.js';
import { loadPersonEntryPage } from '../people/entries.js';
import { isFollowedBy, isVisibleTo } from '../people/visibility.js';
import { catalogInterests } from './catalog.js';
import { listUserInterestIds, setUserInterests } from './membership.js';
import { membershipSchema } from './schemas.js';

export async function listCatalog({ db }: Context) {
  const rows = await db.selectFrom('interests').select(['id', 'memberCount']).execute();
  const memberCounts = new Map(rows.map((row) => [row.id, row.memberCount]));
  return catalogInterests.map((interest) => ({
    ...interest,
    memberCount: memberCounts.get(interest.id) ?? 0,
  }));
}

/** Throws the uniform 404 for an unknown `interestId`. */
export function getCatalogEntry(interestId: string) {
  const entry = catalogInterests.find(({ id }) => id === interestId);
  if (!entry) throw createNotFoundError();
  return entry;
}

export async function getInterest({ db }: Context, interestId: string) {
  const entry = getCatalogEntry(interestId);
  const { memberCount } = await db
    .selectFrom('interests')
    .select('memberCount')
    .where('id', '=', interestId)
    .executeTakeFirstOrThrow();
  return { ...entry, memberCount };
}

/**
 * Lists members by the time they joined. Neither order nor content depends on the interests that
 * they share with the viewer, which would point to a past partner.
 */
export async function listInterestMembers(
  context: Context,
  viewerId: string,
  interestId: string,
  cursor: string | undefined,
) {
  const members = await context.db
    .selectFrom('userInterests')
    .select(['userId as id', 'addedAt as time'])
    .select(isFollowedBy(viewerId, 'userInterests.userId').as('isFollowing'))
    .where('interestId', '=', getCatalogEntry(interestId).id)
    .where(isBeforeKeyset('addedAt', 'userId', decodeCursor(cursor)))
    .where(isVisibleTo(viewerId, 'userInterests.userId'))
    .orderBy('addedAt', 'desc')
    .orderBy('userId', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  return loadPersonEntryPage(context, viewerId, members);
}

/** Joins or leaves an interest, which edits the user's matching interests. Idempotent. */
export async function setMembership(
  context: Context,
  userId: string,
  interestId: string,
  isMember: boolean,
) {
  const { id } = getCatalogEntry(interestId);
  await context.db.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const currentIds = await listUserInterestIds(transaction, userId);
    const { interestIds } = parseInput(membershipSchema, {
      interestIds: isMember ? [...currentIds, id] : currentIds.filter((other) => other !== id),
    });
    await setUserInterests(transaction, userId, interestIds, context.clock.now());
    await publishEvents(transaction, [{ userId, event: { type: 'account.updated' } }]);
  });
  return getAccount(context, userId);
}
