import { randomUUID } from 'expo-crypto';
import type {
  PushNotifications,
  PushPermission,
} from '../../src/services/device/pushNotifications';

const subscribeToNothing = () => () => undefined;

/** Grants permission when asked. The development server logs the notifications that it would send. */
export function createFakePushNotifications(): PushNotifications {
  let permission: PushPermission = 'askable';
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = 'granted';
      return Promise.resolve(permission);
    },
    getDeviceToken: () => Promise.resolve({ token: randomUUID(), platform: 'ios' }),
    unregister: () => Promise.resolve(),
    onDeviceTokenChange: subscribeToNothing,
    onNotificationOpened: subscribeToNothing,
    filterBanners: subscribeToNothing,
  };
}
