import { AppProviders } from '../src/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { devEnvironment } from './environment';
import { DevPanel } from './panel/DevPanel';

/** The app, with the development panel above it. */
export function DevApp() {
  return (
    <AppProviders services={devEnvironment.services}>
      <RootNavigator />
      {devEnvironment.isPanelVisible && <DevPanel />}
    </AppProviders>
  );
}
