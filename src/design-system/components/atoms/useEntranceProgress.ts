import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that eases from 0 to 1 after mount; at once under Reduce Motion. */
export function useEntranceProgress(durationMs: number, delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing })));
  }, [delayMs, durationMs, progress]);

  return progress;
}
