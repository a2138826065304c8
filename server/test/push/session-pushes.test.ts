import { expect, it } from 'vitest';
import type { MemberFields } from '../../dev/members.js';
import { createConnectedMember } from '../support/members.js';
import { advanceSession, arrangeSession } from '../support/sessions.js';
import { registerDevice, setUpPushServer } from './gateway.js';

const { server, gateway } = await setUpPushServer();

async function createMatch(fields?: Partial<MemberFields>) {
  const [first, second] = [
    await createConnectedMember(server, fields),
    await createConnectedMember(server),
  ];
  const token = await registerDevice(first);
  const session = await arrangeSession(server, 'card', first, second);
  return { ...session, token };
}

/** Takes the session to its reveal prompt, delivering pushes on the way. */
async function deliverUntilPrompt(match: Awaited<ReturnType<typeof createMatch>>) {
  await server.runJobs();
  await advanceSession(server, match, 'revealPending');
  await server.runJobs();
  return gateway.listNotifications(match.token);
}

const toPush = (kind: string) => ({ data: { body: { kind } } });

it('announces a match and the reveal prompt, with nothing about the partner', async () => {
  const match = await createMatch();
  const { sessionId, second } = match;

  const notifications = await deliverUntilPrompt(match);

  expect(notifications).toMatchObject([
    { data: { body: { kind: 'match', sessionId } } },
    { data: { body: { kind: 'reveal', sessionId } } },
  ]);
  for (const identifier of [second.id, second.displayName, second.handle]) {
    expect(JSON.stringify(notifications)).not.toContain(identifier);
  }
});

it.each([
  ['notifiesMatches', 'reveal'],
  ['notifiesReveals', 'match'],
])('with %s off, announces only the %s', async (toggle, kind) => {
  const match = await createMatch({ [toggle]: false });

  expect(await deliverUntilPrompt(match)).toMatchObject([toPush(kind)]);
});

it('announces nothing in a muted session', async () => {
  const match = await createMatch();

  await match.first.put(`/sessions/${match.sessionId}/mute`, { isMuted: true });

  expect(await deliverUntilPrompt(match)).toEqual([]);
});

it("ignores a mute of the partner's profile, which would identify them", async () => {
  const match = await createMatch();

  await match.first.put(`/users/${match.second.id}/mute`);

  expect(await deliverUntilPrompt(match)).toMatchObject([toPush('match'), toPush('reveal')]);
});

it('announces nothing once the session has ended', async () => {
  const match = await createMatch();
  await advanceSession(server, match, 'ended');

  await server.runJobs();

  expect(gateway.listNotifications(match.token)).toEqual([]);
});
