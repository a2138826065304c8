import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getInterestId } from '../../dev/members.js';
import type { Account } from '../../src/modules/account/schemas.js';
import { catalogInterests } from '../../src/modules/interests/catalog.js';
import type { Person } from '../../src/modules/people/person.js';
import { createMember, type TestMember } from '../support/members.js';
import { createPost, listPages, listPostIds } from '../support/posts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

const getMembershipPath = (slug: string) => `/me/interests/${getInterestId(slug)}`;

async function getMemberCount(viewer: TestMember, slug: string): Promise<number> {
  const { body } = await viewer.get<{ memberCount: number }>(`/interests/${getInterestId(slug)}`);
  return body.memberCount;
}

describe('membership', () => {
  it('counts a member once for repeated joins', async () => {
    const member = await createMember(server);

    await Promise.all([1, 2, 3].map(() => member.put(getMembershipPath('mahjong'))));

    expect(await getMemberCount(member, 'mahjong')).toBe(1);
  });

  it('removes the interest from the profile and the count on leave', async () => {
    const member = await createMember(server, { interestSlugs: ['jazz', 'ramen', 'tea', 'sauna'] });

    const { body } = await member.delete<Account>(getMembershipPath('sauna'));

    expect(body.profile?.interests.map(({ slug }) => slug).sort()).toEqual([
      'jazz',
      'ramen',
      'tea',
    ]);
    expect(await getMemberCount(member, 'sauna')).toBe(0);
  });

  it("adds the interest's earlier posts to the feed on join", async () => {
    const [member, author] = await Promise.all([createMember(server), createMember(server)]);
    const { id } = await createPost(author, { interestIds: [getInterestId('golf')] });

    await member.put(getMembershipPath('golf'));

    expect(await listPostIds(member)).toContain(id);
  });

  it('keeps 3 interests under concurrent leaves', async () => {
    const interestSlugs = ['jazz', 'ramen', 'tea', 'chess'];
    const member = await createMember(server, { interestSlugs });

    const responses = await Promise.all(
      interestSlugs.map((slug) => member.delete(getMembershipPath(slug))),
    );

    expect(responses.filter(({ body }) => body.code === 'too_few_interests')).toHaveLength(3);
  });

  it('rejects a 21st interest', async () => {
    const interestSlugs = catalogInterests.slice(0, 20).map(({ slug }) => slug);
    const member = await createMember(server, { interestSlugs });

    const response = await member.put(getMembershipPath('yoga'));

    expect(response).toMatchObject({ status: 422, body: { code: 'too_many_interests' } });
  });
});

describe('interest page', () => {
  it('lists only the posts tagged with the interest, also to a non-member', async () => {
    const member = await createMember(server);
    const { id } = await createPost(member, { interestIds: [getInterestId('origami')] });
    await createPost(member);

    expect(await listPostIds(member, `/interests/${getInterestId('origami')}/posts`)).toEqual([id]);
  });

  it('pages people by join time alone, without their interests', async () => {
    const viewer = await createMember(server);
    const expectedEntries = [];
    for (let index = 0; index < 22; index++) {
      const otherSlugs = index % 2 === 0 ? ['jazz', 'ramen'] : ['tea', 'wine'];
      const { id, handle } = await createMember(server, { interestSlugs: ['lego', ...otherSlugs] });
      const person = { id, name: handle, appearance: 'anonymous', photo: null };
      expectedEntries.unshift({ person, isFollowing: false });
      server.clock.advance(1);
    }

    const pages = await listPages<{ person: Person }>(
      viewer,
      `/interests/${getInterestId('lego')}/people`,
    );

    expect(pages).toEqual([expectedEntries.slice(0, 20), expectedEntries.slice(20)]);
  });

  it.each([
    ['GET', '/interests/{id}'],
    ['GET', '/interests/{id}/posts'],
    ['GET', '/interests/{id}/people'],
    ['PUT', '/me/interests/{id}'],
    ['DELETE', '/me/interests/{id}'],
  ])('answers %s %s with 404 for an unknown id', async (method, path) => {
    const member = await createMember(server);

    expect((await member.request(method, path.replace('{id}', randomUUID()))).status).toBe(404);
  });
});
