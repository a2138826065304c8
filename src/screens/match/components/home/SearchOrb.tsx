import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Orb,
  ORB_RING_RATIO,
  ProgressRing,
  Ripple,
  spacing,
  Touchable,
} from '../../../../design-system';
import { LIMITS } from '../../../../services/api/limits.generated';
import type { Schemas } from '../../../../services/api/types';
import { formatDuration } from '../../../../utils/time';
import type { SearchState } from '../../hooks/useSearch';
import { useRemainingSeconds } from '../../hooks/useServerTime';
import { OrbitingInterests } from './OrbitingInterests';

const ORB_MIN_SIZE = 130;
/** The height that the header, the texts, one button and the tab bar take on Home. */
const RESERVED_HEIGHT = 360;
const WINDOW_HEIGHT_RATIO = 0.268;
const SEARCHING_SCALE = 0.77;
const PROGRESS_RING_RATIO = 0.93;

interface SearchOrbProps {
  search: SearchState;
  interests: Schemas['Interest'][];
  isStarting: boolean;
  isOnline: boolean;
  onPress: () => void;
}

function useOrbSize(): number {
  const { width, height } = useWindowDimensions();
  const fittingSize = Math.min(
    (width - 2 * spacing.gutter) / ORB_RING_RATIO,
    (height - RESERVED_HEIGHT) / ORB_RING_RATIO,
    height * WINDOW_HEIGHT_RATIO,
  );
  return Math.round(Math.max(ORB_MIN_SIZE, fittingSize));
}

/** The control that starts a search, and the animation of that search. */
export function SearchOrb({ search, interests, isStarting, isOnline, onPress }: SearchOrbProps) {
  const size = useOrbSize();
  const isFocused = useIsFocused();

  if (search.phase === 'searching') {
    return (
      <View style={styles.stage}>
        {isFocused && <Ripple size={size * ORB_RING_RATIO} style={styles.layer} />}
        <ElapsedTimeOrb size={size} expiresAt={search.matchRequest.expiresAt} />
        {isFocused && <OrbitingInterests interests={interests} orbSize={size} />}
      </View>
    );
  }

  const isMatched = search.phase === 'matched';
  return (
    <Touchable
      accessibilityLabel={isMatched ? 'Go back to your chat' : 'Find a match'}
      aria-busy={isStarting}
      disabled={isStarting || (!isOnline && !isMatched)}
      onPress={onPress}
      style={styles.stage}
    >
      <Orb size={size} label="15?" scale={isStarting ? SEARCHING_SCALE : 1} />
    </Touchable>
  );
}

function ElapsedTimeOrb({ size, expiresAt }: { size: number; expiresAt: string }) {
  const elapsedSeconds = Math.max(0, LIMITS.searchTimeoutSeconds - useRemainingSeconds(expiresAt));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Searching for ${elapsedSeconds} s`}
      style={styles.stage}
    >
      <Orb
        size={size}
        scale={SEARCHING_SCALE}
        label={formatDuration(elapsedSeconds)}
        labelKind="timer"
      />
      <View style={styles.layer}>
        <ProgressRing
          progress={elapsedSeconds / LIMITS.searchTimeoutSeconds}
          size={size * PROGRESS_RING_RATIO}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
