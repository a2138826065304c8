import { useState } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { createStyles, sizes, Touchable } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';

/** The large avatar. A photo opens in the full-screen viewer. */
export function ProfilePhoto({ person }: { person: Schemas['Person'] }) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const avatar = <PersonAvatar person={person} size={sizes.avatarLarge} />;
  if (!person.photo) return <View style={styles.ring}>{avatar}</View>;
  return (
    <>
      <Touchable
        accessibilityLabel="View profile photo"
        onPress={() => setIsViewerOpen(true)}
        style={styles.ring}
      >
        {avatar}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[person.photo]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  ring: {
    alignSelf: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
}));
