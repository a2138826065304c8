import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
await server.smtpSink.stop();

const requestCode = () => server.visitor.post('/auth/email/request', { email: 'ana@example.com' });

it('reports mail_unavailable', async () => {
  expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

it('stores no code that was not sent', async () => {
  await requestCode();
  expect(await server.context.db.selectFrom('signInCodes').select('id').execute()).toEqual([]);
});
