import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { getInterestId } from '../../dev/members.js';
import type { Post } from '../../src/modules/posts/schemas.js';
import { createImage, toBlob } from '../media/files.js';
import { postMedia } from '../support/media.js';
import { createMember, type TestMember } from '../support/members.js';
import { createPost, listPages, listPostIds } from '../support/posts.js';
import { setUpTestServer } from '../support/test-server.js';
import type { Page } from '../support/threads.js';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '100' } });

const toInterestFields = (...slugs: string[]) => ({ interestIds: slugs.map(getInterestId) });
const createMembers = () => Promise.all([createMember(server), createMember(server)]);
const deleteAllPosts = () => server.context.db.deleteFrom('posts').execute();
const toIds = (posts: Post[]) => posts.map(({ id }) => id);

/** Returns the ids, newest first. The clock is stopped, so all posts have the same timestamp. */
async function createPosts(author: TestMember, postCount: number): Promise<string[]> {
  const posts = [];
  for (let index = 0; index < postCount; index++) posts.push(await createPost(author));
  return toIds(posts).reverse();
}

/** Each query outside a transaction acquires one pooled connection. */
async function countFeedQueries(viewer: TestMember): Promise<number> {
  let queryCount = 0;
  const incrementCount = () => queryCount++;
  server.context.pool.on('acquire', incrementCount);
  await viewer.get('/feed');
  server.context.pool.off('acquire', incrementCount);
  return queryCount;
}

beforeEach(deleteAllPosts);

describe('GET /feed', () => {
  it("merges the viewer's interests, followees and own posts, newest first", async () => {
    const [viewer, followee] = await createMembers();
    const stranger = await createMember(server);
    await viewer.put(`/users/${followee.id}/follow`);
    const posts = [
      await createPost(stranger, toInterestFields('jazz')),
      await createPost(followee, toInterestFields('golf')),
      await createPost(viewer, toInterestFields('golf')),
    ];
    await createPost(stranger, toInterestFields('golf'));

    expect(await listPostIds(viewer)).toEqual(toIds(posts).reverse());
  });

  it('lists a post once when it matches several sources', async () => {
    const [viewer, author] = await createMembers();
    await viewer.put(`/users/${author.id}/follow`);
    const { id } = await createPost(author, toInterestFields('jazz', 'ramen', 'chess'));

    expect(await listPostIds(viewer)).toEqual([id]);
  });

  it('neither repeats nor skips a post when posts with equal timestamps arrive between pages', async () => {
    const [viewer, author] = await createMembers();
    const expectedIds = await createPosts(author, 45);

    const pages = await listPages<Post>(viewer, '/feed', () => createPosts(author, 3));

    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(toIds(pages.flat())).toEqual(expectedIds);
  });

  it('fills a page although hidden posts are newer', async () => {
    const [viewer, author] = await createMembers();
    const mutedAuthor = await createMember(server);
    const expectedIds = await createPosts(author, 20);
    await createPosts(mutedAuthor, 25);
    await viewer.put(`/users/${mutedAuthor.id}/mute`);

    expect((await listPages<Post>(viewer, '/feed')).map(toIds)).toEqual([expectedIds]);
  });

  it.each(['suspended', 'deleted'] as const)('omits a %s followee', async (status) => {
    const [viewer, author] = await createMembers();
    await viewer.put(`/users/${author.id}/follow`);
    await createPost(author);

    await server.context.db
      .updateTable('users')
      .set({ status })
      .where('id', '=', author.id)
      .execute();

    expect(await listPostIds(viewer)).toEqual([]);
  });

  it('equals a filter and sort of all posts, with more sources than a page has rows', async () => {
    const followeeCount = 24;
    const slugs = ['jazz', 'ramen', 'golf', 'tea'];
    const viewer = await createMember(server);
    const authors = await Promise.all(Array.from({ length: 28 }, () => createMember(server)));
    const followees = authors.slice(0, followeeCount);
    await Promise.all(followees.map(({ id }) => viewer.put(`/users/${id}/follow`)));
    const postArbitrary = fc.record({
      authorIndex: fc.nat(authors.length - 1),
      tags: fc.subarray(slugs, { minLength: 1, maxLength: 3 }),
      delaySeconds: fc.nat(1),
    });

    const property = fc.asyncProperty(
      fc.array(postArbitrary, { minLength: 60, maxLength: 70 }),
      async (inputs) => {
        await deleteAllPosts();
        const expectedIds: string[] = [];
        for (const { authorIndex, tags, delaySeconds } of inputs) {
          server.clock.advance(delaySeconds);
          const { id } = await createPost(
            authors[authorIndex] ?? viewer,
            toInterestFields(...tags),
          );
          const hasViewerInterest = tags.includes('jazz') || tags.includes('ramen');
          if (authorIndex < followeeCount || hasViewerInterest) expectedIds.unshift(id);
        }
        expect(toIds((await listPages<Post>(viewer, '/feed')).flat())).toEqual(expectedIds);
      },
    );
    await fc.assert(property, { seed: 15, numRuns: 3, endOnFailure: true });
  });

  it('runs as many queries for 20 posts by 20 authors as for one', async () => {
    const viewer = await createMember(server);
    const file = toBlob(await createImage(8, 8).jpeg().toBuffer());
    async function createPhotoPost() {
      const author = await createMember(server, { isAnonymous: false });
      const [avatar, photo] = await Promise.all([
        postMedia(author, { file }),
        postMedia(author, { file }),
      ]);
      await author.patch('/me/profile', { photoKey: avatar.body.key });
      await createPost(author, { mediaKeys: [photo.body.key] });
    }
    await createPhotoPost();
    const expectedCount = await countFeedQueries(viewer);

    await Promise.all(Array.from({ length: 19 }, createPhotoPost));

    expect(await listPostIds(viewer)).toHaveLength(20);
    expect(await countFeedQueries(viewer)).toBe(expectedCount);
    expect(expectedCount).toBe(6);
  });

  it.each([
    ['everyone', true],
    ['none', false],
  ] as const)('reports dmPolicy %s as canMessageAuthor %s', async (dmPolicy, canMessageAuthor) => {
    await createPost(await createMember(server, { dmPolicy }));

    const { body } = await (await createMember(server)).get<Page<Post>>('/feed');

    expect(body.items).toMatchObject([{ canMessageAuthor }]);
  });

  it('reports whether the viewer follows each author', async () => {
    const [viewer, followee] = await createMembers();
    await viewer.put(`/users/${followee.id}/follow`);
    await createPost(await createMember(server));
    await createPost(followee);

    const { body } = await viewer.get<Page<Post>>('/feed');

    expect(body.items.map((post) => post.isFollowingAuthor)).toEqual([true, false]);
  });

  it('rejects a malformed cursor', async () => {
    const response = await (await createMember(server)).get('/feed?cursor=page-2');

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  });
});
