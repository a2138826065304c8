import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const SIGN_IN_REQUESTS_PER_HOUR = 120;

const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

async function postText(path: string, body: string, headers: Record<string, string> = {}) {
  const response = await fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: (await response.json()) as unknown };
}

function submitWrongCode(forwardedFor: string) {
  const body = JSON.stringify({ email: 'ana@example.com', code: '000000' });
  return postText('/auth/email/verify', body, { 'x-forwarded-for': forwardedFor });
}

it.each(['/health', '/ready'])('answers %s', async (path) => {
  expect(await server.visitor.get(path)).toEqual({ status: 200, body: { status: 'ok' } });
});

it('sets security headers and forbids caching', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('answers an unknown path in the error format', async () => {
  expect(await server.visitor.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('answers invalid JSON with 400', async () => {
  expect(await postText('/auth/email/request', '{')).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

it('answers a body over 64 KB with 413', async () => {
  const body = JSON.stringify({ email: 'a'.repeat(64 * 1024) });
  expect(await postText('/auth/email/request', body)).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
});

it('limits sign-in attempts by the address that the trusted proxy reports', async () => {
  await Promise.all(
    Array.from({ length: SIGN_IN_REQUESTS_PER_HOUR }, () => submitWrongCode('192.0.2.1')),
  );
  const spoofedAttempt = await submitWrongCode('192.0.2.2, 192.0.2.1');
  const otherClientAttempt = await submitWrongCode('192.0.2.2');
  expect([spoofedAttempt.status, otherClientAttempt.status]).toEqual([429, 401]);
});

it.each([
  ['an IPv4 address', '192.0.2.101', '::ffff:192.0.2.101', '::ffff:192.0.2.102'],
  ['an IPv6 /64 network', '2001:db8::1', '2001:db8::ffff:2', '2001:db8:0:1::1'],
])('limits sign-in requests for %s', async (_description, address, sameClient, otherClient) => {
  for (let index = 0; index < SIGN_IN_REQUESTS_PER_HOUR; index++) await submitWrongCode(address);

  expect((await submitWrongCode(sameClient)).status).toBe(429);
  expect((await submitWrongCode(otherClient)).status).toBe(401);
});

it('stores no IP address', async () => {
  await submitWrongCode('192.0.2.103');

  const rows = await server.context.db.selectFrom('rateLimits').select('key').execute();
  expect(JSON.stringify(rows)).not.toContain('192.0.2.103');
});
