import { openAsBlob } from 'node:fs';
import { readdir } from 'node:fs/promises';
import type { ApiClient } from '../../dev/api-client.js';
import { getSampleUpload, type SampleMediaName } from '../../dev/sample-media.js';
import type { MediaRef } from '../../src/modules/media/schemas.js';
import type { TestServer } from './test-server.js';

type Uploader = Pick<ApiClient, 'post'>;

interface UploadParts {
  file: Blob;
  poster?: Blob;
  waveform?: string;
}

export function postMedia(member: Uploader, { file, poster, waveform }: UploadParts) {
  const form = new FormData();
  form.append('file', file, 'IMG_0001.jpg');
  if (poster) form.append('poster', poster, 'poster.jpg');
  if (waveform !== undefined) form.append('waveform', waveform);
  return member.post<MediaRef>('/media', form);
}

async function uploadSample(member: Uploader, name: SampleMediaName): Promise<MediaRef> {
  const { filePath, posterPath, waveform } = getSampleUpload(name);
  const { status, body } = await postMedia(member, {
    file: await openAsBlob(filePath),
    poster: posterPath ? await openAsBlob(posterPath) : undefined,
    waveform: waveform?.join(),
  });
  if (status !== 200) throw new Error(`POST /media answered ${status}: ${body.message}`);
  return body;
}

export const uploadPhoto = (member: Uploader) => uploadSample(member, 'sunrise');
export const uploadVoiceNote = (member: Uploader) => uploadSample(member, 'riff');
export const uploadVideo = (member: Uploader) => uploadSample(member, 'waves');

/** The path of every file under MEDIA_DIRECTORY. A stored file's path contains its key. */
export async function listMediaFiles(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((file) => `${file.parentPath}/${file.name}`);
}
