import { expect, test } from 'vitest';
import { SECONDS_PER_HOUR } from '../../src/clock.js';
import { uploadPhoto, uploadVideo } from '../support/media.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { downloadFile } from './files.js';

const server = await setUpTestServer();
const member = await createMember(server);
const notFound = await server.visitor.get('/no-such-route');

const fetchRange = (url: string, range: string) =>
  fetch(`${server.url}${url}`, { headers: { range } });

test('serves a file with its type, cacheable only by the device', async () => {
  const photo = await uploadPhoto(member);

  const { headers } = await fetch(`${server.url}${photo.url}`);

  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('content-length')).toBe(String(photo.bytes));
  expect(headers.get('cache-control')).toMatch(/^private/);
});

test('serves a byte range', async () => {
  const video = await uploadVideo(member);

  const response = await fetchRange(video.url, 'bytes=10-19');

  expect(response.status).toBe(206);
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    (await downloadFile(server, video.url)).subarray(10, 20),
  );
});

test('answers 416 to a range past the end', async () => {
  const video = await uploadVideo(member);

  expect((await fetchRange(video.url, `bytes=${video.bytes}-`)).status).toBe(416);
});

test.each([
  ['no signature', /\?.*/, ''],
  ['a wrong signature', /signature=.*/, 'signature=wrong'],
  ['a later expiry', 'expires=', 'expires=1'],
  ['the signature of another variant', 'original', 'thumbnail'],
])('answers the uniform 404 to a URL with %s', async (_, pattern, replacement) => {
  const { url } = await uploadPhoto(member);

  expect(await server.visitor.get(url.replace(pattern, replacement))).toEqual(notFound);
});

test('answers the uniform 404 once the URL has expired', async () => {
  const { url } = await uploadPhoto(member);

  server.clock.advance(2 * SECONDS_PER_HOUR);

  expect(await server.visitor.get(url)).toEqual(notFound);
});

test('answers the uniform 404 once the owner is deleted', async () => {
  const owner = await createMember(server);
  const { url } = await uploadPhoto(owner);

  await server.context.db
    .updateTable('users')
    .set({ status: 'deleted' })
    .where('id', '=', owner.id)
    .execute();

  expect(await server.visitor.get(url)).toEqual(notFound);
});

test('answers the uniform 404 once the files are erased', async () => {
  const { key, url } = await uploadPhoto(member);

  await server.context.mediaStore.deleteFiles([key]);

  expect(await server.visitor.get(url)).toEqual(notFound);
});
