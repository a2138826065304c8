import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';

/** Durable background work. A failed job is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A cron expression, for a job that also runs periodically on one of the processes. */
  schedule?: string;
  maxAttemptCount?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Adds one job for each payload. Inside a transaction, the jobs exist only if it commits. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (${job.name}::text, payload, null, null, ${job.maxAttemptCount ?? null}::smallint,
        null, null, null)::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads)}) as payload
    ))
  `.execute(db);
}
