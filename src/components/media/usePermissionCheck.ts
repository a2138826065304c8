import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import type { MediaPermission } from '../../services/device/mediaPermissions';
import { showPermissionSheet } from './PermissionSheet';

/** The returned function asks for each permission in turn, and explains the first denied one. */
export function usePermissionCheck() {
  const { usePermissionRequests } = useDeviceServices();
  const requests = usePermissionRequests();

  return async function checkPermissions(...permissions: MediaPermission[]): Promise<boolean> {
    for (const permission of permissions) {
      const { granted } = await requests[permission]();
      if (granted) continue;
      showPermissionSheet(permission);
      return false;
    }
    return true;
  };
}
