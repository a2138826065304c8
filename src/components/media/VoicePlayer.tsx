import { View } from 'react-native';
import {
  createStyles,
  getHitSlop,
  Icon,
  maxFontScale,
  sizes,
  Text,
  Touchable,
} from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getMediaUri } from '../../services/media/mediaSources';
import {
  cyclePlaybackRate,
  seekVoiceNote,
  startVoiceNote,
  toggleVoiceNote,
  usePlaybackStore,
} from '../../services/media/playback';
import { formatDuration } from '../../utils/time';
import { useMediaPlayback } from './useMediaPlayback';
import { VoiceScrubber } from './VoiceScrubber';

const PLAY_BUTTON_SIZE = 36;

interface VoicePlayerProps {
  media: DisplayMedia;
  /** `bare` has no background or padding, for use inside a bubble or a bar. */
  variant?: 'card' | 'bare';
  onLongPress?: () => void;
}

/** Plays a voice note. Only the active one has a native player and renders on progress. */
export function VoicePlayer({ media, variant = 'card', onLongPress }: VoicePlayerProps) {
  const styles = useStyles();
  const { playbackId, isActive, handleError } = useMediaPlayback(media);
  const isPlaying = usePlaybackStore((state) => isActive && state.isPlaying);
  const positionSec = usePlaybackStore((state) => (isActive ? state.positionSec : 0));
  const durationSec = media.durationSec ?? 1;

  function startPlayback(startSec: number) {
    const options = { id: playbackId, uri: getMediaUri(media), startSec, onError: handleError };
    startVoiceNote(options).catch(handleError);
  }

  return (
    <View style={[styles.row, variant === 'card' && styles.card]}>
      <Touchable
        accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} voice note, ${formatDuration(durationSec)}`}
        hitSlop={getHitSlop(PLAY_BUTTON_SIZE)}
        onPress={() => (isActive ? toggleVoiceNote() : startPlayback(0))}
        onLongPress={onLongPress}
        style={[styles.playButton, !isPlaying && styles.playGlyph]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} color="onPrimary" size={sizes.iconSmall} />
      </Touchable>
      <VoiceScrubber
        levels={media.waveform ?? []}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={isActive ? seekVoiceNote : startPlayback}
        onLongPress={onLongPress}
      />
      {isActive ? <RateButton positionSec={positionSec} /> : <TimeLabel seconds={durationSec} />}
    </View>
  );
}

function TimeLabel({ seconds }: { seconds: number }) {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      variant="caption"
      color="secondary"
      align="center"
      maxFontSizeMultiplier={maxFontScale.compact}
      style={styles.time}
    >
      {formatDuration(seconds)}
    </Text>
  );
}

function RateButton({ positionSec }: { positionSec: number }) {
  const styles = useStyles();
  const rate = usePlaybackStore((state) => state.rate);
  return (
    <Touchable
      accessibilityLabel={`Playback speed ${rate}×`}
      hitSlop={getHitSlop(PLAY_BUTTON_SIZE)}
      onPress={cyclePlaybackRate}
      style={styles.rateButton}
    >
      <TimeLabel seconds={positionSec} />
      <Text
        variant="micro"
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.rate}
      >
        {rate}×
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  playButton: {
    minWidth: PLAY_BUTTON_SIZE,
    minHeight: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  playGlyph: { paddingLeft: spacing.xxs },
  time: { minWidth: PLAY_BUTTON_SIZE, fontVariant: ['tabular-nums'] },
  rateButton: { minWidth: PLAY_BUTTON_SIZE, justifyContent: 'center', gap: spacing.xxs },
  rate: { paddingVertical: 1, borderRadius: radii.chip, backgroundColor: colors.accent },
}));
