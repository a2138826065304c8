import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const SIGN_IN_REQUESTS_PER_HOUR = 120;

const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

/** Submits a wrong code as the client that a proxy reports as `ipAddress`. Returns the status. */
async function submitCode(ipAddress: string): Promise<number> {
  const response = await fetch(`${server.url}/auth/email/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': ipAddress },
    body: JSON.stringify({ email: 'ana@example.com', code: '000000' }),
  });
  await response.text();
  return response.status;
}

it.each([
  ['an IPv4 address', '192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['an IPv6 /64 network', '2001:db8::1', '2001:db8::ffff:2', '2001:db8:0:1::1'],
])('limits sign-in requests for %s', async (_description, address, sameClient, otherClient) => {
  for (let index = 0; index < SIGN_IN_REQUESTS_PER_HOUR; index++) await submitCode(address);

  expect([await submitCode(sameClient), await submitCode(otherClient)]).toEqual([429, 401]);
});

it('stores no IP address', async () => {
  await submitCode('192.0.2.3');

  const rows = await server.context.db.selectFrom('rateLimits').select('key').execute();
  expect(JSON.stringify(rows)).not.toContain('192.0.2.3');
});
