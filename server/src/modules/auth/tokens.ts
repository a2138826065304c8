import { createHash, randomBytes } from 'node:crypto';
import { addSeconds, SECONDS_PER_DAY } from '../../clock.js';
import type { Context } from '../../context.js';
import type { UserRole, UserStatus } from '../../db/schema.generated.js';
import type { Suspension } from '../../errors.js';
import { publishDisconnect } from '../../realtime/publish.js';

const TOKEN_LIFETIME_SECONDS = 365 * SECONDS_PER_DAY;

/** The signed-in user behind a request or socket. */
export interface Viewer {
  id: string;
  tokenId: string;
  role: UserRole;
  hasProfile: boolean;
  suspension: Suspension | null;
}

interface SuspensionColumns {
  status: UserStatus;
  suspendedUntil: Date | null;
  suspensionReason: string | null;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function getSuspension(context: Context, user: SuspensionColumns): Suspension | null {
  const hasExpired = user.suspendedUntil !== null && user.suspendedUntil <= context.clock.now();
  if (user.status !== 'suspended' || hasExpired) return null;
  return {
    reason: user.suspensionReason ?? 'other',
    endsAt: user.suspendedUntil?.toISOString() ?? null,
    contact: context.config.SUPPORT_EMAIL,
  };
}

export async function issueToken({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addSeconds(clock.now(), TOKEN_LIFETIME_SECONDS);
  await db
    .insertInto('authTokens')
    .values({ userId, tokenHash: hashToken(token), expiresAt })
    .execute();
  return token;
}

/** Returns the viewer of each token, in order, or undefined for a token that is not valid. */
export async function findViewers(context: Context, tokens: readonly string[]) {
  const tokenHashes = tokens.map(hashToken);
  const rows = await context.db
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['users.id', 'role', 'status', 'suspendedUntil', 'suspensionReason'])
    .select(['authTokens.id as tokenId', 'tokenHash', 'profiles.userId as profileId'])
    .where('tokenHash', 'in', tokenHashes)
    .where('expiresAt', '>', context.clock.now())
    .where('status', '!=', 'deleted')
    .execute();
  const viewers = new Map<string, Viewer>(
    rows.map((row) => [
      row.tokenHash,
      {
        id: row.id,
        tokenId: row.tokenId,
        role: row.role,
        hasProfile: row.profileId !== null,
        suspension: getSuspension(context, row),
      },
    ]),
  );
  return tokenHashes.map((tokenHash) => viewers.get(tokenHash));
}

export async function findViewer(context: Context, token: string): Promise<Viewer | undefined> {
  const [viewer] = await findViewers(context, [token]);
  return viewer;
}

/** Deletes the viewer's token, and with it that device's push registration and socket. */
export async function revokeToken({ db }: Context, viewer: Viewer): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('authTokens').where('id', '=', viewer.tokenId).execute();
    await publishDisconnect(transaction, {
      userId: viewer.id,
      tokenId: viewer.tokenId,
      reason: 'unauthorized',
    });
  });
}
