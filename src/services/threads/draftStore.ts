import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Unsent text by the partner's user id, because a draft can precede its thread. */
type DraftState = { drafts: Partial<Record<string, string>> };

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), {
    name: 'quindi.drafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getDraft(partnerId: string): string {
  return useDraftStore.getState().drafts[partnerId] ?? '';
}

export function saveDraft(partnerId: string, text: string): void {
  useDraftStore.setState(({ drafts: { [partnerId]: _previous, ...otherDrafts } }) => ({
    drafts: text.trim() === '' ? otherDrafts : { ...otherDrafts, [partnerId]: text },
  }));
}

export function clearDrafts(): void {
  useDraftStore.setState({ drafts: {} });
}
