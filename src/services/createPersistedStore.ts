import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A store that writes each change to the phone's storage, or only the part that `partialize`
 * returns. `startServices` restores it with `persist.rehydrate()` before the first screen renders.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  partialize: (state: State) => State = (state) => state,
) {
  return create<State>()(
    persist(() => initialState, {
      name: `quindi.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize,
    }),
  );
}
