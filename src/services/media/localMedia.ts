import { randomUUID } from 'expo-crypto';
import type { Schemas } from '../api/types';
import { onSignOut } from '../auth/authSession';
import { mediaFiles as nativeMediaFiles, type MediaFiles } from '../device/mediaFiles';
import type { CapturedMedia } from '../device/mediaPicker';

/** An attachment that is not uploaded yet. It is plain JSON, and its files survive an app kill. */
export interface LocalMedia extends Omit<CapturedMedia, 'uri' | 'posterUri'> {
  id: string;
  fileName: string;
  posterFileName?: string;
}

export type DisplayMedia = Schemas['MediaRef'] | LocalMedia;

let mediaFiles = nativeMediaFiles;

/** Keeps attachments in `files`, and erases them at each sign-out until the result is called. */
export function startLocalMedia(files: MediaFiles): () => void {
  mediaFiles = files;
  return onSignOut(() => void files.deleteAll());
}

export async function createLocalMedia({
  uri,
  posterUri,
  ...details
}: CapturedMedia): Promise<LocalMedia> {
  return {
    ...details,
    id: randomUUID(),
    fileName: await mediaFiles.keepFile(uri),
    posterFileName: posterUri && (await mediaFiles.keepFile(posterUri)),
  };
}

export function deleteLocalMedia(media: readonly LocalMedia[]): void {
  for (const { fileName, posterFileName } of media) {
    mediaFiles.deleteFile(fileName);
    if (posterFileName) mediaFiles.deleteFile(posterFileName);
  }
}

export function getLocalUri(fileName: string): string {
  return mediaFiles.getUri(fileName);
}

export async function createUploadForm(media: LocalMedia): Promise<FormData> {
  const form = new FormData();
  if (media.waveform?.length) form.append('waveform', media.waveform.join(','));
  if (media.posterFileName) await mediaFiles.appendToForm(form, 'poster', media.posterFileName);
  await mediaFiles.appendToForm(form, 'file', media.fileName);
  return form;
}
