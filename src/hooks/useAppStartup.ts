import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fontAssets } from '../design-system';
import type { DeviceServices } from '../services/device/deviceServices';
import { startServices } from '../services/startServices';

/** Loads fonts and saved state behind the splash screen. Throws a failure to the error boundary. */
export function useAppStartup(deviceServices: DeviceServices): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [hasStarted, setHasStarted] = useState(false);
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    const startup = startServices(deviceServices);
    startup.then(() => setHasStarted(true), setStartError);
    return () => {
      startup.then((stopServices) => stopServices(), setStartError);
    };
  }, [deviceServices]);

  // Text falls back to the system font, so a font that fails to load does not stop the app.
  const isReady = hasStarted && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (startError) {
    void hideAsync();
    throw startError;
  }
  return { isReady };
}
