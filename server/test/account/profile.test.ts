import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { getInterestId } from '../../dev/members.js';
import type { Account } from '../../src/modules/account/schemas.js';
import { createEmailIdentity, signIn } from '../../src/modules/auth/service.js';
import { catalogInterests } from '../../src/modules/interests/catalog.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();
const currentYear = server.clock.now().getUTCFullYear();

async function createNewUser() {
  const { token } = await signIn(
    server.context,
    createEmailIdentity(`${randomUUID()}@example.com`),
  );
  return createApiClient(server.url, token);
}

async function submitProfile(overrides: Record<string, unknown> = {}) {
  const user = await createNewUser();
  return user.put<Account>('/me/profile', {
    displayName: 'Mara',
    birthYear: 1994,
    interestIds: ['jazz', 'ramen', 'chess'].map(getInterestId),
    acceptedTerms: true,
    ...overrides,
  });
}

describe('onboarding', () => {
  it('starts anonymous, with a handle, and open to messages from everyone', async () => {
    const { profile } = (await submitProfile()).body;
    expect(profile).toMatchObject({ isAnonymous: true, dmPolicy: 'everyone' });
    expect(profile?.anonymousHandle).toMatch(/^\w+ \w+/);
  });

  it('refuses member routes before onboarding', async () => {
    const user = await createNewUser();
    expect((await user.patch('/me/profile', {})).body.code).toBe('profile_required');
  });

  it.each(['Zoë', '李明', "O'Neil", 'ليلى', '<b>%_"', '👨‍👩‍👧‍👦'.repeat(30)])(
    'stores the name %s as typed',
    async (displayName) => {
      expect((await submitProfile({ displayName })).body.profile?.displayName).toBe(displayName);
    },
  );

  it.each([
    ['white space', '   '],
    ['a NUL character', 'Ma\0ra'],
    ['one emoji', '👨‍👩‍👧‍👦'],
    ['31 characters', 'a'.repeat(31)],
  ])('rejects a name of %s with a 422 that names the field', async (_description, displayName) => {
    const { status, body } = await submitProfile({ displayName });
    expect([status, body.message?.split(':')[0]]).toEqual([422, 'displayName']);
  });

  it.each([
    [19, undefined, undefined],
    [18, true, undefined],
    [18, undefined, 'age_confirmation_required'],
    [17, true, 'underage'],
  ])(
    'answers age %i with hasHadBirthday %s with error code %s',
    async (age, hasHadBirthday, code) => {
      const { body } = await submitProfile({ birthYear: currentYear - age, hasHadBirthday });
      expect(body.code).toBe(code);
    },
  );

  it('requires acceptance of the terms', async () => {
    expect((await submitProfile({ acceptedTerms: false })).status).toBe(422);
  });

  it('acceptance 1: rejects 2 distinct interests', async () => {
    const interestIds = ['jazz', 'ramen', 'ramen'].map(getInterestId);
    expect((await submitProfile({ interestIds })).body.code).toBe('too_few_interests');
  });

  it('rejects 21 interests', async () => {
    const interestIds = catalogInterests.slice(0, 21).map((interest) => interest.id);
    expect((await submitProfile({ interestIds })).body.code).toBe('too_many_interests');
  });

  it('rejects an interest that is not in the catalog', async () => {
    const interestIds = [getInterestId('jazz'), getInterestId('ramen'), randomUUID()];
    expect((await submitProfile({ interestIds })).status).toBe(422);
  });
});

describe('editing', () => {
  it('keeps the fields that a change omits', async () => {
    const member = await createMember(server, { bio: 'Slow climber', isAnonymous: false });
    const { body } = await member.patch<Account>('/me/profile', { displayName: 'Theo' });
    expect(body.profile).toMatchObject({
      displayName: 'Theo',
      bio: 'Slow climber',
      isAnonymous: false,
      anonymousHandle: member.handle,
    });
  });

  it('moves the member count from a removed interest to an added one', async () => {
    const member = await createMember(server, { interestSlugs: ['jazz', 'ramen', 'poetry'] });
    await member.patch('/me/profile', {
      interestIds: ['jazz', 'ramen', 'manga'].map(getInterestId),
    });
    const { body } = await member.get<{ items: { slug: string; memberCount: number }[] }>(
      '/interests',
    );
    const counts = Object.fromEntries(body.items.map((item) => [item.slug, item.memberCount]));
    expect(counts).toMatchObject({ poetry: 0, manga: 1 });
  });
});
