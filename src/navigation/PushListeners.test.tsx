import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderApp, server, setOffline } from '../../test/support';
import { signOut } from '../services/auth/authSession';
import { pushNotifications } from '../services/device/pushNotifications';
import { queryClient } from '../services/query/queryClient';
import { navigationRef } from './navigationRef';

const native = jest.mocked(Notifications);
const THREAD_DATA = { kind: 'dm', threadId: 'thread-1' };

// The app reads only these fields of the library's objects.
const buildNotification = (data: object, date = 1) =>
  ({
    date,
    request: { identifier: 'collapse-id', content: { data } },
  }) as Notifications.Notification;
const buildResponse = (data: object, date?: number) => ({
  actionIdentifier: 'default',
  notification: buildNotification(data, date),
});

function launchApp(isGranted = true) {
  const permission = { granted: isGranted, canAskAgain: false };
  native.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
  return renderApp({ services: { pushNotifications } });
}

function tapNotification(data: object, date?: number): void {
  const listener = native.addNotificationResponseReceivedListener.mock.lastCall?.[0];
  act(() => listener?.(buildResponse(data, date)));
}

const listRegistrations = () =>
  server.getRequests('put', '/me/device-token').map(({ body }) => body);
const listRouteNames = () => navigationRef.getRootState()?.routes.map((route) => route.name);

beforeEach(() => {
  jest.clearAllMocks();
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'first' });
  server.respond('put', '/me/device-token', undefined);
});

describe('the device token', () => {
  it('is registered for a member, and again when it changes', async () => {
    await launchApp();
    await waitFor(() => expect(listRegistrations()).toHaveLength(1));

    act(() => native.addPushTokenListener.mock.lastCall?.[0]({ type: 'android', data: 'second' }));

    await waitFor(() =>
      expect(listRegistrations()).toEqual([
        { token: 'first', platform: 'android' },
        { token: 'second', platform: 'android' },
      ]),
    );
  });

  it('is registered after a failure once the connection returns', async () => {
    server.reject('put', '/me/device-token', 429, { code: 'rate_limited' });
    await launchApp();
    await waitFor(() => expect(listRegistrations()).toHaveLength(1));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    setOffline(true);
    setOffline(false);

    await waitFor(() => expect(listRegistrations()).toHaveLength(2));
  });

  it('is not requested without permission, and the app still opens', async () => {
    await launchApp(false);

    expect(listRouteNames()).toEqual(['Tabs']);
    expect(native.getDevicePushTokenAsync).not.toHaveBeenCalled();
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is invalidated by a sign-out without a connection', async () => {
    await launchApp();
    setOffline(true);

    await act(signOut);

    expect(native.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(native.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a tapped notification', () => {
  it('opens its thread once from a cold start', async () => {
    native.getLastNotificationResponse.mockReturnValueOnce(buildResponse(THREAD_DATA));
    await launchApp();
    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'Thread']));
    act(() => navigationRef.goBack());

    tapNotification(THREAD_DATA);

    expect(listRouteNames()).toEqual(['Tabs']);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('opens a thread again for its next notification', async () => {
    await launchApp();
    tapNotification(THREAD_DATA, 1);
    act(() => navigationRef.goBack());

    tapNotification(THREAD_DATA, 2);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { threadId: 'thread-1' },
    });
  });

  it('opens the session of a match', async () => {
    await launchApp();

    tapNotification({ kind: 'match', sessionId: 'session-1' });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Session',
      params: { sessionId: 'session-1' },
    });
  });

  it('opens nothing when its data is unknown', async () => {
    await launchApp();

    tapNotification({ threadId: 7 });

    expect(listRouteNames()).toEqual(['Tabs']);
  });
});

it.each([
  ['thread-1', false],
  ['thread-2', true],
])('with thread-1 on screen, a banner for %s shows: %s', async (threadId, shouldShowBanner) => {
  await launchApp();
  act(() => navigationRef.navigate('Thread', { threadId: 'thread-1' }));

  const handler = native.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(buildNotification({ kind: 'dm', threadId }));

  expect(behavior).toMatchObject({ shouldShowBanner, shouldPlaySound: shouldShowBanner });
});
