import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device/deviceServices';

export function App({ services }: { services: DeviceServices }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
