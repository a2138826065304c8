import { createPersistedStore } from '../createPersistedStore';

/** Unsent text by the partner's user id, because a draft can precede its thread. */
type DraftState = { drafts: Partial<Record<string, string>> };

export const useDraftStore = createPersistedStore<DraftState>('drafts', { drafts: {} });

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
