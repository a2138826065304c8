import { randomUUID } from 'node:crypto';
import { createDevRoutes, type TestLogin } from '../../../dev/devRoutes';
import { createApiClient } from './apiClient';
import { type MemberSocket, openMemberSocket } from './memberSocket';

const DEFAULT_INTEREST_SLUGS = ['jazz', 'bouldering', 'ramen'];
const ADULT_BIRTH_YEAR = 1995;

export type Backend = ReturnType<typeof createBackend>;
export type TestUser = Awaited<ReturnType<Backend['createUser']>>;

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges server state through the public API and the /dev routes. */
export function createBackend(apiUrl: string) {
  const devRoutes = createDevRoutes(apiUrl);
  const request = createApiClient(apiUrl);
  const sockets: MemberSocket[] = [];

  function toTestUser(token: string, account: { id: string }, email: string) {
    async function openSocket(): Promise<MemberSocket> {
      const socket = await openMemberSocket(apiUrl, token);
      sockets.push(socket);
      return socket;
    }
    return { id: account.id, email, token, request: createApiClient(apiUrl, token), openSocket };
  }

  async function getSignInCode(email: string): Promise<string> {
    return (await devRoutes.getSignInCode(email)).code;
  }

  /** Signs up a user who has not finished onboarding. */
  async function createUser(email = createEmail()) {
    await request('post', '/auth/email/request', { body: { email } });
    const body = { email, code: await getSignInCode(email) };
    const { token, account } = await request('post', '/auth/email/verify', { body });
    return toTestUser(token, account, email);
  }

  async function createMember(displayName: string, interestSlugs = DEFAULT_INTEREST_SLUGS) {
    const user = await createUser();
    const interestIds = await getInterestIds(user, interestSlugs);
    await user.request('put', '/me/profile', {
      body: { displayName, birthYear: ADULT_BIRTH_YEAR, interestIds, acceptedTerms: true },
    });
    return user;
  }

  async function createModerator(displayName: string) {
    const member = await createMember(displayName);
    await devRoutes.grantModeratorRole(member.email);
    return member;
  }

  /** Signs in as a seeded account. Needs `test.use({ isSeeded: true })`. */
  async function signInSeeded(isMatch: (login: TestLogin) => boolean) {
    const email = (await devRoutes.getLogins()).items.find(isMatch)?.email;
    if (!email) throw new Error('No login from GET /dev/logins satisfies isMatch.');
    const { token, account } = await devRoutes.signIn(email);
    return toTestUser(token, account, email);
  }

  async function advanceClock(advanceSeconds: number): Promise<void> {
    await devRoutes.advanceClock(advanceSeconds);
  }

  function closeSockets(): void {
    sockets.forEach((socket) => socket.close());
  }

  return {
    url: apiUrl,
    getSignInCode,
    createUser,
    createMember,
    createModerator,
    signInSeeded,
    advanceClock,
    closeSockets,
  };
}

export async function getInterestIds(
  user: { request: ReturnType<typeof createApiClient> },
  slugs: string[],
): Promise<string[]> {
  const { items } = await user.request('get', '/interests');
  return slugs.map((slug) => {
    const interest = items.find((item) => item.slug === slug);
    if (!interest) throw new Error(`The catalog has no interest with slug "${slug}".`);
    return interest.id;
  });
}
