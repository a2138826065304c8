import { View } from 'react-native';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import {
  Button,
  createStyles,
  IconTile,
  Sheet,
  Text,
  Touchable,
  type IconName,
  type PastelName,
} from '../../design-system';
import type { MediaPermission } from '../../services/device/mediaPermissions';
import type { MediaSource, PickRequest } from '../../services/device/mediaPicker';
import { createLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { showErrorToast } from '../showErrorToast';
import { usePermissionCheck } from './usePermissionCheck';

const ICON_TILE_SIZE = 48;
const PREVIEW_HEIGHT = 104;

interface SourceOption {
  source: MediaSource;
  label: string;
  icon: IconName;
  pastel: PastelName;
  permissions: MediaPermission[];
}

const LIBRARY_OPTION: SourceOption = {
  source: 'library',
  label: 'Choose from library',
  icon: 'image',
  pastel: 'purple',
  permissions: ['photos'],
};

const CAMERA_OPTIONS: Record<PickRequest['type'], SourceOption> = {
  photo: {
    source: 'camera',
    label: 'Take a photo',
    icon: 'camera',
    pastel: 'orange',
    permissions: ['camera'],
  },
  video: {
    source: 'camera',
    label: 'Record a video',
    icon: 'video',
    pastel: 'pink',
    permissions: ['camera', 'microphone'],
  },
};

interface MediaSourceSheetProps {
  /** The sheet is open while this is set. Keep the component mounted until `onPicked`. */
  request: PickRequest | null;
  onClose: () => void;
  /** Receives at least one item. The caller owns the files, and deletes them when done. */
  onPicked: (media: LocalMedia[]) => void;
}

function getTitle(request: PickRequest): string {
  if (request.type === 'video') return 'Add a video';
  return request.maxCount > 1 ? 'Add photos' : 'Add a photo';
}

/** Offers the library and the camera, and asks for the permissions that the choice needs. */
export function MediaSourceSheet({ request, onClose, onPicked }: MediaSourceSheetProps) {
  const styles = useStyles();
  const { CameraPreview, pickMedia } = useDeviceServices();
  const checkPermissions = usePermissionCheck();
  if (!request) return null;

  const pickFromSource = async ({ source, permissions }: SourceOption) => {
    onClose();
    if (!(await checkPermissions(...permissions))) return;
    const capturedMedia = await pickMedia(request, source);
    if (capturedMedia.length > 0) onPicked(await Promise.all(capturedMedia.map(createLocalMedia)));
  };

  return (
    <Sheet isOpen onClose={onClose} title={getTitle(request)}>
      <View style={styles.options}>
        {[LIBRARY_OPTION, CAMERA_OPTIONS[request.type]].map((option) => (
          <Touchable
            key={option.source}
            accessibilityLabel={option.label}
            onPress={() => void pickFromSource(option).catch(showErrorToast)}
            style={styles.option}
          >
            <View style={styles.preview}>
              {option.source === 'camera' && <CameraPreview />}
              <IconTile icon={option.icon} pastel={option.pastel} size={ICON_TILE_SIZE} />
            </View>
            <Text variant="labelSmall" align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
}));
