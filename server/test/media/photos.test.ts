import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { postMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { CAMERA_NAME, createImage, downloadFile, readFixture, toBlob } from './files.js';

const server = await setUpTestServer();
const member = await createMember(server);

const upload = (...parts: Buffer[]) => postMedia(member, { file: toBlob(...parts) });
const readMetadata = async (url: string | null) =>
  sharp(await downloadFile(server, url)).metadata();

test.each(['jpeg', 'png', 'webp', 'gif'] as const)('accepts a %s photo', async (format) => {
  const { body } = await upload(await createImage(60, 40).toFormat(format).toBuffer());

  expect(body).toMatchObject({ type: 'photo', width: 60, height: 40, durationSec: null });
});

test('accepts a greyscale photo', async () => {
  const { body } = await upload(await createImage(60, 40).toColourspace('b-w').jpeg().toBuffer());

  expect(await readMetadata(body.url)).toMatchObject({ width: 60, height: 40 });
});

test('accepts a HEIC photo that is labelled JPEG, and drops its metadata', async () => {
  const file = await readFixture('located.heic');
  expect(file.includes(CAMERA_NAME)).toBe(true);

  const { body } = await upload(file);

  expect(body).toMatchObject({ type: 'photo', width: 192, height: 128 });
  expect((await readMetadata(body.url)).exif).toBeUndefined();
});

test('stores a photo that relies on EXIF orientation upright, with no metadata', async () => {
  const file = await createImage(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 29/1' } })
    .jpeg()
    .toBuffer();

  const { body } = await upload(file);

  expect(body).toMatchObject({ width: 40, height: 60 });
  for (const url of [body.url, body.thumbnailUrl]) {
    const { width, height, exif, xmp } = await readMetadata(url);
    expect({ width, height, exif, xmp }).toEqual({ width: 40, height: 60 });
  }
});

test('stores a large photo at 2,048 px with a thumbnail and a tiny placeholder', async () => {
  const { body } = await upload(await createImage(4000, 3000).jpeg().toBuffer());

  expect(await readMetadata(body.url)).toMatchObject({ width: 2048, height: 1536 });
  expect(await readMetadata(body.thumbnailUrl)).toMatchObject({ width: 800, height: 600 });
  expect(body.placeholder).toMatch(/^data:image\/webp;base64,.{1,400}$/);
});

test('rejects a photo over the byte limit', async () => {
  const file = await createImage(60, 40).jpeg().toBuffer();

  const response = await upload(file, Buffer.alloc(LIMITS.photoMaxBytes));

  expect(response).toMatchObject({ status: 422, body: { code: 'photo_too_large' } });
});

test('rejects a photo over the pixel limit', async () => {
  const response = await upload(await createImage(10_001, 10_000).jpeg().toBuffer());

  expect(response).toMatchObject({ status: 422, body: { code: 'photo_too_large' } });
});

test('rejects a truncated HEIC photo', async () => {
  const response = await upload((await readFixture('located.heic')).subarray(0, 900));

  expect(response).toMatchObject({ status: 422, body: { code: 'unsupported_media' } });
});
