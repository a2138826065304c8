import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { request } from '../services/api/client';
import type { DeviceToken } from '../services/device/pushNotifications';
import { queryClient } from '../services/query/queryClient';
import { usePushPermission } from './usePushPermission';

const TOKEN_QUERY_KEY = ['deviceToken'];

/** Runs once for each sign-in and launch. After a failure it runs again when the connection returns. */
const RUN_ONCE_OPTIONS = { staleTime: Infinity, meta: { resync: false } };

async function registerDeviceToken(deviceToken: DeviceToken): Promise<DeviceToken> {
  await request('put', '/me/device-token', { body: deviceToken });
  return deviceToken;
}

/** Keeps the server informed of this phone's push token while notifications are allowed. */
export function usePushRegistration(): void {
  const { pushNotifications } = useDeviceServices();
  const isGranted = usePushPermission().permission === 'granted';

  const { data: deviceToken } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: isGranted ? () => pushNotifications.getDeviceToken() : skipToken,
    ...RUN_ONCE_OPTIONS,
  });
  useEffect(
    () =>
      pushNotifications.onDeviceTokenChange((changedToken) =>
        queryClient.setQueryData(TOKEN_QUERY_KEY, changedToken),
      ),
    [pushNotifications],
  );

  useQuery({
    queryKey: ['pushRegistration', deviceToken],
    queryFn: isGranted && deviceToken ? () => registerDeviceToken(deviceToken) : skipToken,
    ...RUN_ONCE_OPTIONS,
  });
}
