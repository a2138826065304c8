import type { DeviceServices } from '../../src/services/device/deviceServices';
import { fakeAppleSignIn } from './appleSignIn';
import { createFakePushNotifications } from './pushNotifications';
import { fakeMediaServices } from './media';
import { fakeTokenStore } from './tokenStore';

/** The stand-ins for the browser preview and for Jest. */
export function createFakeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    appleSignIn: fakeAppleSignIn,
    getApiBaseUrl: () => apiBaseUrl,
    pushNotifications: createFakePushNotifications(),
    reportError: (error) => console.error(error),
    tokenStore: fakeTokenStore,
    ...fakeMediaServices,
  };
}
