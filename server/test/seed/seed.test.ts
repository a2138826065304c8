import { beforeAll, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { PEOPLE, type PersonKey } from '../../dev/seed/people.js';
import { createEmailIdentity, signIn } from '../../src/modules/auth/service.js';
import { runMatchingRound } from '../../src/modules/matching/round.js';
import type { MatchStatus } from '../../src/modules/matching/schemas.js';
import type { Post } from '../../src/modules/posts/schemas.js';
import type { Thread } from '../../src/modules/threads/schemas.js';
import { setUpTestServer } from '../support/test-server.js';
import type { Page } from '../support/threads.js';

const SEED_TIMEOUT_MS = 60_000;

const server = await setUpTestServer();
beforeAll(() => seedDatabase(server.context), SEED_TIMEOUT_MS);

async function signInAs(key: PersonKey) {
  const { token } = await signIn(server.context, createEmailIdentity(PEOPLE[key].email));
  return createApiClient(server.url, token);
}

async function listItems<Item>(key: PersonKey, path: string): Promise<Item[]> {
  return (await (await signInAs(key)).get<Page<Item>>(path)).body.items;
}

it("puts every post layout on the first page of Mara's feed", async () => {
  const posts = await listItems<Post>('mara', '/feed');

  const layouts = posts.map(({ media }) => `${media.length} ${media[0]?.type ?? 'attachments'}`);

  expect(new Set(layouts)).toEqual(
    new Set(['0 attachments', '1 photo', '2 photo', '3 photo', '4 photo', '1 video', '1 voice']),
  );
});

it('gives Mara an unread match and a message request', async () => {
  const [newestThread] = await listItems<Thread>('mara', '/threads');

  expect(newestThread).toMatchObject({ origin: 'match', unreadCount: 2 });
  expect(await listItems('mara', '/threads?filter=requests')).toHaveLength(1);
});

it('gives the moderator two open reports', async () => {
  expect(await listItems('ines', '/moderation/reports')).toHaveLength(2);
});

it('lets Mara and Leo match each other', async () => {
  const [mara, leo] = await Promise.all([signInAs('mara'), signInAs('leo')]);
  await Promise.all([mara.post('/match-requests'), leo.post('/match-requests')]);

  server.clock.advance(5);
  await runMatchingRound(server.context);

  expect((await leo.get<MatchStatus>('/match-status')).body.liveSessionId).toBeTypeOf('string');
});
