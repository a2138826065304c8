import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { rethrowDecodingError } from './upload-errors.js';

export const PHOTO_CONTENT_TYPE = 'image/webp';

const PHOTO_FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'heic'] as const;
const THUMBNAIL_MAX_SIDE_PIXELS = 800;
const PLACEHOLDER_MAX_SIDE_PIXELS = 24;
const PLACEHOLDER_BLUR_SIGMA = 2;
const WEBP_OPTIONS = { quality: 82, effort: 2 };

/** Bounds decoder memory, and leaves half of the libuv thread pool to file and DNS calls. */
const limitConcurrency = pLimit(2);

// Each file is read once, and the cache would keep deleted uploads open.
sharp.cache(false);

type PhotoFormat = (typeof PHOTO_FORMATS)[number];

interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export async function detectPhotoFormat(path: string): Promise<PhotoFormat | undefined> {
  const fileType = await fileTypeFromFile(path);
  return PHOTO_FORMATS.find((format) => format === fileType?.ext);
}

async function checkPhotoSize(path: string): Promise<void> {
  const { size } = await stat(path);
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  if (size > LIMITS.photoMaxBytes || width * height > LIMITS.photoMaxPixels) {
    throw new ApiError(
      'photo_too_large',
      `A photo must have at most ${LIMITS.photoMaxBytes} bytes and ${LIMITS.photoMaxPixels} pixels.`,
    );
  }
}

/** sharp has no HEVC decoder, and the WebAssembly one would block the event loop. */
async function openHeic(path: string): Promise<Sharp> {
  const worker = new Worker(new URL('./heic-worker.js', import.meta.url), { workerData: path });
  const [{ data, width, height }] = (await once(worker, 'message')) as [Pixels];
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function resizeImage(image: Sharp, maxSidePixels: number): Sharp {
  return image.resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true });
}

async function encodeVariants(path: string, format: PhotoFormat) {
  await checkPhotoSize(path);
  const source =
    format === 'heic' ? await openHeic(path) : sharp(path, { autoOrient: true, failOn: 'error' });
  // Every variant is encoded from raw pixels, which carry no metadata.
  const { data, info } = await resizeImage(source, LIMITS.photoMaxSidePixels)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const createVariant = (maxSidePixels: number) =>
    resizeImage(sharp(data, { raw: { width, height, channels } }), maxSidePixels).webp(
      WEBP_OPTIONS,
    );

  // The placeholder also stands for a photo that is hidden until tapped, so it shows no detail.
  const placeholder = await createVariant(PLACEHOLDER_MAX_SIDE_PIXELS)
    .blur(PLACEHOLDER_BLUR_SIGMA)
    .toBuffer();
  return {
    width,
    height,
    placeholder: `data:${PHOTO_CONTENT_TYPE};base64,${placeholder.toString('base64')}`,
    original: await createVariant(LIMITS.photoMaxSidePixels).toBuffer(),
    thumbnail: await createVariant(THUMBNAIL_MAX_SIDE_PIXELS).toBuffer(),
  };
}

/** Returns the upright picture in each stored size. An animation keeps its first frame. */
export function encodePhoto(path: string, format: PhotoFormat) {
  return limitConcurrency(encodeVariants, path, format).catch(rethrowDecodingError);
}
