import { createUploadForm, type LocalMedia } from '../media/localMedia';
import { request } from './client';
import type { Schemas } from './types';

/** Enough for the largest video on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 15 * 60 * 1000;

interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export async function uploadMedia(
  media: LocalMedia,
  { onProgress, signal }: UploadOptions = {},
): Promise<Schemas['MediaRef']> {
  return request('post', '/media', {
    body: await createUploadForm(media),
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
  });
}
