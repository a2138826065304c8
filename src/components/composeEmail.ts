import { openURL } from 'expo-linking';
import { showToast } from '../design-system';

/** Opens the mail app, or shows `address` on a phone that has none. */
export function composeEmail(address: string): void {
  openURL(`mailto:${address}`).catch(() =>
    showToast({ message: `We couldn’t open a mail app. Write to ${address}.` }),
  );
}
