import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { hashEmail } from '../../src/modules/auth/sign-in-codes.js';
import { retryFailedJobs } from '../support/jobs.js';
import { listMediaFiles, uploadPhoto, uploadVoiceNote } from '../support/media.js';
import { createConnectedMember, createMember } from '../support/members.js';
import { createPost } from '../support/posts.js';
import { createModerator, createReport, getReport } from '../support/safety.js';
import { advanceSession, arrangeSession, fetchSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { db } = server.context;

/** A member with data of every kind, and the strings that identify that data. */
async function createActiveMember() {
  const text = `text-${randomUUID()}`;
  const user = await createConnectedMember(server, { bio: text, isAnonymous: false });
  const [partner, stranger] = await Promise.all([
    createConnectedMember(server),
    createConnectedMember(server),
  ]);
  const [avatar, postPhoto, voiceNote, unattachedPhoto] = await Promise.all([
    uploadPhoto(user),
    uploadPhoto(user),
    uploadVoiceNote(user),
    uploadPhoto(user),
  ]);
  await server.visitor.post('/auth/email/request', { email: user.email });
  await user.patch('/me/profile', { photoKey: avatar.key });
  await user.put('/me/device-token', { token: text, platform: 'ios' });
  const post = await createPost(user, { body: text, mediaKeys: [postPhoto.key] });

  const ended = await arrangeSession(server, 'active', user, stranger);
  await user.socket.sendMessage({ sessionId: ended.sessionId, body: text });
  await advanceSession(server, ended, 'ended');
  await createReport(server, stranger, { targetType: 'session', targetId: ended.sessionId });

  const revealed = await arrangeSession(server, 'active', user, partner);
  const [icebreaker] = (await fetchSession(user, revealed.sessionId)).messages;
  await user.post(`/sessions/${revealed.sessionId}/answers`, { ...icebreaker, answer: true });
  await user.socket.sendMessage({ sessionId: revealed.sessionId, body: text });
  const { threadId } = await advanceSession(server, revealed, 'revealed');
  const message = await sendDirectMessage(user, threadId, text, { mediaKey: voiceNote.key });
  const reply = await sendDirectMessage(partner, threadId, 'A reply', { replyToId: message.id });
  await user.put(`/threads/${threadId}/messages/${reply.id}/reaction`, { emoji: '❤️' });

  await createReport(server, partner, { targetType: 'post', targetId: post.id });
  await createReport(server, partner, { targetType: 'user', targetId: user.id });
  const target = { targetType: 'message', targetId: reply.id } as const;
  const ownReportId = await createReport(server, user, { ...target, note: text });
  await user.put(`/users/${partner.id}/follow`);
  await partner.put(`/users/${user.id}/follow`);
  await partner.put(`/users/${user.id}/mute`);
  await user.post(`/users/${(await createMember(server)).id}/block`);

  const mediaKeys = [avatar, postPhoto, voiceNote, unattachedPhoto].map((media) => media.key);
  const emailHash = hashEmail(server.context, user.email);
  const traces = [user.displayName, user.handle, user.email, emailHash, text, ...mediaKeys];
  // Reactions and ice-breaker answers are JSON records keyed by user id.
  return { user, ownReportId, traces: [...traces, `"${user.id}": true`, `"${user.id}": "❤️"`] };
}

/** The content of every table of every schema, and the names of all media files, by location. */
async function dumpStorage(): Promise<[location: string, content: string][]> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_schema || '.' || table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
  `.execute(db);
  const tableDumps = tables.map(async ({ name }): Promise<[string, string]> => {
    const { rows } = await sql<{ json: string }>`
      select to_jsonb(stored)::text as json from ${sql.raw(name)} as stored
    `.execute(db);
    return [name, rows.map((row) => row.json).join()];
  });
  return [...(await Promise.all(tableDumps)), ['files', (await listMediaFiles(server)).join()]];
}

async function findLocations(traces: string[]): Promise<string[]> {
  const dumps = await dumpStorage();
  return dumps
    .filter(([, content]) => traces.some((trace) => content.includes(trace)))
    .map(([location]) => location.replace('public.', ''))
    .sort();
}

/** Runs `action` while every write to `table` fails, as if the process died at that statement. */
async function runWithFailingTable(table: string, action: () => Promise<void>): Promise<void> {
  await sql`
    create function fail_write() returns trigger language plpgsql as 'begin raise division_by_zero; end';
    create trigger fail_write before update or delete on ${sql.table(table)} execute function fail_write();
  `.execute(db);
  await action();
  await sql`drop function fail_write cascade`.execute(db);
}

it("acceptance 11: no table or file keeps the user's name, address, texts or media", async () => {
  const { user, traces } = await createActiveMember();
  for (const trace of traces) expect(await findLocations([trace]), trace).not.toEqual([]);

  await user.delete('/me');
  await server.runJobs();

  expect(await findLocations(traces)).toEqual([]);
});

it("keeps the user's id only in the empty rows that others' records refer to", async () => {
  const { user } = await createActiveMember();

  await user.delete('/me');
  await server.runJobs();

  const locations = await findLocations([user.id]);
  expect(locations.filter((name) => !['rate_limits', 'socket_connections'].includes(name))).toEqual(
    ['conversations', 'messages', 'reports', 'session_participants', 'thread_members', 'users'],
  );
});

it.each(['messages', 'reports', 'follows', 'profiles', 'media'])(
  'finishes an erasure that was interrupted at %s',
  async (table) => {
    const { user, traces } = await createActiveMember();
    await user.delete('/me');
    await runWithFailingTable(table, server.runJobs);
    expect(await findLocations(traces)).not.toEqual([]);

    await retryFailedJobs(server);

    expect(await findLocations(traces)).toEqual([]);
  },
);

it("keeps the user's report on someone else open, with that person's messages", async () => {
  const { user, ownReportId } = await createActiveMember();

  await user.delete('/me');
  await server.runJobs();

  const report = await getReport(await createModerator(server), ownReportId);
  expect(report).toMatchObject({ state: 'open', note: null });
  expect(report.evidence.filter((item) => item.author)).toMatchObject([{ body: 'A reply' }]);
});
