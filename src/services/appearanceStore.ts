import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearancePreference = 'system' | 'light' | 'dark';

/** A setting of the phone, not of the account, so it survives sign-out. */
export const useAppearanceStore = create<{ preference: AppearancePreference }>()(
  persist((): { preference: AppearancePreference } => ({ preference: 'system' }), {
    name: 'quindi.appearance',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearancePreference(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}
