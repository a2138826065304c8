import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import { defineJob, enqueueJobs } from '../../jobs/job.js';
import { LIMITS } from '../../limits.js';
import { canReceivePush } from './conditions.js';
import { sessionPushSchema, type SessionPush } from './schemas.js';

/** With exponential backoff, later attempts would come after the reveal prompt has closed. */
const MAX_ATTEMPT_COUNT = 5;

const CONTENT_BY_KIND = {
  match: {
    title: 'You have a match',
    body: 'Someone who shares your interests is ready to chat.',
    timeToLiveSeconds: LIMITS.sessionDurationSeconds,
  },
  reveal: {
    title: 'Reveal profile?',
    body: 'Your chat is over. Decide whether to keep talking.',
    timeToLiveSeconds: LIMITS.revealTimeoutSeconds,
  },
};

/**
 * A mute of the partner's profile does not apply, since the missing notification would identify them.
 */
function selectEnabledPushes(pushes: readonly SessionPush[]) {
  return sql<SessionPush>`
    select push.* from unnest(
      ${pushes.map((push) => push.userId)}::uuid[],
      ${pushes.map((push) => push.sessionId)}::uuid[],
      ${pushes.map((push) => push.kind)}::text[]
    ) as push (user_id, session_id, kind)
    join session_participants using (session_id, user_id)
    join profiles using (user_id)
    where not is_muted and ${canReceivePush}
      and case push.kind when 'match' then notifies_matches else notifies_reveals end
  `;
}

/** The notification is enabled, and the user has not yet acted on what it announces. */
async function isPushPending(db: Database, push: SessionPush): Promise<boolean> {
  const { rows } = await sql`
    select from (${selectEnabledPushes([push])}) as push
    join session_participants using (session_id, user_id)
    join sessions on sessions.id = session_id
    where case push.kind
      when 'match' then state in ('card', 'active') and not is_ready
      else state = 'revealPending' and reveal_vote is null
    end
  `.execute(db);
  return rows.length > 0;
}

export const sessionPushJob = defineJob({
  name: 'send-session-push',
  payloadSchema: sessionPushSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ db, pushSender }, push) {
    if (!(await isPushPending(db, push))) return;
    const { userId, sessionId, kind } = push;
    await pushSender.send(userId, { ...CONTENT_BY_KIND[kind], data: { kind, sessionId } });
  },
});

/** Enqueues those of `pushes` that can be delivered. Call it after writing the participants. */
export async function enqueueSessionPushes(
  transaction: Transaction,
  pushes: readonly SessionPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  const { rows } = await selectEnabledPushes(pushes).execute(transaction);
  await enqueueJobs(transaction, sessionPushJob, rows);
}
