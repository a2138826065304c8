import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { defineJob, enqueueJobs } from '../../jobs/job.js';
import { LIMITS } from '../../limits.js';
import { canReceivePush } from './conditions.js';
import { sessionPushBatchSchema, sessionPushSchema, type SessionPushBatch } from './schemas.js';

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

/** SQL conditions: the notification is on, and the user has not acted on what it announces. */
const PENDING_CONDITIONS_BY_KIND = {
  match: sql<boolean>`notifies_matches and state in ('card', 'active') and not is_ready`,
  reveal: sql<boolean>`notifies_reveals and state = 'revealPending' and reveal_vote is null`,
};

/**
 * A mute of the partner's profile does not apply, since the missing notification would identify them.
 */
function selectRecipients(db: Database, { kind, sessionIds }: SessionPushBatch) {
  return db
    .selectFrom('sessionParticipants as participant')
    .innerJoin('sessions', 'sessions.id', 'participant.sessionId')
    .innerJoin('profiles', 'profiles.userId', 'participant.userId')
    .select(['participant.userId', 'participant.sessionId'])
    .where(isAnyOf('participant.sessionId', sessionIds))
    .where('isMuted', '=', false)
    .where(canReceivePush)
    .where(PENDING_CONDITIONS_BY_KIND[kind]);
}

export const sessionPushJob = defineJob({
  name: 'sendSessionPush',
  payloadSchema: sessionPushSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ db, pushSender }, { userId, sessionId, kind }) {
    const recipient = await selectRecipients(db, { kind, sessionIds: [sessionId] })
      .where('participant.userId', '=', userId)
      .executeTakeFirst();
    if (!recipient) return;
    await pushSender.send(userId, { ...CONTENT_BY_KIND[kind], data: { kind, sessionId } });
  },
});

/** Adds a job for each recipient, outside the transaction that holds the sessions' locks. */
export const sessionPushFanOutJob = defineJob({
  name: 'fanOutSessionPushes',
  payloadSchema: sessionPushBatchSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ db }, batch) {
    const recipients = await selectRecipients(db, batch).execute();
    const pushes = recipients.map((recipient) => ({ ...recipient, kind: batch.kind }));
    await enqueueJobs(db, sessionPushJob, pushes);
  },
});

/** Notifies the participants of the sessions once `transaction` commits. */
export async function enqueueSessionPushes(transaction: Transaction, batch: SessionPushBatch) {
  if (batch.sessionIds.length > 0) await enqueueJobs(transaction, sessionPushFanOutJob, [batch]);
}
