import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/clock.js';
import { createMember, flushEvents } from '../support/members.js';
import { arrangeSession, createSession, fetchSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import type { Page } from '../support/threads.js';

const server = await setUpTestServer();

describe('the card', () => {
  it('tells the partner who is ready, and waits for them', async () => {
    const { first, second, sessionId } = await createSession(server, 'card');

    const { body } = await first.post(`/sessions/${sessionId}/start`);

    expect(body).toMatchObject({ state: 'card', ready: { me: true, partner: false } });
    expect((await second.socket.waitForEvent('session.ready')).participant).toBe('partner');
  });

  it('starts 900 s of chat once both are ready', async () => {
    const { first } = await createSession(server, 'active');

    const { startedAt, endsAt } = await first.socket.waitForEvent('session.start');

    expect(startedAt).toBe(server.clock.now().toISOString());
    expect(Date.parse(endsAt) - Date.parse(startedAt)).toBe(900_000);
  });

  it('starts by itself after 30 s', async () => {
    const { first, sessionId } = await createSession(server, 'card');

    await server.advanceTime(29.999);
    expect((await fetchSession(first, sessionId)).state).toBe('card');
    await server.advanceTime(0.001);

    const { startedAt } = await first.socket.waitForEvent('session.start');
    expect(startedAt).toBe(server.clock.now().toISOString());
  });

  it('rejects a message', async () => {
    const { first, sessionId } = await createSession(server, 'card');

    const reply = await first.socket.sendMessage({ sessionId, body: 'Too early' });

    expect(reply).toMatchObject({ type: 'message.error', code: 'session_closed' });
  });
});

describe('the chat', () => {
  it('acceptance 3: locks the input and prompts both users after 15 minutes', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');
    await server.advanceTime(899.999);
    const lastReply = await first.socket.sendMessage({ sessionId, body: 'Just in time' });

    await server.advanceTime(0.001);

    expect(lastReply.type).toBe('message.ack');
    for (const { socket } of [first, second]) {
      const { revealEndsAt } = await socket.waitForEvent('reveal.prompt');
      expect(Date.parse(revealEndsAt) - server.clock.now().getTime()).toBe(120_000);
      const reply = await socket.sendMessage({ sessionId, body: 'Too late' });
      expect(reply).toMatchObject({ type: 'message.error', code: 'session_closed' });
    }
  });

  it("acceptance 9: ends on a block and rejects the blocked user's message", async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await first.post(`/sessions/${sessionId}/block`);
    const reply = await second.socket.sendMessage({ sessionId, body: 'Hello?' });

    expect(reply).toMatchObject({ type: 'message.error', code: 'session_closed' });
    expect((await fetchSession(second, sessionId)).state).toBe('ended');
    await second.socket.waitForEvent('session.ended');
  });

  it('hides the transcript from both users after one leaves', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');
    await first.socket.sendMessage({ sessionId, body: 'Bye' });

    const { body } = await first.post(`/sessions/${sessionId}/leave`);

    expect(body).toMatchObject({ state: 'ended', messages: [] });
    expect(await fetchSession(second, sessionId)).toMatchObject({ state: 'ended', messages: [] });
  });

  it('runs on while the partner is disconnected, and reports it', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await second.socket.close();
    await first.socket.waitForEvent('session.presence', (event) => !event.isPartnerConnected);

    const session = await fetchSession(first, sessionId);
    expect(session).toMatchObject({ state: 'active', isPartnerConnected: false });
  });

  it("shows a mute only on its author's devices", async () => {
    const { first, second, sessionId } = await createSession(server, 'active');
    const otherDevice = await connectSocket(server.url, first.token);

    const { body } = await first.put(`/sessions/${sessionId}/mute`, { isMuted: true });

    expect(body).toMatchObject({ isMuted: true });
    expect((await otherDevice.waitForEvent('session.muted')).isMuted).toBe(true);
    await flushEvents(server, second);
    expect(second.socket.listEvents('session.muted')).toEqual([]);
    expect((await fetchSession(second, sessionId)).isMuted).toBe(false);
  });
});

describe('an outsider', () => {
  it.each([
    ['GET', '', undefined],
    ['POST', '/start', undefined],
    ['POST', '/answers', { icebreakerId: randomUUID(), answer: true }],
    ['POST', '/reveal', { reveal: false }],
    ['POST', '/leave', undefined],
    ['PUT', '/mute', { isMuted: true }],
  ])('gets the 404 of an unknown session from %s /sessions/{id}%s', async (method, path, body) => {
    const { first, sessionId } = await createSession(server, 'active');
    const outsider = await createMember(server);

    const response = await outsider.request(method, `/sessions/${sessionId}${path}`, body);

    expect(response.status).toBe(404);
    expect(response).toEqual(
      await outsider.request(method, `/sessions/${randomUUID()}${path}`, body),
    );
    expect((await fetchSession(first, sessionId)).state).toBe('active');
  });
});

describe('Recent chats', () => {
  it('pages newest first', async () => {
    const member = await createMember(server);
    const partners = await Promise.all(Array.from({ length: 22 }, () => createMember(server)));
    const expectedIds: string[] = [];
    for (const partner of partners) {
      const { sessionId } = await arrangeSession(server, 'card', member, partner);
      await member.post(`/sessions/${sessionId}/leave`);
      expectedIds.unshift(sessionId);
      server.clock.advance(1);
    }

    const { body: page } = await member.get<Page<{ id: string }>>('/sessions');
    const { body: lastPage } = await member.get<typeof page>(`/sessions?cursor=${page.nextCursor}`);

    expect([...page.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('drops a session after 7 days', async () => {
    const { first } = await createSession(server, 'card');

    server.clock.advance(7 * SECONDS_PER_DAY - 1);
    expect((await first.get('/sessions')).body).toMatchObject({ items: [{ state: 'ended' }] });
    server.clock.advance(1);
    expect((await first.get('/sessions')).body).toMatchObject({ items: [] });
  });

  it('marks a session block for its author only', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await first.post(`/sessions/${sessionId}/block`);

    expect((await first.get('/sessions')).body).toMatchObject({ items: [{ isBlockedByMe: true }] });
    expect((await second.get('/sessions')).body).toMatchObject({
      items: [{ isBlockedByMe: false }],
    });
  });
});
