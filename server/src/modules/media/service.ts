import { randomUUID } from 'node:crypto';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { detectPhotoFormat, encodePhoto, PHOTO_CONTENT_TYPE } from './photos.js';
import { convertRecording } from './recordings.js';
import { toMediaRef } from './refs.js';
import type { MediaRef, MediaVariant } from './schemas.js';
import { createUnsupportedMediaError, isFileSystemError } from './upload-errors.js';

export interface Upload {
  filePath: string;
  posterPath?: string;
  waveform?: number[];
}

type GetOutputPath = (variant: MediaVariant) => string;

async function writePoster(posterPath: string, getOutputPath: GetOutputPath) {
  const format = await detectPhotoFormat(posterPath);
  if (!format) throw createUnsupportedMediaError();
  const { thumbnail, placeholder } = await encodePhoto(posterPath, format);
  await writeFile(getOutputPath('thumbnail'), thumbnail);
  return { placeholder, hasThumbnail: true };
}

/** Writes the variants of an upload, and returns the columns that describe them. */
async function writeVariants(upload: Upload, getOutputPath: GetOutputPath) {
  const photoFormat = await detectPhotoFormat(upload.filePath);
  if (photoFormat) {
    const { original, thumbnail, ...photo } = await encodePhoto(upload.filePath, photoFormat);
    await writeFile(getOutputPath('original'), original);
    await writeFile(getOutputPath('thumbnail'), thumbnail);
    return {
      ...photo,
      type: 'photo',
      contentType: PHOTO_CONTENT_TYPE,
      hasThumbnail: true,
    } as const;
  }

  const recording = await convertRecording(upload.filePath, getOutputPath('original'));
  if (recording.type === 'voice') {
    return { ...recording, waveform: upload.waveform, hasThumbnail: false };
  }
  if (!upload.posterPath) return { ...recording, hasThumbnail: false };
  return { ...recording, ...(await writePoster(upload.posterPath, getOutputPath)) };
}

async function storeUpload(context: Context, ownerId: string, upload: Upload, directory: string) {
  const outputDirectory = join(directory, 'output');
  const getOutputPath: GetOutputPath = (variant) => join(outputDirectory, variant);
  await mkdir(outputDirectory);
  const columns = await writeVariants(upload, getOutputPath);
  const { size: bytes } = await stat(getOutputPath('original'));

  // The row comes first: after a crash, the retention job finds files only through their rows.
  const media = await context.db
    .insertInto('media')
    .values({ ...columns, key: randomUUID(), ownerId, bytes, createdAt: context.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  try {
    await context.mediaStore.saveFiles(media.key, outputDirectory);
    // The erasure of an owner who was deleted during the upload may have run before these files.
    if (!(await findContentType(context, media.key, 'original'))) {
      await context.mediaStore.deleteFiles([media.key]);
      throw createNotFoundError();
    }
  } catch (error) {
    await context.db.deleteFrom('media').where('key', '=', media.key).execute();
    throw error;
  }
  return toMediaRef(context, media);
}

/** Validates and stores the files that `receive` puts into a staging directory. */
export async function createMedia(
  context: Context,
  ownerId: string,
  receive: (stagingDirectory: string) => Promise<Upload>,
): Promise<MediaRef> {
  try {
    return await context.mediaStore.withStagingDirectory(async (directory) =>
      storeUpload(context, ownerId, await receive(directory), directory),
    );
  } catch (error) {
    if (!isFileSystemError(error)) throw error;
    context.logger.error({ error }, 'Writing to MEDIA_DIRECTORY failed');
    throw new ApiError('storage_unavailable', 'The media store cannot be written to.');
  }
}

/** Returns undefined for an unknown key, and for the files of a deleted user. */
export async function findContentType(
  context: Context,
  key: string,
  variant: MediaVariant,
): Promise<string | undefined> {
  const media = await context.db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.ownerId')
    .select('media.contentType')
    .where('media.key', '=', key)
    .where('users.status', '!=', 'deleted')
    .executeTakeFirst();
  return media && (variant === 'thumbnail' ? PHOTO_CONTENT_TYPE : media.contentType);
}
