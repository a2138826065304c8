import { openSettings } from 'expo-linking';

/** Opens this app's page in the phone's settings. */
export function openSystemSettings(): Promise<void> {
  return openSettings();
}
