import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** True on short phones, where illustrations shrink to keep the buttons in view. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= COMPACT_MAX_HEIGHT;
}
