import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember, flushEvents, type TestMember } from '../support/members.js';
import {
  answerIcebreaker,
  arrangeSession,
  createSession,
  fetchSession,
  listIcebreakers,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

/** Runs a whole session with a new partner, and returns its ice-breakers. */
async function collectIcebreakers(member: TestMember, partnerInterestSlugs: string[]) {
  const partner = await createMember(server, { interestSlugs: partnerInterestSlugs });
  const { sessionId } = await arrangeSession(server, 'revealPending', partner, member);
  const icebreakers = listIcebreakers(await fetchSession(member, sessionId));
  await member.post(`/sessions/${sessionId}/leave`);
  return icebreakers;
}

it('acceptance 6: adds a second ice-breaker at 3 minutes, with both answers once both exist', async () => {
  const { first, second, sessionId } = await createSession(server, 'active');

  await server.advanceTime(180);
  await second.socket.waitForEvent('icebreaker', ({ message }) => message.sequence === 2);
  await answerIcebreaker(first, sessionId, true, 2);
  await answerIcebreaker(second, sessionId, false, 2);

  await first.socket.waitForEvent(
    'answer',
    ({ message }) => message.kind === 'icebreaker' && message.answers.partner === false,
  );
  const { message } = await second.socket.waitForEvent('answer');
  expect(message).toMatchObject({ position: 2, answers: { me: false, partner: true } });
});

it('gives the partner no sign of a lone answer', async () => {
  const { first, second, sessionId } = await createSession(server, 'active');
  const { messages } = await fetchSession(second, sessionId);

  await answerIcebreaker(first, sessionId, true);

  await flushEvents(server, second);
  expect(second.socket.listEvents('answer')).toEqual([]);
  expect((await fetchSession(second, sessionId)).messages).toEqual(messages);
});

it('keeps both of two simultaneous answers', async () => {
  const { first, second, sessionId } = await createSession(server, 'active');

  await Promise.all([first, second].map((member) => answerIcebreaker(member, sessionId, true)));

  const [icebreaker] = listIcebreakers(await fetchSession(first, sessionId));
  expect(icebreaker?.answers).toEqual({ me: true, partner: true });
});

it('accepts a repeated answer and rejects a changed one', async () => {
  const { first, sessionId } = await createSession(server, 'active');
  await answerIcebreaker(first, sessionId, false);

  expect((await answerIcebreaker(first, sessionId, false)).status).toBe(200);
  expect((await answerIcebreaker(first, sessionId, true)).body.code).toBe('already_answered');
});

it('rejects an answer to a question that was not asked', async () => {
  const { first, sessionId } = await createSession(server, 'active');

  const body = { icebreakerId: randomUUID(), answer: true };
  const response = await first.post(`/sessions/${sessionId}/answers`, body);

  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
});

it('rejects an answer after endsAt', async () => {
  const { first, sessionId } = await createSession(server, 'revealPending');

  expect((await answerIcebreaker(first, sessionId, true)).body.code).toBe('session_closed');
});

it('asks about every shared interest before it returns to one', async () => {
  const icebreakers = await collectIcebreakers(await createMember(server), [
    'jazz',
    'ramen',
    'chess',
  ]);

  const slugs = icebreakers.map(({ interest }) => interest?.slug);
  expect(slugs.slice(0, 3).sort()).toEqual(['chess', 'jazz', 'ramen']);
  expect(slugs[3]).toBeDefined();
});

it('falls back to general questions, never to an interest of one user', async () => {
  const icebreakers = await collectIcebreakers(await createMember(server), [
    'jazz',
    'hiking',
    'coffee',
  ]);

  const slugs = icebreakers.map(({ interest }) => interest?.slug ?? null);
  expect(slugs).toEqual(['jazz', 'jazz', null, null]);
});

it('avoids the questions that either user saw recently', async () => {
  const member = await createMember(server);

  const earlier = await collectIcebreakers(member, ['jazz', 'hiking', 'coffee']);
  const later = await collectIcebreakers(member, ['jazz', 'hiking', 'coffee']);

  expect(new Set([...earlier, ...later].map(({ question }) => question)).size).toBe(8);
});
