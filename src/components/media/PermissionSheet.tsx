import { create } from 'zustand';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { ConfirmSheet } from '../../design-system';
import type { MediaPermission } from '../../services/device/mediaPermissions';
import { showErrorToast } from '../showErrorToast';

const EXPLANATIONS: Record<MediaPermission, { title: string; message: string }> = {
  photos: {
    title: 'Allow access to your photos',
    message:
      'Quindi needs it to share the photos and videos you pick. Their location is always removed.',
  },
  camera: {
    title: 'Allow access to the camera',
    message: 'Quindi needs it to take a photo or video. Nothing is shared until you choose to.',
  },
  microphone: {
    title: 'Allow access to the microphone',
    message: 'Quindi needs it for voice notes and the sound in videos, and only while you record.',
  },
};

const useDenialStore = create<{ permission: MediaPermission | null }>(() => ({ permission: null }));

/** Explains why a denied permission is needed, and links to the system settings. */
export function showPermissionSheet(permission: MediaPermission): void {
  useDenialStore.setState({ permission });
}

function closePermissionSheet(): void {
  useDenialStore.setState({ permission: null });
}

/** Mount it once, inside `SheetProvider`. */
export function PermissionSheetHost() {
  const { openSystemSettings } = useDeviceServices();
  const permission = useDenialStore((state) => state.permission);
  if (!permission) return null;
  return (
    <ConfirmSheet
      isOpen
      {...EXPLANATIONS[permission]}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onClose={closePermissionSheet}
      onConfirm={() => {
        closePermissionSheet();
        openSystemSettings().catch(showErrorToast);
      }}
    />
  );
}
