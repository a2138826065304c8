import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

async function postText(path: string, body: string, headers: Record<string, string> = {}) {
  const response = await fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function guessCodeFrom(forwardedFor: string) {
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
  await Promise.all(Array.from({ length: 120 }, () => guessCodeFrom('192.0.2.1')));
  const spoofedAttempt = await guessCodeFrom('192.0.2.2, 192.0.2.1');
  const otherClientAttempt = await guessCodeFrom('192.0.2.2');
  expect([spoofedAttempt.status, otherClientAttempt.status]).toEqual([429, 401]);
});
