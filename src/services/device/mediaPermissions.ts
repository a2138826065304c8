import { useCameraPermissions, useMicrophonePermissions } from 'expo-camera';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export type MediaPermission = 'photos' | 'camera' | 'microphone';

/** Each function shows the system prompt if the system still allows one. */
export type PermissionRequests = Record<MediaPermission, () => Promise<{ granted: boolean }>>;

export function usePermissionRequests(): PermissionRequests {
  const [, camera] = useCameraPermissions({ get: false });
  const [, microphone] = useMicrophonePermissions({ get: false });
  return { camera, microphone, photos: requestMediaLibraryPermissionsAsync };
}
