import { fileURLToPath } from 'node:url';
import type { Context } from '../src/context.js';
import type { MediaRef } from '../src/modules/media/schemas.js';
import { createMedia, type Upload } from '../src/modules/media/service.js';
import samples from './media-samples/samples.json' with { type: 'json' };

export type SampleMediaName = keyof typeof samples;

function getSamplePath(fileName: string): string {
  return fileURLToPath(new URL(`media-samples/${fileName}`, import.meta.url));
}

export function getSampleUpload(name: SampleMediaName): Upload {
  const sample = samples[name];
  return {
    filePath: getSamplePath(sample.fileName),
    posterPath: 'posterFileName' in sample ? getSamplePath(sample.posterFileName) : undefined,
    waveform: 'waveform' in sample ? sample.waveform : undefined,
  };
}

/** Stores a sample file as an unattached upload of `ownerId`. */
export function storeSampleMedia(
  context: Context,
  ownerId: string,
  name: SampleMediaName,
): Promise<MediaRef> {
  return createMedia(context, ownerId, () => Promise.resolve(getSampleUpload(name)));
}
