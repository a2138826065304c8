import { useEffect } from 'react';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { usePushRegistration } from '../hooks/usePushRegistration';
import type { NotificationData } from '../services/device/pushNotifications';
import { navigationRef } from './navigationRef';

function isConversationOnScreen(data: NotificationData): boolean {
  const params: NotificationData = navigationRef.getCurrentRoute()?.params;
  return ['threadId', 'sessionId'].some(
    (key) => data?.[key] !== undefined && data[key] === params?.[key],
  );
}

function openConversation(data: NotificationData): void {
  if (isConversationOnScreen(data)) return;
  const { threadId, sessionId } = data ?? {};
  if (typeof threadId === 'string') navigationRef.navigate('Thread', { threadId });
  else if (typeof sessionId === 'string') navigationRef.navigate('Session', { sessionId });
}

/** Mounted once while a member is signed in. */
export function PushListeners() {
  const { pushNotifications } = useDeviceServices();
  usePushRegistration();
  useEffect(() => pushNotifications.onNotificationOpened(openConversation), [pushNotifications]);
  useEffect(
    () => pushNotifications.filterBanners((data) => !isConversationOnScreen(data)),
    [pushNotifications],
  );
  return null;
}
