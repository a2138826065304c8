import { readFile } from 'node:fs/promises';
import path from 'node:path';
import samples from '../../../server/dev/media-samples/samples.json';
import type { TestUser } from '../harness';
import { REPOSITORY_DIRECTORY } from '../harness/paths';

const SAMPLE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/dev/media-samples');

/** Uploads a sample photo or voice note as `user`, and returns its media key. */
export async function uploadSample(user: TestUser, name: keyof typeof samples): Promise<string> {
  const sample = samples[name];
  const body = new FormData();
  if ('waveform' in sample) body.append('waveform', sample.waveform.join(','));
  body.append('file', new Blob([await readFile(path.join(SAMPLE_DIRECTORY, sample.fileName))]));
  return (await user.request('post', '/media', { body })).key;
}
