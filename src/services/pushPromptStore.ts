import { createPersistedStore } from './createPersistedStore';

type Dismissals = Record<'match' | 'inbox', boolean>;

/** Where the notification card was answered. Like the permission, it belongs to the phone. */
export const usePushPromptStore = createPersistedStore<Dismissals>('pushPrompt', {
  match: false,
  inbox: false,
});

export function dismissPushPrompt(surface: keyof Dismissals): void {
  usePushPromptStore.setState({ [surface]: true });
}
