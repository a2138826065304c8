import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockActiveUser } from '../../db/locks.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { publishEvents } from '../../realtime/publish.js';
import { getInterests } from '../interests/catalog.js';
import { listUserInterestIds, setUserInterests } from '../interests/membership.js';
import { attachMedia, detachMedia } from '../media/attachments.js';
import { loadMediaRefs } from '../media/refs.js';
import { createHandle } from '../people/pseudonyms.js';
import type { Account, ProfileChanges, ProfileInput } from './schemas.js';

const HANDLE_ATTEMPTS_PER_DIGIT = 2;

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const { db, config } = context;
  const [user, profile, interestIds] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'email', 'role'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst(),
    listUserInterestIds(db, userId),
  ]);
  const account = { ...user, supportEmail: config.SUPPORT_EMAIL };
  if (!profile) return { ...account, profile: null };
  const photo =
    (await loadMediaRefs(context, db, [profile.photoKey])).get(profile.photoKey) ?? null;
  return { ...account, profile: { ...profile, photo, interests: getInterests(interestIds) } };
}

function assertAdult(now: Date, birthYear: number, hasHadBirthday: boolean | undefined): void {
  const { minimumAgeYears } = LIMITS;
  const ageThisYear = now.getUTCFullYear() - birthYear;
  if (ageThisYear < minimumAgeYears) {
    throw new ApiError('underage', `birthYear: the user must be at least ${minimumAgeYears}`);
  }
  if (ageThisYear === minimumAgeYears && !hasHadBirthday) {
    throw new ApiError(
      'age_confirmation_required',
      `hasHadBirthday: must be true in the year that the user turns ${minimumAgeYears}`,
    );
  }
}

export async function applyProfileChanges(
  { clock }: Context,
  transaction: Transaction,
  userId: string,
  { interestIds, ...columns }: ProfileChanges,
): Promise<void> {
  const current = await transaction
    .selectFrom('profiles')
    .select('photoKey')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (columns.photoKey !== undefined && columns.photoKey !== current.photoKey) {
    if (columns.photoKey) await attachMedia(transaction, userId, [columns.photoKey], ['photo']);
    if (current.photoKey) await detachMedia(transaction, [current.photoKey]);
  }
  if (Object.keys(columns).length > 0) {
    await transaction.updateTable('profiles').set(columns).where('userId', '=', userId).execute();
  }
  if (interestIds) await setUserInterests(transaction, userId, interestIds, clock.now());
  await publishEvents(transaction, [{ userId, event: { type: 'account.updated' } }]);
}

/** Runs `change` under the user's lock, which excludes a concurrent edit or deletion. */
async function changeAccount(
  context: Context,
  userId: string,
  change: (transaction: Transaction) => Promise<void>,
): Promise<Account> {
  await context.db.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    await change(transaction);
  });
  return getAccount(context, userId);
}

async function upsertProfile(
  transaction: Transaction,
  columns: { userId: string; displayName: string; birthYear: number; termsAcceptedAt: Date },
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('profiles')
    .set({ birthYear: columns.birthYear })
    .where('userId', '=', columns.userId)
    .executeTakeFirstOrThrow();
  let isStored = numUpdatedRows > 0;
  for (let attemptIndex = 0; !isStored; attemptIndex++) {
    const anonymousHandle = createHandle(Math.floor(attemptIndex / HANDLE_ATTEMPTS_PER_DIGIT));
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('profiles')
      .values({ ...columns, anonymousHandle })
      .onConflict((conflict) => conflict.column('anonymousHandle').doNothing())
      .executeTakeFirstOrThrow();
    isStored = numInsertedOrUpdatedRows === 1n;
  }
}

export async function saveProfile(context: Context, userId: string, input: ProfileInput) {
  const { birthYear, hasHadBirthday, acceptedTerms, ...changes } = input;
  const now = context.clock.now();
  assertAdult(now, birthYear, hasHadBirthday);
  return changeAccount(context, userId, async (transaction) => {
    const { displayName } = changes;
    await upsertProfile(transaction, { userId, displayName, birthYear, termsAcceptedAt: now });
    await applyProfileChanges(context, transaction, userId, changes);
  });
}

export function updateProfile(context: Context, userId: string, changes: ProfileChanges) {
  return changeAccount(context, userId, (transaction) =>
    applyProfileChanges(context, transaction, userId, changes),
  );
}
