import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../tokens/layout';

/** Returns the distance between the bottom of the window and a bar or button anchored there. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
