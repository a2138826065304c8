import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PermissionSheetHost } from './components/media/PermissionSheet';
import { AccountProvider } from './contexts/AccountContext';
import { DeviceServicesContext, useDeviceServices } from './contexts/DeviceServicesContext';
import { ErrorBoundary, SheetProvider, ThemeProvider, ToastHost } from './design-system';
import { useAppStartup } from './hooks/useAppStartup';
import { useSystemAppearance } from './hooks/useSystemAppearance';
import { NavigationProvider } from './navigation/NavigationProvider';
import { useAppearanceStore } from './services/appearanceStore';
import type { DeviceServices } from './services/device/deviceServices';
import { queryClient } from './services/query/queryClient';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: DeviceServices }>) {
  const themePreference = useAppearanceStore((state) => state.preference);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <ErrorBoundary onError={services.reportError}>
              <DeviceServicesContext value={services}>
                <StartedProviders>{children}</StartedProviders>
              </DeviceServicesContext>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartedProviders({ children }: PropsWithChildren) {
  const { isReady } = useAppStartup(useDeviceServices());
  useSystemAppearance();
  if (!isReady) return null;

  // Sheets render at SheetProvider, so it is inside every context that they read.
  return (
    <QueryClientProvider client={queryClient}>
      <AccountProvider>
        <NavigationProvider>
          <SheetProvider>
            {children}
            <PermissionSheetHost />
          </SheetProvider>
        </NavigationProvider>
      </AccountProvider>
      <ToastHost />
    </QueryClientProvider>
  );
}
