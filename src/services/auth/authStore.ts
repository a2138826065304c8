import { create } from 'zustand';

/** The bearer token of the signed-in account. Changed only by authSession.ts. */
export const useAuthStore = create<{ token: string | null }>(() => ({ token: null }));

export function getAuthToken(): string | null {
  return useAuthStore.getState().token;
}
