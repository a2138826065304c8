import { randomUUID } from 'node:crypto';
import { addSeconds } from '../../src/clock.js';
import type { Context } from '../../src/context.js';
import { repeatSweep, type Sweep } from '../../src/jobs/sweep.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import { getInterests } from '../../src/modules/interests/catalog.js';
import { loadSearchers } from '../../src/modules/matching/queries.js';
import { createMemberAccount } from '../members.js';
import type { DemoPartnerSwitch } from '../routes.js';
import { connectDemoClient, type DemoClientOptions } from './client.js';
import { DEMO_BIO, DEMO_DISPLAY_NAME } from './script.js';

const LONE_SEARCH_SECONDS = 10;
const SHARED_INTEREST_MAX_COUNT = 4;
const TYPING_DURATION_MS = 1500;
const EMAIL_PREFIX = 'demo-partner-';

function selectDemoUsers({ db }: Context) {
  return db
    .selectFrom('users')
    .select('users.id')
    .where('email', 'like', `${EMAIL_PREFIX}%`)
    .where('status', '=', 'active');
}

/** Each search gets a new account, because a pair that has met is excluded for 7 days. */
async function joinSearch(
  context: Context,
  interestIds: readonly string[],
  options: DemoClientOptions,
): Promise<void> {
  const { id } = await createMemberAccount(context, {
    email: `${EMAIL_PREFIX}${randomUUID()}@quindi.example`,
    displayName: DEMO_DISPLAY_NAME,
    bio: DEMO_BIO,
    isAnonymous: false,
    interestSlugs: getInterests(interestIds)
      .slice(0, SHARED_INTEREST_MAX_COUNT)
      .map(({ slug }) => slug),
  });
  await connectDemoClient(await issueToken(context, id), options).startSearch();
}

export function createDemoPartnerSweep(
  demoPartner: DemoPartnerSwitch,
  options: DemoClientOptions,
): Sweep {
  return {
    name: 'demoPartner',
    intervalMs: 500,
    async run(context) {
      if (!demoPartner.isEnabled) return;
      const now = context.clock.now();
      const searchers = await loadSearchers(context.db, now);
      const [oldest] = searchers;
      if (!oldest || oldest.createdAt > addSeconds(now, -LONE_SEARCH_SECONDS)) return;
      // One searches at a time, so that two demo partners never meet each other.
      const searchingDemoUser = await selectDemoUsers(context)
        .where(
          'id',
          'in',
          searchers.map(({ userId }) => userId),
        )
        .executeTakeFirst();
      if (!searchingDemoUser) await joinSearch(context, oldest.interestIds, options);
    },
  };
}

/** Reconnects the demo partners of earlier runs, then watches for lone searches until exit. */
export async function startDemoPartner(
  context: Context,
  baseUrl: string,
  demoPartner: DemoPartnerSwitch,
): Promise<void> {
  const options: DemoClientOptions = {
    baseUrl,
    typingDurationMs: TYPING_DURATION_MS,
    onError: (error) => context.logger.warn({ error }, 'Demo partner failed'),
  };
  const earlierUsers = await selectDemoUsers(context)
    .innerJoin('sessionParticipants', 'sessionParticipants.userId', 'users.id')
    .innerJoin('sessions', 'sessions.id', 'sessionParticipants.sessionId')
    .where('state', '!=', 'ended')
    .execute();
  for (const { id } of earlierUsers) connectDemoClient(await issueToken(context, id), options);
  const sweep = createDemoPartnerSweep(demoPartner, options);
  void repeatSweep(context, sweep, new AbortController().signal);
}
