import type { Message } from '../../src/modules/messages/schemas.js';
import type { Thread } from '../../src/modules/threads/schemas.js';
import type { MemberFields } from '../../dev/members.js';
import { createConnectedMember, type ConnectedMember, type TestMember } from './members.js';
import type { TestServer } from './test-server.js';

export type TextMessage = Extract<Message, { kind: 'text' }>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export async function insertFollow(server: TestServer, follower: TestMember, followee: TestMember) {
  await server.context.db
    .insertInto('follows')
    .values({ followerId: follower.id, followeeId: followee.id, createdAt: server.clock.now() })
    .execute();
}

export async function openThread(member: TestMember, partner: TestMember): Promise<string> {
  const { status, body } = await member.post<Thread>('/threads', { userId: partner.id });
  if (status !== 200) throw new Error(`POST /threads answered ${status} ${body.code}.`);
  return body.id;
}

/** Sends through the socket and returns the stored message. */
export async function sendDirectMessage(
  sender: ConnectedMember,
  threadId: string,
  body: string,
  references: { mediaKey?: string; replyToId?: string } = {},
): Promise<TextMessage> {
  const reply = await sender.socket.sendMessage({ threadId, body, ...references });
  if (reply.type === 'message.error' || reply.message.kind !== 'text') {
    throw new Error(`message.send answered ${JSON.stringify(reply)}.`);
  }
  return reply.message;
}

/** Two connected members and their empty thread. The recipient does not follow the sender. */
export async function createStrangerThread(
  server: TestServer,
  senderFields?: Partial<MemberFields>,
  recipientFields?: Partial<MemberFields>,
) {
  const [sender, recipient] = await Promise.all([
    createConnectedMember(server, senderFields),
    createConnectedMember(server, recipientFields),
  ]);
  return { sender, recipient, threadId: await openThread(sender, recipient) };
}

/** Like `createStrangerThread`, but the recipient follows the sender, so no request arises. */
export async function createThread(...parameters: Parameters<typeof createStrangerThread>) {
  const thread = await createStrangerThread(...parameters);
  await insertFollow(parameters[0], thread.recipient, thread.sender);
  return thread;
}

export async function getThread(member: TestMember, threadId: string): Promise<Thread> {
  return (await member.get<Thread>(`/threads/${threadId}`)).body;
}

export async function listThreadIds(member: TestMember, filter = 'all'): Promise<string[]> {
  const { body } = await member.get<Page<Thread>>(`/threads?filter=${filter}`);
  return body.items.map((thread) => thread.id);
}

export async function getHistory(member: TestMember, threadId: string, query = '') {
  const path = `/threads/${threadId}/messages?${query}`;
  return (await member.get<Page<Message> & { hasNewer: boolean }>(path)).body;
}

export async function getUnreadSummary(member: TestMember) {
  return (await member.get<{ unreadCount: number; requestCount: number }>('/threads/unread')).body;
}
