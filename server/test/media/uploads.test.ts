import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { SECONDS_PER_HOUR } from '../../src/clock.js';
import { LIMITS } from '../../src/limits.js';
import { createEmailIdentity, findOrCreateUser } from '../../src/modules/auth/service.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import { listMediaFiles, postMedia, uploadPhoto, uploadVideo } from '../support/media.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { createImage, readFixture, toBlob } from './files.js';

const server = await setUpTestServer({
  environment: { LOG_LEVEL: 'silent', RATE_LIMIT_MULTIPLIER: '1' },
});
const member = await createMember(server);
const photoBytes = await createImage(60, 40).jpeg().toBuffer();

const listMediaRows = () => server.context.db.selectFrom('media').select('key').execute();

beforeEach(async () => {
  await server.context.db.deleteFrom('media').execute();
  await rm(server.mediaDirectory, { recursive: true, force: true });
  await mkdir(server.mediaDirectory);
});

test('accepts a photo before onboarding is finished', async () => {
  const { id } = await findOrCreateUser(server.context, createEmailIdentity('new@example.com'));
  const newcomer = createApiClient(server.url, await issueToken(server.context, id));

  expect((await uploadPhoto(newcomer)).type).toBe('photo');
});

test('refuses a visitor', async () => {
  expect((await postMedia(server.visitor, { file: toBlob(photoBytes) })).status).toBe(401);
});

test('names the missing file field', async () => {
  const { status, body } = await member.post('/media', {});

  expect(status).toBe(422);
  expect(body.message).toMatch(/^file:/);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not a picture')],
  ['an SVG drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', photoBytes.subarray(0, 100)],
  ['a truncated video', (await readFixture('located-portrait.mov')).subarray(0, 2000)],
])('rejects %s and keeps nothing', async (_, bytes) => {
  const response = await postMedia(member, { file: toBlob(bytes) });

  expect(response).toMatchObject({ status: 422, body: { code: 'unsupported_media' } });
  expect(await listMediaFiles(server)).toEqual([]);
  expect(await listMediaRows()).toEqual([]);
});

test('rejects a video over 100 MB and keeps nothing', async () => {
  const file = toBlob(await readFixture('video-60.5s.mp4'), Buffer.alloc(LIMITS.videoMaxBytes));

  const response = await postMedia(member, { file });

  expect(response).toMatchObject({ status: 422, body: { code: 'video_too_large' } });
  expect(await listMediaFiles(server)).toEqual([]);
});

test('keeps nothing of an upload that is cancelled halfway', async () => {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'multipart/form-data; boundary=part',
    },
  });
  const uploadError = new Promise((resolve) => upload.on('error', resolve));
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  upload.write(photoBytes);
  await expect.poll(() => listMediaFiles(server)).toHaveLength(1);

  upload.destroy();
  await uploadError;

  await expect.poll(() => readdir(join(server.mediaDirectory, 'staging'))).toEqual([]);
  expect(await listMediaRows()).toEqual([]);
});

test('answers storage_unavailable and adds no row when the directory is unwritable', async () => {
  // Permission bits do not bind root, so a file takes the place of the directory.
  await rm(server.mediaDirectory, { recursive: true });
  await writeFile(server.mediaDirectory, '');

  const response = await postMedia(member, { file: toBlob(photoBytes) });

  expect(response).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } });
  expect(await listMediaRows()).toEqual([]);
});

test('deletes the staged files of a killed process after an hour', async () => {
  const directory = join(server.mediaDirectory, 'staging', `${server.clock.now().getTime()}-a`);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'upload'), photoBytes);

  await server.advanceTime(SECONDS_PER_HOUR - 1);
  expect(await listMediaFiles(server)).toHaveLength(1);
  await server.advanceTime(2);
  expect(await listMediaFiles(server)).toEqual([]);
});

test('deletes every file of the given keys, and no other', async () => {
  const [video, photo] = await Promise.all([uploadVideo(member), uploadPhoto(member)]);

  await server.context.mediaStore.deleteFiles([video.key, 'already-deleted']);

  const photoFile: unknown = expect.stringContaining(photo.key);
  expect(await listMediaFiles(server)).toEqual([photoFile, photoFile]);
});

test('refuses the 121st upload of an hour', async () => {
  const frequentUploader = await createMember(server);
  for (let count = 0; count < 119; count += 1) {
    await server.context.rateLimiter.consume('upload', frequentUploader.id);
  }
  await uploadPhoto(frequentUploader);

  const response = await postMedia(frequentUploader, { file: toBlob(photoBytes) });

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});
