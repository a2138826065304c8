import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Dismissals = Record<'match' | 'inbox', boolean>;

/** Where the notification card was answered. Like the permission, it belongs to the phone. */
export const usePushPromptStore = create<Dismissals>()(
  persist((): Dismissals => ({ match: false, inbox: false }), {
    name: 'quindi.pushPrompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissPushPrompt(surface: keyof Dismissals): void {
  usePushPromptStore.setState({ [surface]: true });
}
