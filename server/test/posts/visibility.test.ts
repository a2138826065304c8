import { describe, expect, it } from 'vitest';
import { getInterestId } from '../../dev/members.js';
import type { Person } from '../../src/modules/people/person.js';
import type { Profile } from '../../src/modules/people/schemas.js';
import type { Post } from '../../src/modules/posts/schemas.js';
import { uploadPhoto } from '../support/media.js';
import { createConnectedMember, type ConnectedMember } from '../support/members.js';
import { createPost, listPages } from '../support/posts.js';
import { arrangeSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { getThread, openThread, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();
const interestPath = `/interests/${getInterestId('jazz')}`;

type Relation = (viewer: ConnectedMember, author: ConnectedMember) => Promise<unknown>;

const RELATIONS = {
  stranger: () => Promise.resolve(),
  follower: (viewer, author) => viewer.put(`/users/${author.id}/follow`),
  match: (viewer, author) => arrangeSession(server, 'revealed', viewer, author),
  muter: (viewer, author) => viewer.put(`/users/${author.id}/mute`),
  blocker: (viewer, author) => viewer.post(`/users/${author.id}/block`),
  blocked: (viewer, author) => author.post(`/users/${viewer.id}/block`),
} satisfies Record<string, Relation>;

const SURFACES = [
  'feed',
  'interestPosts',
  'peopleHere',
  'profile',
  'profilePosts',
  'followers',
  'following',
  'thread',
] as const;

/** `name` includes the photo, `handle` has none, and `-` is absent. Columns follow SURFACES. */
const EXPECTED_APPEARANCES: [keyof typeof RELATIONS, 'anonymous' | 'named', string][] = [
  ['stranger', 'anonymous', 'handle handle handle handle handle handle handle handle'],
  ['follower', 'anonymous', 'handle handle handle handle handle handle handle handle'],
  ['match', 'anonymous', 'handle handle handle name handle handle handle name'],
  ['muter', 'anonymous', '- - handle handle - handle handle handle'],
  ['blocker', 'anonymous', '- - - - - - - handle'],
  ['blocked', 'anonymous', '- - - - - - - handle'],
  ['stranger', 'named', 'name name name name name name name name'],
  ['follower', 'named', 'name name name name name name name name'],
  ['match', 'named', 'name name name name name name name name'],
  ['muter', 'named', '- - name name - name name name'],
  ['blocker', 'named', '- - - - - - - name'],
  ['blocked', 'named', '- - - - - - - name'],
];

/** An author with a photo and a post, who is in both follow lists of `friend` and has a thread with `viewer`. */
async function arrangeAuthor(isAnonymous: boolean) {
  const [author, viewer, friend] = await Promise.all([
    createConnectedMember(server, { isAnonymous }),
    createConnectedMember(server),
    createConnectedMember(server),
  ]);
  const { key: photoKey } = await uploadPhoto(author);
  await author.patch('/me/profile', { photoKey });
  await createPost(author);
  await author.put(`/users/${friend.id}/follow`);
  await friend.put(`/users/${author.id}/follow`);
  const threadId = await openThread(viewer, author);
  await sendDirectMessage(viewer, threadId, 'Hello');
  return { author, viewer, friend, photoKey, threadId };
}

type Arrangement = Awaited<ReturnType<typeof arrangeAuthor>>;

async function fetchAuthorBySurface({ author, viewer, friend, threadId }: Arrangement) {
  async function findInList(path: string): Promise<Person | undefined> {
    if ((await viewer.get(path)).status === 404) return undefined;
    const items = (await listPages<Post | { person: Person }>(viewer, path)).flat();
    const persons = items.map((item) => ('author' in item ? item.author : item.person));
    return persons.find(({ id }) => id === author.id);
  }
  const profile = await viewer.get<Profile>(`/users/${author.id}`);
  return {
    feed: await findInList('/feed'),
    interestPosts: await findInList(`${interestPath}/posts`),
    peopleHere: await findInList(`${interestPath}/people`),
    profile: profile.status === 404 ? undefined : profile.body.person,
    profilePosts: await findInList(`/users/${author.id}/posts`),
    followers: await findInList(`/users/${friend.id}/followers`),
    following: await findInList(`/users/${friend.id}/following`),
    thread: (await getThread(viewer, threadId)).partner,
  };
}

function describeAppearance(person: Person | undefined, { author, photoKey }: Arrangement) {
  if (!person) return '-';
  if (person.name === author.displayName && person.photo?.key === photoKey) return 'name';
  if (person.name === author.handle && person.photo === null) return 'handle';
  return JSON.stringify(person);
}

describe('what a viewer sees of an author', () => {
  it.each(EXPECTED_APPEARANCES)(
    '%s viewer, %s author: %s',
    async (relation, setting, expectedRow) => {
      const arrangement = await arrangeAuthor(setting === 'anonymous');
      await RELATIONS[relation](arrangement.viewer, arrangement.author);

      const persons = await fetchAuthorBySurface(arrangement);

      const expectedAppearances = expectedRow.split(' ');
      expect(
        SURFACES.map((surface) => [surface, describeAppearance(persons[surface], arrangement)]),
      ).toEqual(SURFACES.map((surface, index) => [surface, expectedAppearances[index]]));
    },
  );

  it("sends a stranger neither an anonymous author's name nor photo in any response", async () => {
    const arrangement = await arrangeAuthor(true);

    await fetchAuthorBySurface(arrangement);

    const responseText = arrangement.viewer.responseTexts.join();
    expect(responseText).not.toContain(arrangement.author.displayName);
    expect(responseText).not.toContain(arrangement.photoKey);
  });

  it('shows the name on earlier posts once anonymity is turned off', async () => {
    const arrangement = await arrangeAuthor(true);

    await arrangement.author.patch('/me/profile', { isAnonymous: false });

    const { feed } = await fetchAuthorBySurface(arrangement);
    expect(describeAppearance(feed, arrangement)).toBe('name');
  });
});
