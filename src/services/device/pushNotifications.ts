import * as Notifications from 'expo-notifications';
import type { RequestBody } from '../api/requestTypes';

/** `askable`: the system prompt can still be shown. `denied`: only system settings can grant it. */
export type PushPermission = 'granted' | 'askable' | 'denied';

export type DeviceToken = RequestBody<'put', '/me/device-token'>;

/** The `data` of a notification. It comes from outside the app, so its reader validates it. */
export type NotificationData = Record<string, unknown> | undefined;

export interface PushNotifications {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getDeviceToken: () => Promise<DeviceToken>;
  onDeviceTokenChange: (listener: (deviceToken: DeviceToken) => void) => () => void;
  /** Invalidates the token and removes the notifications that have arrived. */
  unregister: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onNotificationOpened: (listener: (data: NotificationData) => void) => () => void;
  /** Decides, until the result is called, which notifications show while the app is open. */
  filterBanners: (shouldShow: (data: NotificationData) => boolean) => () => void;
}

/** The server names this channel in every Android notification. */
const ANDROID_CHANNEL_ID = 'conversations';

/** Android 13 shows its permission prompt only once a channel exists. It has no effect on iOS. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and matches',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'denied';
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

export const pushNotifications: PushNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    await createChannel();
    return toDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  onDeviceTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onNotificationOpened(listener) {
    // The tap that launched the app can arrive both as the last response and as an event.
    // Notifications of one conversation share their identifier, so the date tells them apart.
    let lastTapKey: string | undefined;
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const tapKey = `${notification.request.identifier} ${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener(notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  filterBanners(shouldShow) {
    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        const isShown = shouldShow(request.content.data);
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },
};
