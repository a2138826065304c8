import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { publishEvents } from '../../src/realtime/publish.js';
import { createConnectedMember, createMember, flushEvents } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket, openSocket } from '../support/test-socket.js';

const server = await setUpTestServer();

it('answers a valid token with ready and the server time', async () => {
  const { socket } = await createConnectedMember(server);
  expect(socket.events).toEqual([{ type: 'ready', serverTime: server.clock.now().toISOString() }]);
});

it('closes with 4401 for an unknown token', async () => {
  const socket = await openSocket(server.url);
  socket.send({ type: 'auth', token: 'unknown' });
  expect(await socket.closeCode).toBe(4401);
});

it('closes a socket that sends another frame before auth', async () => {
  const socket = await openSocket(server.url);
  socket.send({ type: 'ping' });
  expect(await socket.closeCode).toBe(1008);
});

it.each([
  ['invalid JSON', '{', 1008],
  ['an unknown type', '{"type":"unknown"}', 1008],
  ['more than 64 KB', 'a'.repeat(64 * 1024 + 1), 1009],
])('closes only the socket that sends %s', async (_description, frame, expectedCode) => {
  const { socket, token } = await createConnectedMember(server);
  const otherSocket = await connectSocket(server.url, token);
  socket.webSocket.send(frame);
  expect(await socket.closeCode).toBe(expectedCode);
  otherSocket.send({ type: 'ping' });
  await expect(otherSocket.waitForEvent('pong')).resolves.toBeDefined();
});

it('keeps a socket that answered a heartbeat before it authenticated', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const otherProcess = await server.startProcess();
  onTestFinished(async () => {
    await otherProcess.stop();
    vi.useRealTimers();
  });
  const { token } = await createMember(server);
  const socket = await openSocket(otherProcess.url);
  vi.advanceTimersToNextTimer();
  await once(socket.webSocket, 'ping');
  socket.send({ type: 'auth', token });
  await socket.waitForEvent('ready');

  vi.advanceTimersToNextTimer();

  socket.send({ type: 'ping' });
  await expect(socket.waitForEvent('pong')).resolves.toBeDefined();
});

it('delivers an event to a socket on another process', async () => {
  const otherProcess = await server.startProcess();
  const member = await createMember(server);
  const socket = await connectSocket(otherProcess.url, member.token);
  await member.patch('/me/profile', { bio: 'Changed' });
  await expect(socket.waitForEvent('account.updated')).resolves.toBeDefined();
  await otherProcess.stop();
});

it('delivers, in order, more events than fit in one NOTIFY payload', async () => {
  const member = await createConnectedMember(server);
  const sequences = Array.from({ length: 300 }, (_, index) => index);
  await publishEvents(
    server.context.db,
    sequences.map((sequence) => ({
      userId: member.id,
      event: { type: 'dm.read', threadId: member.id, reader: 'me', sequence },
    })),
  );
  await flushEvents(server, member);
  expect(member.socket.listEvents('dm.read').map((event) => event.sequence)).toEqual(sequences);
});

it('closes sockets when the LISTEN connection ends, and accepts them again after it returns', async () => {
  const member = await createConnectedMember(server);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'quindi-listener'
  `.execute(server.context.db);
  expect(await member.socket.closeCode).toBe(1012);
  await vi.waitFor(async () => expect((await member.get('/ready')).status).toBe(200), 10_000);
});
