import { View } from 'react-native';
import { createStyles, Icon, IconButton, ProgressRing, sizes } from '../../design-system';

const RING_SIZE = 34;
/** A short arc shows that the upload has started. */
const MIN_RING_PROGRESS = 0.06;

interface UploadOverlayProps {
  /** From 0 to 1. */
  progress: number;
  onCancel?: () => void;
}

/** Covers a picture that is being uploaded with a progress ring. */
export function UploadOverlay({ progress, onCancel }: UploadOverlayProps) {
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <View
        accessible
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.disc}
      >
        <ProgressRing progress={Math.max(MIN_RING_PROGRESS, progress)} size={RING_SIZE} />
        {!onCancel && (
          <View style={styles.layer}>
            <Icon name="arrow-up" color="accent" size={sizes.iconSmall} />
          </View>
        )}
      </View>
      {onCancel && (
        <IconButton
          icon="x"
          iconSize={sizes.iconSmall}
          accessibilityLabel="Cancel upload"
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  disc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.raised },
  cancel: { position: 'absolute' },
}));
