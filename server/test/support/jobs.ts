import { sql } from 'kysely';
import type { TestServer } from './test-server.js';

/** Runs the failed jobs again without waiting for their backoff. */
export async function retryFailedJobs(server: TestServer): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
  `.execute(server.context.db);
  await server.runJobs();
}
