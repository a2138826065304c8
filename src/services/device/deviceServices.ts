import { getApiBaseUrl } from './apiBaseUrl';
import { appleSignIn } from './appleSignIn';
import { pushNotifications } from './pushNotifications';
import { CameraPreview } from './CameraPreview';
import { reportError } from './crashReporter';
import { mediaFiles } from './mediaFiles';
import { usePermissionRequests } from './mediaPermissions';
import { pickMedia } from './mediaPicker';
import { openSystemSettings } from './systemSettings';
import { tokenStore } from './tokenStore';
import { useVoiceRecorder } from './voiceRecorder';

/** The implementations that run on a phone. Each member's interface is in its own file. */
export const nativeDeviceServices = {
  appleSignIn,
  getApiBaseUrl,
  pushNotifications,
  reportError,
  tokenStore,
  CameraPreview,
  mediaFiles,
  openSystemSettings,
  pickMedia,
  usePermissionRequests,
  useVoiceRecorder,
};

export type DeviceServices = typeof nativeDeviceServices;
