import { createPersistedStore } from './createPersistedStore';

export type AppearancePreference = 'system' | 'light' | 'dark';

/** A setting of the phone, not of the account, so it survives sign-out. */
export const useAppearanceStore = createPersistedStore<{ preference: AppearancePreference }>(
  'appearance',
  { preference: 'system' },
);

export function setAppearancePreference(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}
