import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Profile } from '../../src/modules/people/schemas.js';
import { createMember, type TestMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

interface FollowPage {
  items: { person: { id: string } }[];
  nextCursor: string | null;
}

const getProfile = async (viewer: TestMember, user: TestMember) =>
  (await viewer.get<Profile>(`/users/${user.id}`)).body;

describe('profiles', () => {
  it('never includes the birth year or e-mail address of another user', async () => {
    const [viewer, user] = [
      await createMember(server),
      await createMember(server, { isAnonymous: false }),
    ];
    const profile = await getProfile(viewer, user);
    expect(profile.person.name).toBe(user.displayName);
    expect(JSON.stringify(profile)).not.toMatch(/birthYear|@example\.com/);
  });

  it('shows an anonymous user their own name', async () => {
    const user = await createMember(server);
    expect((await getProfile(user, user)).person.name).toBe(user.displayName);
  });

  it('acceptance 8: does not let a non-match message a user whose policy is nobody new', async () => {
    const [viewer, user] = [
      await createMember(server),
      await createMember(server, { dmPolicy: 'none' }),
    ];
    expect((await getProfile(viewer, user)).canMessage).toBe(false);
  });

  it('answers a blocked, a nonexistent and a malformed id alike', async () => {
    const [viewer, user] = [await createMember(server), await createMember(server)];
    await user.post(`/users/${viewer.id}/block`);
    const responses = await Promise.all(
      [user.id, randomUUID(), 'unknown'].map((id) => viewer.get(`/users/${id}`)),
    );
    expect(responses[0]?.status).toBe(404);
    expect(responses).toEqual([responses[0], responses[0], responses[0]]);
  });
});

describe('follows', () => {
  it('counts a repeated follow once, on both profiles', async () => {
    const [follower, user] = [await createMember(server), await createMember(server)];
    await Promise.all([
      follower.put(`/users/${user.id}/follow`),
      follower.put(`/users/${user.id}/follow`),
    ]);
    expect(await getProfile(follower, user)).toMatchObject({ isFollowing: true, followerCount: 1 });
    expect(await getProfile(user, follower)).toMatchObject({
      isFollowing: false,
      followingCount: 1,
    });
  });

  it('lowers the count on unfollow', async () => {
    const [follower, user] = [await createMember(server), await createMember(server)];
    await follower.put(`/users/${user.id}/follow`);
    const { body } = await follower.delete(`/users/${user.id}/follow`);
    expect(body).toMatchObject({ isFollowing: false, followerCount: 0 });
  });

  it('refuses to follow oneself', async () => {
    const user = await createMember(server);
    expect((await user.put(`/users/${user.id}/follow`)).status).toBe(422);
  });

  it('pages followers with equal times without a duplicate or gap', async () => {
    const user = await createMember(server);
    const followers = await Promise.all(Array.from({ length: 22 }, () => createMember(server)));
    for (const follower of followers) await follower.put(`/users/${user.id}/follow`);

    const first = await user.get<FollowPage>(`/users/${user.id}/followers`);
    const second = await user.get<FollowPage>(
      `/users/${user.id}/followers?cursor=${first.body.nextCursor}`,
    );

    const listedIds = [...first.body.items, ...second.body.items].map((item) => item.person.id);
    expect(listedIds.sort()).toEqual(followers.map((follower) => follower.id).sort());
  });
});
