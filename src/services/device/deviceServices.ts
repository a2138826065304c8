import { getApiBaseUrl } from './apiBaseUrl';
import { appleSignIn } from './appleSignIn';
import { pushNotifications } from './pushNotifications';
import { tokenStore } from './tokenStore';

/** The implementations that run on a phone. Each member's interface is in its own file. */
export const nativeDeviceServices = {
  appleSignIn,
  getApiBaseUrl,
  pushNotifications,
  tokenStore,
};

export type DeviceServices = typeof nativeDeviceServices;
