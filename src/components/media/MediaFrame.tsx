import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../design-system';

/** Taller and wider pictures are cropped, so that one never takes over a list. */
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** A rounded box as wide as its parent, whose height is known before anything has loaded. */
export function MediaFrame({ aspectRatio, children }: PropsWithChildren<{ aspectRatio: number }>) {
  const styles = useStyles();
  const boundedRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
  return <View style={[styles.frame, { aspectRatio: boundedRatio }]}>{children}</View>;
}

const useStyles = createStyles(({ radii, spacing }) => ({
  frame: {
    width: '100%',
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.bubble,
  },
}));
