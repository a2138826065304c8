import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { postMedia, uploadVideo, uploadVoiceNote } from '../support/media.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { CAMERA_NAME, downloadFile, readFixture, toBlob } from './files.js';

const server = await setUpTestServer();
const member = await createMember(server);

const uploadFixture = async (fileName: string, waveform?: string) =>
  postMedia(member, { file: toBlob(await readFixture(fileName)), waveform });

test('stores a voice note with its measured duration and its waveform', async () => {
  const media = await uploadVoiceNote(member);

  expect(media).toMatchObject({ type: 'voice', durationSec: 10, thumbnailUrl: null });
  expect(media.waveform).toHaveLength(64);
});

test('stores a video with its size, duration and poster', async () => {
  const media = await uploadVideo(member);

  expect(media).toMatchObject({ type: 'video', durationSec: 6, width: 640, height: 360 });
  expect(media.placeholder).toMatch(/^data:image/);
  expect((await downloadFile(server, media.thumbnailUrl)).length).toBeGreaterThan(0);
});

test('removes the location and other tags from a video', async () => {
  expect((await readFixture('located-portrait.mov')).includes('+48.8584')).toBe(true);

  const { body } = await uploadFixture('located-portrait.mov');

  const storedText = (await downloadFile(server, body.url)).toString('latin1');
  for (const text of ['+48.8584', 'location', CAMERA_NAME, 'IMG_0001']) {
    expect(storedText).not.toContain(text);
  }
});

test('keeps a rotated video upright, with its sound', async () => {
  const { body } = await uploadFixture('located-portrait.mov');

  const source = new BufferSource(await downloadFile(server, body.url));
  const stored = new Input({ source, formats: [MP4] });
  expect(body).toMatchObject({ width: 90, height: 160 });
  expect(await (await stored.getPrimaryVideoTrack())?.getDisplayHeight()).toBe(160);
  expect(await stored.getAudioTracks()).toHaveLength(1);
});

test('removes the tags from a voice note', async () => {
  expect((await readFixture('voice-120.4s.m4a')).includes(CAMERA_NAME)).toBe(true);

  const { body } = await uploadFixture('voice-120.4s.m4a');

  expect((await downloadFile(server, body.url)).includes(CAMERA_NAME)).toBe(false);
});

test.each([
  ['voice-120.4s.m4a', { type: 'voice', durationSec: 120 }],
  ['video-60.5s.mp4', { type: 'video', durationSec: 60 }],
])('accepts %s, which was stopped at the limit', async (fileName, expected) => {
  expect((await uploadFixture(fileName)).body).toMatchObject(expected);
});

test('acceptance 10: rejects a 3-minute voice note', async () => {
  const response = await uploadFixture('voice-180s.m4a');

  expect(response).toMatchObject({ status: 422, body: { code: 'voice_too_long' } });
});

test('rejects a video over 60 s', async () => {
  const response = await uploadFixture('video-65s.mp4');

  expect(response).toMatchObject({ status: 422, body: { code: 'video_too_long' } });
});

test('measures the duration from the packets when the header is wrong', async () => {
  const file = await readFixture('voice-180s.m4a');
  const durationOffsetByBox = { mvhd: 20, tkhd: 24, mdhd: 20 };
  for (const [box, offset] of Object.entries(durationOffsetByBox)) {
    file.writeUInt32BE(1000, file.indexOf(box) + offset);
  }

  const { body } = await postMedia(member, { file: toBlob(file) });

  expect(body.code).toBe('voice_too_long');
});

test.each(['loud', '10,101', '1,'.repeat(70)])('rejects the waveform %#', async (waveform) => {
  const { status, body } = await uploadFixture('voice-120.4s.m4a', waveform);

  expect(status).toBe(422);
  expect(body.message).toMatch(/^waveform/);
});
