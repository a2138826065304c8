import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../dev/api-client.js';
import { createMemberAccount, type MemberFields } from '../../dev/members.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import { publishEvents } from '../../src/realtime/publish.js';
import type { TestServer } from './test-server.js';
import { connectSocket } from './test-socket.js';

export type TestMember = Awaited<ReturnType<typeof createMember>>;
export type ConnectedMember = Awaited<ReturnType<typeof createConnectedMember>>;

/** A signed-in member with a unique name and address, and an API client: `member.get('/me')`. */
export async function createMember(server: TestServer, overrides: Partial<MemberFields> = {}) {
  const suffix = randomUUID().slice(0, 8);
  const fields = {
    email: `member-${suffix}@example.com`,
    displayName: `Member ${suffix}`,
    interestSlugs: ['jazz', 'ramen', 'chess'],
    ...overrides,
  };
  const { id, profile } = await createMemberAccount(server.context, fields);
  const token = await issueToken(server.context, id);
  const { email, displayName } = fields;
  const handle = profile?.anonymousHandle ?? '';
  return { id, email, displayName, handle, token, ...createApiClient(server.url, token) };
}

export async function createConnectedMember(server: TestServer, overrides?: Partial<MemberFields>) {
  const member = await createMember(server, overrides);
  return { ...member, socket: await connectSocket(server.url, member.token) };
}

/** Waits until every event published so far has reached the member, to assert that one did not. */
export async function flushEvents(server: TestServer, { id, socket }: ConnectedMember) {
  const earlierPongs = new Set(socket.listEvents('pong'));
  await publishEvents(server.context.db, [{ userId: id, event: { type: 'pong' } }]);
  await socket.waitForEvent('pong', (event) => !earlierPongs.has(event));
}
