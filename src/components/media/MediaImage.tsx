import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { motion } from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { DisplayMedia } from '../../services/media/localMedia';
import {
  getImageSource,
  getMediaId,
  getPlaceholder,
  refetchIfExpired,
  type ImageVariant,
} from '../../services/media/mediaSources';
import { MediaCaption } from './MediaCaption';

interface MediaImageProps {
  media: DisplayMedia;
  variant: ImageVariant;
  contentFit?: ImageContentFit;
  /** Shows only the placeholder, so the picture is not even downloaded. */
  isBlurred?: boolean;
}

/** Fills its parent with a photo or a video's poster. The parent provides the label. */
export function MediaImage({ media, variant, contentFit = 'cover', isBlurred }: MediaImageProps) {
  const source = isBlurred ? null : getImageSource(media, variant);
  const placeholder = getPlaceholder(media);
  // A failure holds only until the URL is renewed or the connection returns.
  const attemptId = `${source?.uri} ${useIsOnline()}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();
  const hasFailed = failedAttemptId === attemptId;

  function handleError() {
    setFailedAttemptId(attemptId);
    refetchIfExpired(media);
  }

  return (
    <>
      <Image
        testID="media-image"
        source={hasFailed ? null : source}
        placeholder={placeholder ? { uri: placeholder } : null}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        recyclingKey={getMediaId(media)}
        cachePolicy="memory-disk"
        transition={motion.messageDurationMs}
        accessibilityLabel=""
        accessibilityIgnoresInvertColors
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {isBlurred && <MediaCaption icon="eye-off" text="Tap to show" />}
      {hasFailed && media.type === 'photo' && <MediaCaption icon="image" text="Couldn’t load" />}
    </>
  );
}
