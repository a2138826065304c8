import type { Context } from '../../src/context.js';
import { updateProfile } from '../../src/modules/account/service.js';
import { followUser } from '../../src/modules/people/service.js';
import { createPost } from '../../src/modules/posts/service.js';
import { createReport } from '../../src/modules/safety/reports.js';
import { createMemberAccount, getInterestId } from '../members.js';
import { storeSampleMedia } from '../sample-media.js';
import { seedConversations } from './conversations.js';
import { createPastContext, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './past-context.js';
import { FOLLOWS, PEOPLE, type PersonKey, type SeedPerson, type UserIds } from './people.js';
import { POSTS, type SeedPost, SPAM_POST } from './posts.js';

const COMMUNITY_AGE_MINUTES = 30 * MINUTES_PER_DAY;
const PERSON_KEYS = Object.keys(PEOPLE) as PersonKey[];

async function seedPerson(context: Context, { handle, photo, ...fields }: SeedPerson) {
  const { id } = await createMemberAccount(context, fields);
  // Handles are random in the product. Fixed ones keep screenshots comparable.
  await context.db
    .updateTable('profiles')
    .set({ anonymousHandle: handle })
    .where('userId', '=', id)
    .execute();
  if (photo) {
    const { key } = await storeSampleMedia(context, id, photo);
    await updateProfile(context, id, { photoKey: key });
  }
  return id;
}

async function seedPeople(context: Context): Promise<UserIds> {
  const pastContext = createPastContext(context, COMMUNITY_AGE_MINUTES);
  const userIds = {} as UserIds;
  for (const key of PERSON_KEYS) {
    userIds[key] = await seedPerson(pastContext, PEOPLE[key]);
    pastContext.clock.advance(1);
  }
  await Promise.all(
    PERSON_KEYS.flatMap((key) =>
      FOLLOWS[key].map((followee) => followUser(pastContext, userIds[key], userIds[followee])),
    ),
  );
  return userIds;
}

async function seedPost(context: Context, userIds: UserIds, post: SeedPost) {
  const [author, ageMinutes, interestSlugs, body, ...mediaNames] = post;
  const media = await Promise.all(
    mediaNames.map((name) => storeSampleMedia(context, userIds[author], name)),
  );
  return createPost(createPastContext(context, ageMinutes), userIds[author], {
    body,
    interestIds: interestSlugs.split(' ').map(getInterestId),
    mediaKeys: media.map(({ key }) => key),
  });
}

async function seedPosts(context: Context, userIds: UserIds): Promise<void> {
  await Promise.all(POSTS.map((post) => seedPost(context, userIds, post)));
  const spamPost = await seedPost(context, userIds, SPAM_POST);
  await createReport(createPastContext(context, 2 * MINUTES_PER_HOUR), userIds.ravi, {
    targetType: 'post',
    targetId: spamPost.id,
    reason: 'spam',
  });
}

/** Fills a database that has no users yet with a small community around the test logins. */
export async function seedDatabase(context: Context): Promise<void> {
  const existingUser = await context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) return;
  const userIds = await seedPeople(context);
  await Promise.all([seedPosts(context, userIds), seedConversations(context, userIds)]);
}
