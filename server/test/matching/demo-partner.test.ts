import { afterEach, expect, it, vi } from 'vitest';
import { createDemoPartnerSweep } from '../../dev/demo-partner/index.js';
import { createConnectedMember, type ConnectedMember } from '../support/members.js';
import { answerIcebreaker, castVote, fetchMatchStatus, requestMatch } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { getThread, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();

// Expires the searches that a test left open.
afterEach(() => server.advanceTime(60));

/** Searches alone for `seconds`, lets the demo partner look, and returns the session's id, if any. */
async function searchAlone(member: ConnectedMember, seconds: number, isEnabled = true) {
  const options = { baseUrl: server.url, typingDurationMs: 0, onError: vi.fn() };
  await requestMatch(member);
  await server.advanceTime(seconds);
  await createDemoPartnerSweep({ isEnabled }, options).run(server.context);
  await server.advanceTime(0);
  return (await fetchMatchStatus(member)).liveSessionId;
}

it('takes one person from a lone search to a conversation in the thread', async () => {
  const member = await createConnectedMember(server);
  const { socket } = member;
  const sessionId = (await searchAlone(member, 10)) ?? '';

  await member.post(`/sessions/${sessionId}/start`);
  const greeting = await socket.waitForEvent('message');
  expect(JSON.stringify(greeting.message)).toContain('demo partner');

  await answerIcebreaker(member, sessionId, true);
  await socket.waitForEvent(
    'answer',
    ({ message }) => message.kind === 'icebreaker' && message.answers.partner !== null,
  );
  await socket.sendMessage({ sessionId, body: 'Hello' });
  await socket.waitForEvent('message', ({ message }) => message.id !== greeting.message.id);

  await server.advanceTime(900);
  await castVote(member, sessionId, true);
  const { threadId } = await socket.waitForEvent('session.revealed');
  expect((await getThread(member, threadId)).partner.name).toBe('Demo partner');

  await socket.waitForEvent('dm.message');
  const { sequence } = await sendDirectMessage(member, threadId, 'Still there?');
  await socket.waitForEvent('dm.message', ({ message }) => message.sequence > sequence);
});

it('joins the same person a second time within 7 days', async () => {
  const member = await createConnectedMember(server);
  await member.post(`/sessions/${await searchAlone(member, 10)}/leave`);

  expect(await searchAlone(member, 10)).not.toBeNull();
});

it('does not join a search that is under 10 s old', async () => {
  expect(await searchAlone(await createConnectedMember(server), 9)).toBeNull();
});

it('does not join while it is switched off', async () => {
  expect(await searchAlone(await createConnectedMember(server), 10, false)).toBeNull();
});
