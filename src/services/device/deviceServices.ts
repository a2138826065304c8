import { getApiBaseUrl } from './apiBaseUrl';
import { appleSignIn } from './appleSignIn';
import { tokenStore } from './tokenStore';

/** The implementations that run on a phone. Each member's interface is in its own file. */
export const nativeDeviceServices = {
  appleSignIn,
  getApiBaseUrl,
  tokenStore,
};

export type DeviceServices = typeof nativeDeviceServices;
