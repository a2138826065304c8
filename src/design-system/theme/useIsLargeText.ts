import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '../tokens/typography';

/** True when the system's text size is so large that decoration must give up its space. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScale.compact;
}
