import { resolveApiUrl } from '../api/client';
import { queryClient } from '../query/queryClient';
import { getServerNow } from '../realtime/serverClock';
import { getLocalUri, type DisplayMedia } from './localMedia';

export type ImageVariant = 'original' | 'thumbnail';

export function getMediaId(media: DisplayMedia): string {
  return 'key' in media ? media.key : media.id;
}

export function getMediaUri(media: DisplayMedia): string {
  return 'key' in media ? resolveApiUrl(media.url) : getLocalUri(media.fileName);
}

export function getPlaceholder(media: DisplayMedia): string | null {
  return 'key' in media ? media.placeholder : null;
}

export function getAspectRatio({ width, height }: DisplayMedia): number {
  return width && height ? width / height : 1;
}

/** A photo, or a video's poster. It is cached by key, because its URL expires. */
export function getImageSource(
  media: DisplayMedia,
  variant: ImageVariant,
): { uri: string; cacheKey?: string } | null {
  if (!('key' in media)) return { uri: getLocalUri(media.posterFileName ?? media.fileName) };
  if (media.type === 'photo' && variant === 'original') {
    return { uri: getMediaUri(media), cacheKey: `${media.key}/original` };
  }
  // Avatars cache the thumbnail under the bare key too.
  return media.thumbnailUrl
    ? { uri: resolveApiUrl(media.thumbnailUrl), cacheKey: media.key }
    : null;
}

/** Call when `media` fails to load. If its URL has expired, a refetch brings a new one. */
export function refetchIfExpired(media: DisplayMedia): void {
  const expirySeconds = 'key' in media ? /[?&]expires=(\d+)/.exec(media.url)?.[1] : undefined;
  if (Number(expirySeconds) * 1000 <= getServerNow()) {
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }
}
