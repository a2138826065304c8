import { expect, it } from 'vitest';
import { flushEvents } from '../support/members.js';
import {
  advanceSession,
  answerIcebreaker,
  castVote,
  createSession,
  fetchSession,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { getHistory, getThread, listThreadIds } from '../support/threads.js';

const server = await setUpTestServer();

const MESSAGE = { clientMessageId: 'greeting', body: 'Hello there' };

async function revealAfterOneMessage() {
  const session = await createSession(server, 'active');
  await session.first.socket.sendMessage({ sessionId: session.sessionId, ...MESSAGE });
  await answerIcebreaker(session.first, session.sessionId, true);
  await answerIcebreaker(session.second, session.sessionId, true);
  return { ...session, ...(await advanceSession(server, session, 'revealed')) };
}

function listConversationIdsWithMessage(senderId: string) {
  return server.context.db
    .selectFrom('messages')
    .select('conversationId')
    .where('senderId', '=', senderId)
    .execute();
}

it('acceptance 4: gives both users a thread with the transcript and real profiles on two Yes votes', async () => {
  const { first, second, threadId } = await revealAfterOneMessage();

  for (const [member, partner] of [
    [first, second],
    [second, first],
  ] as const) {
    expect((await member.socket.waitForEvent('session.revealed')).threadId).toBe(threadId);
    expect(await listThreadIds(member)).toEqual([threadId]);
    expect(await getThread(member, threadId)).toMatchObject({
      origin: 'match',
      partner: { id: partner.id, name: partner.displayName },
    });
    const { items } = await getHistory(member, threadId);
    expect(items).toContainEqual(expect.objectContaining({ body: MESSAGE.body }));
  }
});

it('acceptance 5: ends the session for both and creates no thread on one No', async () => {
  const { first, second, sessionId } = await createSession(server, 'revealPending');

  await castVote(second, sessionId, false);

  for (const member of [first, second]) {
    await member.socket.waitForEvent('session.ended');
    expect(await fetchSession(member, sessionId)).toMatchObject({ state: 'ended', messages: [] });
    expect(await listThreadIds(member)).toEqual([]);
  }
});

it('ends after 120 s without a second vote', async () => {
  const { first, sessionId } = await createSession(server, 'revealPending');
  await castVote(first, sessionId, true);

  await server.advanceTime(119.999);
  expect((await fetchSession(first, sessionId)).state).toBe('revealPending');
  await server.advanceTime(0.001);

  await first.socket.waitForEvent('session.ended');
});

it("shows a vote only on the voter's devices", async () => {
  const { first, second, sessionId } = await createSession(server, 'revealPending');
  const otherDevice = await connectSocket(server.url, first.token);
  await flushEvents(server, second);
  const partnerView = await fetchSession(second, sessionId);

  await castVote(first, sessionId, true);

  expect((await otherDevice.waitForEvent('reveal.vote')).reveal).toBe(true);
  await flushEvents(server, second);
  expect(second.socket.listEvents('reveal.vote')).toEqual([]);
  expect(await fetchSession(second, sessionId)).toEqual(partnerView);
});

it.each(['card', 'active'] as const)('rejects a vote in the %s state', async (state) => {
  const { first, sessionId } = await createSession(server, state);

  const response = await castVote(first, sessionId, true);

  expect(response).toMatchObject({ status: 409, body: { code: 'session_closed' } });
});

it('rejects a changed vote', async () => {
  const { first, sessionId } = await createSession(server, 'revealPending');
  await castVote(first, sessionId, true);

  expect((await castVote(first, sessionId, false)).body.code).toBe('already_voted');
});

it('answers a repeated Yes with the revealed session', async () => {
  const { second, sessionId, threadId } = await createSession(server, 'revealed');

  const { body } = await castVote(second, sessionId, true);

  expect(body).toMatchObject({ state: 'revealed', threadId });
});

it('stays revealed after a late Leave', async () => {
  const { first, sessionId } = await createSession(server, 'revealed');

  expect((await first.post(`/sessions/${sessionId}/leave`)).body).toMatchObject({
    state: 'revealed',
  });
});

it('keeps the answered ice-breakers for the Common Card of a revealed session', async () => {
  const { first, sessionId } = await revealAfterOneMessage();

  const { messages } = await fetchSession(first, sessionId);

  expect(messages.map(({ kind }) => kind)).toEqual(Array(4).fill('icebreaker'));
  expect(messages[0]).toMatchObject({ answers: { me: true, partner: true } });
});

it("keeps a message's only copy in the thread, even after a late retry", async () => {
  const { first, sessionId, threadId } = await revealAfterOneMessage();

  await first.socket.sendMessage({ sessionId, ...MESSAGE });

  expect(await listConversationIdsWithMessage(first.id)).toEqual([{ conversationId: threadId }]);
});
