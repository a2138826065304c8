import { sql } from 'kysely';
import { z } from 'zod';
import { addSeconds, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../clock.js';
import type { Context } from '../../context.js';
import { repeatBatches } from '../../jobs/batches.js';
import { defineJob } from '../../jobs/job.js';
import { LIMITS } from '../../limits.js';
import { pushModule } from '../push/index.js';
import { getRecentCutoff } from '../sessions/queries.js';
import { eraseMedia } from './media-erasure.js';

const HOURLY = '17 * * * *';
const TRANSCRIPT_BATCH_SIZE = 500;
const UNATTACHED_UPLOAD_SECONDS = SECONDS_PER_DAY;
/** Longer than a code's lifetime, because the hourly limit per address counts expired codes. */
const SIGN_IN_CODE_SECONDS = SECONDS_PER_HOUR;

function defineRetentionJob(name: string, run: (context: Context) => Promise<void>) {
  return defineJob({ name, schedule: HOURLY, payloadSchema: z.object({}), run });
}

/** A revealed session has only its ice-breakers left, which its Common Card shows. */
async function eraseOldTranscripts({ db, clock }: Context): Promise<void> {
  const cutoff = getRecentCutoff(clock.now());
  await repeatBatches(TRANSCRIPT_BATCH_SIZE, async () => {
    const { rows } = await sql`
      with expired as (
        update sessions set is_transcript_erased = true
        where id in (
          select id from sessions where finished_at <= ${cutoff} and not is_transcript_erased
          limit ${TRANSCRIPT_BATCH_SIZE}
        )
        returning id, state
      ), erased as (
        delete from messages using expired
        where conversation_id = expired.id and expired.state = 'ended'
      )
      select id from expired
    `.execute(db);
    return rows.length;
  });
}

async function eraseExpiredRecords({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('signInCodes')
    .where('createdAt', '<=', addSeconds(now, -SIGN_IN_CODE_SECONDS))
    .execute();
  await db.deleteFrom('authTokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('suspensionHolds').where('suspendedUntil', '<=', now).execute();
  await db
    .deleteFrom('reportEvidence')
    .using('reports')
    .whereRef('reports.id', '=', 'reportEvidence.reportId')
    .where('reports.state', '!=', 'open')
    .where('reports.createdAt', '<=', addSeconds(now, -LIMITS.evidenceDays * SECONDS_PER_DAY))
    .execute();
}

function eraseUnattachedUploads(context: Context): Promise<void> {
  const cutoff = addSeconds(context.clock.now(), -UNATTACHED_UPLOAD_SECONDS);
  return eraseMedia(
    context,
    sql<boolean>`not is_attached and created_at <= ${cutoff}
      and not exists (select from report_evidence where media_keys @> array[media.key])`,
  );
}

/** The job queue keeps a job that has no attempt left, and a push job names its recipient. */
async function eraseFailedPushJobs({ db }: Context): Promise<void> {
  const jobNames = (pushModule.jobs ?? []).map((job) => job.name);
  await sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and task_identifier = any(${jobNames})
    ))
  `.execute(db);
}

export const retentionJobs = [
  defineRetentionJob('eraseOldTranscripts', eraseOldTranscripts),
  defineRetentionJob('eraseExpiredRecords', eraseExpiredRecords),
  defineRetentionJob('eraseUnattachedUploads', eraseUnattachedUploads),
  defineRetentionJob('eraseFailedPushJobs', eraseFailedPushJobs),
];
