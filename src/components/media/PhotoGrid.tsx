import { useState } from 'react';
import { View } from 'react-native';
import { createStyles, Touchable } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getAspectRatio, getMediaId } from '../../services/media/mediaSources';
import { MediaFrame } from './MediaFrame';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';
import { useBlur } from './useBlur';

/** By photo count: the grid's aspect ratio, and the photo indexes in each column. */
const GRID_LAYOUTS: Record<number, { aspectRatio: number; columns: number[][] }> = {
  2: { aspectRatio: 8 / 5, columns: [[0], [1]] },
  3: { aspectRatio: 4 / 3, columns: [[0], [1, 2]] },
  4: {
    aspectRatio: 6 / 5,
    columns: [
      [0, 2],
      [1, 3],
    ],
  },
};

interface PhotoGridProps {
  /** One to four. */
  photos: readonly DisplayMedia[];
  /** Hides the photos until one is tapped. */
  isBlurred?: boolean;
  onLongPress?: () => void;
}

/** Fills its parent's width. A tap opens the full-screen viewer. */
export function PhotoGrid({ photos, isBlurred: startsBlurred, onLongPress }: PhotoGridProps) {
  const styles = useStyles();
  const { isBlurred, reveal } = useBlur(photos.map(getMediaId).join(), startsBlurred);
  // A snapshot, so that the open viewer is unaffected when a list recycles this row.
  const [viewer, setViewer] = useState<{ photos: typeof photos; initialIndex: number } | null>(
    null,
  );
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  const layout = GRID_LAYOUTS[photos.length];
  const columns = layout?.columns ?? [[0]];

  function renderTile(index: number) {
    const photo = photos[index];
    if (!photo) return null;
    const label = layout ? `Photo ${index + 1} of ${photos.length}` : 'Photo';
    return (
      <Touchable
        key={index}
        accessibilityLabel={isBlurred ? `Show hidden ${label.toLowerCase()}` : label}
        onPress={() => (isBlurred ? reveal() : setViewer({ photos, initialIndex: index }))}
        onLongPress={onLongPress}
        style={styles.tile}
      >
        <MediaImage
          media={photo}
          variant={layout ? 'thumbnail' : 'original'}
          isBlurred={isBlurred}
        />
      </Touchable>
    );
  }

  return (
    <>
      <MediaFrame aspectRatio={layout?.aspectRatio ?? getAspectRatio(firstPhoto)}>
        {columns.map((indexes) => (
          <View key={indexes[0]} style={styles.column}>
            {indexes.map(renderTile)}
          </View>
        ))}
      </MediaFrame>
      {viewer && <PhotoViewer {...viewer} onClose={() => setViewer(null)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  column: { flex: 1, gap: spacing.xxs },
  tile: { flex: 1, backgroundColor: colors.skeleton },
}));
