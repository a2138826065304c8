import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, sizes, Touchable } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getAspectRatio, getMediaId, getMediaUri } from '../../services/media/mediaSources';
import { setActivePlayback } from '../../services/media/playback';
import { formatDuration } from '../../utils/time';
import { MediaCaption } from './MediaCaption';
import { MediaFrame } from './MediaFrame';
import { MediaImage } from './MediaImage';
import { useBlur } from './useBlur';
import { useMediaPlayback } from './useMediaPlayback';

const PLAY_BUTTON_SIZE = 56;

interface VideoPlayerProps {
  media: DisplayMedia;
  /** Playback pauses when this turns false. */
  isOnScreen?: boolean;
  isBlurred?: boolean;
}

/** A poster, which gets a native player only when it is tapped. */
export function VideoPlayer({ media, isOnScreen = true, ...props }: VideoPlayerProps) {
  const styles = useStyles();
  const { playbackId, isActive, handleError } = useMediaPlayback(media);
  const { isBlurred, reveal } = useBlur(getMediaId(media), props.isBlurred);
  const duration = formatDuration(media.durationSec ?? 0);

  return (
    <MediaFrame aspectRatio={getAspectRatio(media)}>
      {isActive ? (
        <ActiveVideo media={media} isOnScreen={isOnScreen} onError={handleError} />
      ) : (
        <Touchable
          accessibilityLabel={isBlurred ? 'Show hidden video' : `Play video, ${duration}`}
          onPress={() => (isBlurred ? reveal() : setActivePlayback(playbackId))}
          style={styles.poster}
        >
          <MediaImage media={media} variant="thumbnail" isBlurred={isBlurred} />
          {!isBlurred && (
            <View style={styles.playButton}>
              <Icon name="play" color="onMedia" size={sizes.iconLarge} />
            </View>
          )}
          <MediaCaption text={duration} position="corner" />
        </Touchable>
      )}
    </MediaFrame>
  );
}

interface ActiveVideoProps {
  media: DisplayMedia;
  isOnScreen: boolean;
  onError: () => void;
}

function ActiveVideo({ media, isOnScreen, onError }: ActiveVideoProps) {
  const styles = useStyles();
  // A refetch renews the URL, which must not restart playback.
  const [uri] = useState(() => getMediaUri(media));
  const player = useVideoPlayer(uri);
  const wasOnScreenRef = useRef(isOnScreen);

  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => {
    player.play();
  }, [player]);
  useEffect(() => {
    if (wasOnScreenRef.current && !isOnScreen) player.pause();
    wasOnScreenRef.current = isOnScreen;
  }, [isOnScreen, player]);

  // On Android, only a texture view is clipped by the frame's rounded corners.
  return <VideoView player={player} surfaceType="textureView" style={styles.video} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  poster: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.mediaScrim,
  },
  video: { width: '100%', height: '100%', backgroundColor: colors.mediaBackground },
}));
