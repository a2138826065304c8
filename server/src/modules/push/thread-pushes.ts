import { sql } from 'kysely';
import { SECONDS_PER_DAY } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { repeatBatches } from '../../jobs/batches.js';
import { defineJob, enqueueJobs } from '../../jobs/job.js';
import type { Sweep } from '../../jobs/sweep.js';
import { loadPersons } from '../people/person.js';
import { canReceivePush } from './conditions.js';
import { threadPushSchema, type ThreadPush } from './schemas.js';

const BATCH_SIZE = 1000;

/** With exponential backoff, the last attempt comes after about half an hour. */
const MAX_ATTEMPT_COUNT = 8;

/** Keeps the pushes whose thread is still unread, open, accepted and not muted in any way. */
async function filterPendingPushes(db: Database, pushes: readonly ThreadPush[]) {
  const { rows } = await sql<ThreadPush & { partnerId: string }>`
    select thread_id, user_id, partner_id from unnest(
      ${pushes.map((push) => push.threadId)}::uuid[],
      ${pushes.map((push) => push.userId)}::uuid[]
    ) as push (thread_id, user_id)
    join thread_members using (thread_id, user_id)
    join profiles using (user_id)
    join conversations on conversations.id = thread_id
    where unread_count > 0 and is_open and not is_request and not is_muted
      and notifies_direct_messages and ${canReceivePush}
      and not exists (select from mutes where owner_id = push.user_id and target_id = partner_id)
  `.execute(db);
  return rows;
}

export const threadPushJob = defineJob({
  name: 'sendThreadPush',
  payloadSchema: threadPushSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(context, push) {
    const [pendingPush] = await filterPendingPushes(context.db, [push]);
    if (!pendingPush) return;
    const { userId, threadId, partnerId } = pendingPush;
    const getPerson = await loadPersons(context, userId, [partnerId], 'personal');
    await context.pushSender.send(userId, {
      title: getPerson(partnerId).name,
      body: 'Sent you a message',
      data: { kind: 'dm', threadId },
      timeToLiveSeconds: SECONDS_PER_DAY,
    });
  },
});

/** Turns one batch of due rows into jobs, and returns how many rows it claimed. */
function enqueueDuePushes({ db, clock }: Context): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const { rows } = await sql<ThreadPush>`
      with due as materialized (
        select thread_id, user_id from thread_members
        where push_due_at <= ${clock.now()}
        order by push_due_at limit ${BATCH_SIZE}
        for no key update skip locked
      )
      update thread_members set push_due_at = null from due
      where (thread_members.thread_id, thread_members.user_id) = (due.thread_id, due.user_id)
      returning due.*
    `.execute(transaction);
    if (rows.length === 0) return 0;
    await enqueueJobs(transaction, threadPushJob, await filterPendingPushes(transaction, rows));
    return rows.length;
  });
}

export const threadPushSweep: Sweep = {
  name: 'threadPushes',
  intervalMs: 1000,
  run: (context) => repeatBatches(BATCH_SIZE, () => enqueueDuePushes(context)),
};
