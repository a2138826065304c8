import { generateKeyPair } from 'jose';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import type { Account } from '../../src/modules/account/schemas.js';
import { createAppleClient } from '../../src/modules/auth/apple-client.js';
import { startAppleServer } from '../support/apple-server.js';
import { retryFailedJobs } from '../support/jobs.js';
import { createMember } from '../support/members.js';
import { setUpTestServer, type TestServer } from '../support/test-server.js';

const apple = await startAppleServer(() => server.clock.now());
const server: TestServer = await setUpTestServer({
  environment: { ...apple.environment, LOG_LEVEL: 'silent' },
  extendContext: (context) => ({
    ...context,
    apple: createAppleClient(context.config, context.clock, apple.url),
  }),
});
afterAll(() => apple.stop());
afterEach(() => {
  apple.faults.isDown = false;
});

function signIn(credential: object) {
  return server.visitor.post<{ token: string; account: Account }>('/auth/apple', credential);
}

describe('POST /auth/apple', () => {
  it('creates a user and returns a working token', async () => {
    const email = 'relay@privaterelay.appleid.com';

    const { body } = await signIn(await apple.createCredential({ email }));

    const response = await createApiClient(server.url, body.token).get('/me');
    expect(response.body).toMatchObject({ email, profile: null });
  });

  it('finds the user by sub when Apple omits the address', async () => {
    const sub = '001234.returning';
    const first = await signIn(await apple.createCredential({ sub, email: 'ana@example.com' }));

    const second = await signIn(await apple.createCredential({ sub }));

    expect(second.body.account).toEqual(first.body.account);
  });

  it('does not sign in to an e-mail account with the same address', async () => {
    const { id, email } = await createMember(server);

    const { body } = await signIn(await apple.createCredential({ email }));

    expect(body.account.id).not.toBe(id);
  });

  it.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: server.clock.now().getTime() / 1000 - 1 }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
  ])('rejects a token with %s', async (_, claims) => {
    const { status, body } = await signIn(await apple.createCredential(claims));

    expect([status, body.code]).toEqual([401, 'invalid_apple_token']);
  });

  it('rejects a token that Apple did not sign', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect((await signIn(await apple.createCredential({}, privateKey))).status).toBe(401);
  });

  it('rejects text that is not a token', async () => {
    const credential = { ...(await apple.createCredential()), identityToken: 'a.b.c' };

    expect((await signIn(credential)).status).toBe(401);
  });

  it('rejects a credential that was already used', async () => {
    const credential = await apple.createCredential();
    await signIn(credential);

    expect((await signIn(credential)).status).toBe(401);
  });

  it("rejects another user's authorization code", async () => {
    const { authorizationCode } = await apple.createCredential();

    const { status } = await signIn({ ...(await apple.createCredential()), authorizationCode });

    expect(status).toBe(401);
  });

  it('answers 503 while Apple is down', async () => {
    apple.faults.isDown = true;

    const { status, body } = await signIn(await apple.createCredential());

    expect([status, body.code]).toEqual([503, 'apple_unavailable']);
  });
});

describe('the Apple grant', () => {
  async function createAppleUser() {
    const credential = await apple.createCredential();
    const { body } = await signIn(credential);
    const listGrants = () =>
      server.context.db
        .selectFrom('appleGrants')
        .selectAll()
        .where('userId', '=', body.account.id)
        .execute();
    const client = createApiClient(server.url, body.token);
    return { client, listGrants, refreshToken: `refresh-${credential.authorizationCode}` };
  }

  it('is stored encrypted', async () => {
    const { listGrants, refreshToken } = await createAppleUser();

    const grants = await listGrants();

    expect(grants).toHaveLength(1);
    expect(JSON.stringify(grants)).not.toContain(refreshToken);
  });

  it('is revoked and erased after account deletion, even if Apple is down at first', async () => {
    const { client, listGrants, refreshToken } = await createAppleUser();
    await client.delete('/me');
    apple.faults.isDown = true;
    await server.runJobs();

    apple.faults.isDown = false;
    await retryFailedJobs(server);

    expect(apple.revokedTokens).toEqual([refreshToken]);
    expect(await listGrants()).toEqual([]);
  });
});
