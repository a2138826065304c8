import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { ApiError } from '../api/ApiError';
import { LIMITS } from '../api/limits.generated';

const JPEG_QUALITY = 0.85;
const POSTER_MAX_SIDE_PIXELS = 1280;

export type MediaSource = 'library' | 'camera';
export type PickRequest = { type: 'photo'; maxCount: number } | { type: 'video' };

/** A file in a temporary directory, ready for upload. */
export interface CapturedMedia {
  type: 'photo' | 'video' | 'voice';
  uri: string;
  posterUri?: string;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
}

function getPickerOptions(request: PickRequest): ImagePickerOptions {
  if (request.type === 'photo') {
    return {
      mediaTypes: 'images',
      allowsMultipleSelection: request.maxCount > 1,
      selectionLimit: request.maxCount,
      orderedSelection: true,
    };
  }
  // iOS exports a library video at 720p, which fits the byte limit and plays on every phone.
  // A camera recording, and any video on Android, keeps its size and can exceed the limit.
  return {
    mediaTypes: 'videos',
    videoMaxDuration: LIMITS.videoMaxSeconds,
    videoQuality: UIImagePickerControllerQualityType.High,
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
}

/** Writes an upright JPEG that fits the size at which the server stores photos. */
async function saveDownscaledJpeg(source: string | VideoThumbnail) {
  const context = ImageManipulator.manipulate(source);
  let image = await context.renderAsync();
  try {
    // The size is read from the decoded image, in which EXIF orientation has been applied.
    const longSide = image.width >= image.height ? 'width' : 'height';
    if (image[longSide] > LIMITS.photoMaxSidePixels) {
      const fullSizeImage = image;
      image = await context.resize({ [longSide]: LIMITS.photoMaxSidePixels }).renderAsync();
      fullSizeImage.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

/** iOS generates no thumbnail until the player has loaded its item. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new ApiError('unsupported_media', `${error?.message}`));
    });
  });
}

/** The limits are checked here to spare the user an upload that the server would reject. */
function checkVideoLimits({ duration, fileSize }: ImagePickerAsset): void {
  if (Math.floor((duration ?? 0) / 1000) > LIMITS.videoMaxSeconds) {
    throw new ApiError('video_too_long', `duration is ${duration} ms.`);
  }
  if ((fileSize ?? 0) > LIMITS.videoMaxBytes) {
    throw new ApiError('video_too_large', `fileSize is ${fileSize} bytes.`);
  }
}

async function prepareVideo(asset: ImagePickerAsset): Promise<CapturedMedia> {
  checkVideoLimits(asset);
  const player = createVideoPlayer(null);
  try {
    await Promise.all([waitUntilReady(player), player.replaceAsync(asset.uri)]);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: POSTER_MAX_SIDE_PIXELS,
      maxHeight: POSTER_MAX_SIDE_PIXELS,
    });
    if (!frame) throw new ApiError('unsupported_media', 'The video has no frame at 0 s.');
    const { uri: posterUri, width, height } = await saveDownscaledJpeg(frame);
    const durationSec = Math.round(player.duration);
    return { type: 'video', uri: asset.uri, posterUri, width, height, durationSec };
  } finally {
    player.release();
  }
}

async function preparePhoto(asset: ImagePickerAsset): Promise<CapturedMedia> {
  const { uri, width, height } = await saveDownscaledJpeg(asset.uri);
  return { type: 'photo', uri, width, height };
}

/** Opens the system's library or camera. Resolves to an empty list when the user cancels. */
export async function pickMedia(
  request: PickRequest,
  source: MediaSource,
): Promise<CapturedMedia[]> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker(getPickerOptions(request));
  const prepareAsset = request.type === 'photo' ? preparePhoto : prepareVideo;
  // Older Android pickers ignore selectionLimit.
  const selectedAssets = (assets ?? []).slice(0, request.type === 'photo' ? request.maxCount : 1);

  // Sequential, so that only one full-size picture is in memory.
  const media: CapturedMedia[] = [];
  for (const asset of selectedAssets) media.push(await prepareAsset(asset));
  return media;
}
