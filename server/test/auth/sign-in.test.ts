import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import type { Account } from '../../src/modules/account/schemas.js';
import { createConnectedMember, createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '10' } });

const createEmail = () => `${randomUUID()}@example.com`;
const requestCode = (email: string) => server.visitor.post('/auth/email/request', { email });
const verifyCode = (email: string, code: string) =>
  server.visitor.post<{ token: string; account: Account }>('/auth/email/verify', { email, code });

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const code = server.smtpSink.findCode(email) ?? '';
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('e-mail codes', () => {
  it('signs in a new user with the code sent over SMTP', async () => {
    const { email, code } = await receiveCode();
    const { token } = (await verifyCode(email, code)).body;
    const { body } = await createApiClient(server.url, token).get('/me');
    expect(body).toMatchObject({ email, profile: null });
  });

  it('finds the same account whatever the case and surrounding spaces of the address', async () => {
    const member = await createMember(server, { email: 'ana@example.com' });
    await requestCode(' Ana@Example.COM ');
    const code = server.smtpSink.findCode('ana@example.com') ?? '';
    expect((await verifyCode('ANA@example.com ', code)).body.account.id).toBe(member.id);
  });

  it.each([
    ['josé@example.com', 'josé@example.com'],
    ['Zoe\u0308@example.com', 'zoë@example.com'],
    ['用户@例子.example', '用户@例子.example'],
    ['ana@München.example', 'ana@münchen.example'],
    ['ben@xn--mnchen-3ya.example', 'ben@münchen.example'],
    ['ｋｅｎ＠example.com', 'ken@example.com'],
    ["o'neil+quindi@example.com", "o'neil+quindi@example.com"],
  ])('signs in %s as %s', async (typedEmail, email) => {
    await requestCode(typedEmail);
    const { body } = await verifyCode(typedEmail, server.smtpSink.findCode(email) ?? '');
    expect(body).toMatchObject({ account: { email } });
  });

  it.each(['ana', 'ana@', 'ana@example', 'ana@example..com', 'a,b@example.com', 'a b@example.com'])(
    'rejects the address "%s"',
    async (email) => {
      expect((await requestCode(email)).body.code).toBe('invalid_input');
    },
  );

  it('accepts a code pasted with a space', async () => {
    const { email, code } = await receiveCode();
    expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('rejects a wrong code with invalid_code', async () => {
    const { email, wrongCode } = await receiveCode();
    expect(await verifyCode(email, wrongCode)).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it('rejects a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();
    server.clock.advance(600);
    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it('accepts a code once when it is submitted in parallel', async () => {
    const { email, code } = await receiveCode();
    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  it('rejects the right code after 5 parallel wrong guesses', async () => {
    const { email, code, wrongCode } = await receiveCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, wrongCode)));
    expect((await verifyCode(email, code)).status).toBe(401);
  });

  it('refuses a resend within 30 seconds', async () => {
    const { email } = await receiveCode();
    server.clock.advance(29);
    expect((await requestCode(email)).body.code).toBe('resend_too_soon');
  });

  it('refuses a sixth code within an hour', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) {
      await requestCode(email);
      server.clock.advance(30);
    }
    expect(await requestCode(email)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('replies alike for a registered and an unknown address', async () => {
    const member = await createMember(server);
    expect(await requestCode(member.email)).toEqual(await requestCode(createEmail()));
  });

  it('stores neither the code nor the token as it was issued', async () => {
    const { email, code } = await receiveCode();
    const { token } = (await verifyCode(email, code)).body;
    const { db } = server.context;
    const codeHashes = await db.selectFrom('signInCodes').select('codeHash').execute();
    const tokenHashes = await db.selectFrom('authTokens').select('tokenHash').execute();
    expect(JSON.stringify([codeHashes, tokenHashes])).not.toMatch(new RegExp(`${code}|${token}`));
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const member = await createMember(server);
    await member.post('/auth/signout');
    expect((await member.get('/me')).body.code).toBe('unauthorized');
  });

  it("closes the device's socket", async () => {
    const member = await createConnectedMember(server);
    await member.post('/auth/signout');
    expect(await member.socket.closeCode).toBe(4401);
  });
});
