import { useMutation, useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { queryClient } from '../services/query/queryClient';

const QUERY_KEY = ['pushPermission'];

/**
 * The permission is undefined until it has been read. Like any query, it is read again when the
 * app returns to the foreground, which picks up a change in system settings.
 */
export function usePushPermission() {
  const { pushNotifications } = useDeviceServices();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => pushNotifications.getPermission() });
  const mutation = useMutation({
    mutationFn: () => pushNotifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return { permission: query.data, requestPermission: mutation.mutate };
}
