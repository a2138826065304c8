import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../design-system';

/** Matches the status bar and the native root view to the theme, which can differ from the system's. */
export function useSystemAppearance(): void {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
    void setBackgroundColorAsync(colors.background);
  }, [scheme, colors.background]);
}
