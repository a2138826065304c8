import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createBenchDatabase } from '../../bench/support/bench-database.js';
import { insertMembers } from '../../bench/support/population.js';
import { startBuiltServer } from '../../bench/support/server-process.js';
import { createApiClient } from '../../dev/api-client.js';
import { startSmtpSink } from '../../dev/smtp-sink.js';

const email = 'ana@example.com';
const database = await createBenchDatabase();
afterAll(() => database.drop());

async function startServer(environment?: NodeJS.ProcessEnv) {
  const server = await startBuiltServer(database.url, environment);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

it('reports an SMTP outage and stores no code', async () => {
  const stoppedSink = await startSmtpSink();
  await stoppedSink.stop();
  const visitor = createApiClient((await startServer({ SMTP_URL: stoppedSink.url })).url);
  const { body } = await visitor.post('/auth/email/request', { email });
  expect(body.code).toBe('mail_unavailable');
  expect(await database.db.selectFrom('signInCodes').select('id').execute()).toEqual([]);
});

it('signs a user in through an SMTP server', async () => {
  const smtpSink = await startSmtpSink();
  onTestFinished(() => smtpSink.stop());
  const visitor = createApiClient((await startServer({ SMTP_URL: smtpSink.url })).url);
  await visitor.post('/auth/email/request', { email });
  const { body } = await visitor.post('/auth/email/verify', {
    email,
    code: smtpSink.findCode(email),
  });
  expect(body).toMatchObject({ account: { email } });
});

it('has no development routes', async () => {
  const visitor = createApiClient((await startServer()).url);
  expect((await visitor.post('/dev/sign-in', { email })).status).toBe(404);
});

it('reports an unwritable media directory and stores no row', async () => {
  // No user, not even root, can create a directory below a regular file.
  const { url } = await startServer({ MEDIA_DIRECTORY: `${fileURLToPath(import.meta.url)}/media` });
  const [member] = await insertMembers(database.db, 1);
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('file', new Blob([await photo.jpeg().toBuffer()]), 'photo.jpg');

  const { body } = await createApiClient(url, member?.token).post('/media', form);

  expect(body.code).toBe('storage_unavailable');
  expect(await database.db.selectFrom('media').select('key').execute()).toEqual([]);
});
