import { describe, expect, it } from 'vitest';
import type { Person } from '../../src/modules/people/person.js';
import type { Thread } from '../../src/modules/threads/schemas.js';
import { createConnectedMember, createMember, type TestMember } from '../support/members.js';
import { arrangeSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createThread,
  insertFollow,
  sendDirectMessage,
  type Page,
  type TextMessage,
} from '../support/threads.js';

const server = await setUpTestServer();

async function searchThreads(member: TestMember, query: string, cursor?: string | null) {
  const parameters = new URLSearchParams({ query, ...(cursor && { cursor }) }).toString();
  type Result = { thread: Thread; message: TextMessage | null };
  return (await member.get<Page<Result>>(`/threads/search?${parameters}`)).body;
}

async function listRecipients(member: TestMember, parameters = '') {
  type Recipient = { person: Person; isMatch: boolean };
  return (await member.get<Page<Recipient>>(`/threads/recipients?${parameters}`)).body;
}

describe('message search', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  const BODIES = ['100% sure', 'snake_case', `O'Neil said "hi"`, 'C:\\temp', '<b>x</b>', '李明'];
  for (const body of BODIES) await sendDirectMessage(sender, threadId, body);

  it.each([
    ['%', 0],
    ['0% SURE', 0],
    ['_', 1],
    [`'Neil said "`, 2],
    ['\\', 3],
    ['<b>', 4],
    ['李', 5],
  ])('finds only the message that contains %s', async (query, index) => {
    expect((await searchThreads(recipient, query)).items).toMatchObject([
      { thread: { id: threadId }, message: { body: BODIES[index], sequence: index + 1 } },
    ]);
  });

  it.each([' ', 'a\0'])('answers %j with an error that names the field', async (query) => {
    const { code, message } = await searchThreads(recipient, query);

    expect([code, message?.split(':')[0]]).toEqual(['invalid_input', 'query']);
  });

  it('pages newest first, with the name match only on the first page', async () => {
    const thread = await createThread(server, { displayName: 'Noodle fan', isAnonymous: false });
    for (let index = 0; index < 22; index++) {
      await sendDirectMessage(thread.sender, thread.threadId, 'Noodles?');
    }

    const first = await searchThreads(thread.recipient, 'noodle');
    const second = await searchThreads(thread.recipient, 'noodle', first.nextCursor);

    expect([...first.items, ...second.items].map((item) => item.message?.sequence)).toEqual([
      undefined,
      ...Array.from({ length: 22 }, (_, index) => 22 - index),
    ]);
  });
});

describe('name search', () => {
  it('finds an anonymous partner by handle and never by name', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sendDirectMessage(sender, threadId, 'Hello');

    expect((await searchThreads(recipient, sender.displayName)).items).toEqual([]);
    expect((await searchThreads(recipient, sender.handle)).items).toMatchObject([
      { thread: { id: threadId }, message: null },
    ]);
  });

  it('finds a match by name, whatever their anonymity setting', async () => {
    const viewer = await createConnectedMember(server);
    const match = await createConnectedMember(server, { displayName: 'Zoë' });
    const { threadId } = await arrangeSession(server, 'revealed', viewer, match);

    expect((await searchThreads(viewer, 'zoë')).items).toMatchObject([
      { thread: { id: threadId } },
    ]);
  });
});

describe('recipients', () => {
  it('are the matches and followees whom the viewer may message, each once', async () => {
    const viewer = await createConnectedMember(server);
    const match = await createConnectedMember(server, { dmPolicy: 'none' });
    const followee = await createMember(server);
    const closedFollowee = await createMember(server, { dmPolicy: 'matchesOnly' });
    await arrangeSession(server, 'revealed', viewer, match);
    await insertFollow(server, await createMember(server), viewer);
    for (const member of [match, closedFollowee, followee]) {
      server.clock.advance(1);
      await insertFollow(server, viewer, member);
    }

    expect((await listRecipients(viewer)).items).toMatchObject([
      { person: { name: followee.handle }, isMatch: false },
      { person: { name: match.displayName }, isMatch: true },
    ]);
  });

  it('are filtered by the visible name only', async () => {
    const viewer = await createMember(server);
    const named = await createMember(server, { displayName: 'Maya Lin', isAnonymous: false });
    await insertFollow(server, viewer, named);
    await insertFollow(
      server,
      viewer,
      await createMember(server, { displayName: 'Maya Lindqvist' }),
    );

    expect((await listRecipients(viewer, 'query=maya+lin')).items).toMatchObject([
      { person: { id: named.id } },
    ]);
  });

  it('come in pages', async () => {
    const viewer = await createMember(server);
    await Promise.all(
      Array.from({ length: 21 }, async () =>
        insertFollow(server, viewer, await createMember(server)),
      ),
    );

    const first = await listRecipients(viewer);
    const second = await listRecipients(viewer, `cursor=${first.nextCursor}`);

    expect(new Set([...first.items, ...second.items].map((item) => item.person.id)).size).toBe(21);
  });
});
