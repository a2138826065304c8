import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../src/clock.js';
import { enqueueJobs } from '../../src/jobs/job.js';
import { LIMITS } from '../../src/limits.js';
import { eraseUserJob } from '../../src/modules/deletion/erasure.js';
import { retentionJobs } from '../../src/modules/deletion/retention.js';
import { threadPushJob } from '../../src/modules/push/thread-pushes.js';
import { listMediaFiles, uploadPhoto } from '../support/media.js';
import { createMember } from '../support/members.js';
import { createPost } from '../support/posts.js';
import { createModerator, createReport, resolveReport, suspendMember } from '../support/safety.js';
import { advanceSession, createSession, fetchSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';

const TRANSCRIPT_SECONDS = LIMITS.recentSessionDays * SECONDS_PER_DAY;
const EVIDENCE_SECONDS = LIMITS.evidenceDays * SECONDS_PER_DAY;

const server = await setUpTestServer();
const { db } = server.context;

async function runRetentionAfter(seconds: number): Promise<void> {
  server.clock.advance(seconds);
  for (const job of retentionJobs) await enqueueJobs(db, job, [{}]);
  await server.runJobs();
}

async function hasFile(key: string): Promise<boolean> {
  return (await listMediaFiles(server)).some((path) => path.includes(key));
}

function listRows(table: 'signInCodes' | 'authTokens' | 'suspensionHolds') {
  return db.selectFrom(table).selectAll().execute();
}

describe('transcripts', () => {
  it('are erased 7 days after their session ended', async () => {
    const session = await createSession(server, 'active');
    const { first, sessionId } = session;
    await first.socket.sendMessage({ sessionId, body: 'Hello' });
    await advanceSession(server, session, 'ended');
    const listMessages = () =>
      db.selectFrom('messages').select('body').where('conversationId', '=', sessionId).execute();

    await runRetentionAfter(TRANSCRIPT_SECONDS - 1);
    expect(await listMessages()).toContainEqual({ body: 'Hello' });
    await runRetentionAfter(1);
    expect(await listMessages()).toEqual([]);
  });

  it("leave a revealed session's ice-breakers for its Common Card", async () => {
    const { first, sessionId } = await createSession(server, 'revealed');

    await runRetentionAfter(TRANSCRIPT_SECONDS);

    expect((await fetchSession(first, sessionId)).messages).not.toEqual([]);
  });
});

describe('uploads', () => {
  it('are erased after 24 hours unless attached', async () => {
    const member = await createMember(server);
    const [unattached, attached] = await Promise.all([uploadPhoto(member), uploadPhoto(member)]);
    await createPost(member, { mediaKeys: [attached.key] });

    await runRetentionAfter(SECONDS_PER_DAY - 1);
    expect(await hasFile(unattached.key)).toBe(true);
    await runRetentionAfter(1);
    expect([await hasFile(unattached.key), await hasFile(attached.key)]).toEqual([false, true]);
  });

  it('are kept as evidence until their report is both old and resolved', async () => {
    const [author, moderator] = await Promise.all([createMember(server), createModerator(server)]);
    const { key } = await uploadPhoto(author);
    const { id } = await createPost(author, { mediaKeys: [key] });
    const reportId = await createReport(server, moderator, { targetType: 'post', targetId: id });
    await author.delete(`/posts/${id}`);

    await runRetentionAfter(EVIDENCE_SECONDS);
    expect(await hasFile(key)).toBe(true);
    await resolveReport(moderator, reportId, 'dismiss');
    await runRetentionAfter(0);
    expect(await hasFile(key)).toBe(false);
  });
});

it('erases a sign-in code after an hour', async () => {
  await server.visitor.post('/auth/email/request', { email: 'ana@example.com' });

  await runRetentionAfter(SECONDS_PER_HOUR - 1);
  expect(await listRows('signInCodes')).toHaveLength(1);
  await runRetentionAfter(1);
  expect(await listRows('signInCodes')).toEqual([]);
});

it('erases expired tokens and suspension holds, but not a permanent hold', async () => {
  for (const action of ['suspendTemporarily', 'suspendPermanently'] as const) {
    const member = await createMember(server);
    await suspendMember(server, member, action);
    await member.delete('/me');
  }

  await runRetentionAfter(366 * SECONDS_PER_DAY);

  expect(await listRows('authTokens')).toEqual([]);
  expect(await listRows('suspensionHolds')).toMatchObject([{ suspendedUntil: null }]);
});

it('erases a push job that has no attempt left, but not such an erasure job', async () => {
  await enqueueJobs(db, threadPushJob, [{ userId: randomUUID(), threadId: randomUUID() }]);
  await enqueueJobs(db, eraseUserJob, [{ userId: randomUUID() }]);
  await sql`
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))
  `.execute(db);

  await runRetentionAfter(0);

  const { rows } = await sql`
    select task_identifier from graphile_worker.jobs where attempts >= max_attempts
  `.execute(db);
  expect(rows).toEqual([{ taskIdentifier: eraseUserJob.name }]);
});
