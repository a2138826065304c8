import type { StyleProp, ViewStyle } from 'react-native';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { Banner } from '../../design-system';
import { usePushPermission } from '../../hooks/usePushPermission';
import { showErrorToast } from '../showErrorToast';

/** Says that the phone blocks notifications, and offers the way to allow them. */
export function PushSettingsBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { openSystemSettings } = useDeviceServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'askable'
      ? { label: 'Turn on', onPress: () => requestPermission() }
      : { label: 'Open Settings', onPress: () => void openSystemSettings().catch(showErrorToast) };
  return (
    <Banner
      tone="info"
      icon="bell-off"
      message="Notifications are off on this phone."
      action={action}
      style={style}
    />
  );
}
