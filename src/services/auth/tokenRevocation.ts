import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { ApiError } from '../api/ApiError';
import { requestSignOut } from '../api/client';
import type { TokenStore } from '../device/tokenStore';

/** Tokens that have been signed out on the phone, and that the server may still accept. */
const pendingTokens = createStore<string[]>(() => []);

/** Restores the pending tokens, and retries them at each reconnect until the result is called. */
export async function startTokenRevocation(tokenStore: TokenStore): Promise<() => void> {
  pendingTokens.setState(await tokenStore.readPendingTokens(), true);
  const revokePendingTokens = () =>
    pendingTokens.getState().forEach((token) => void attemptRevocation(token));
  const subscriptions = [
    pendingTokens.subscribe((tokens) => void tokenStore.writePendingTokens(tokens)),
    onlineManager.subscribe((isOnline) => isOnline && revokePendingTokens()),
  ];
  revokePendingTokens();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Revokes `token` and its push registration now, or else at the next reconnect or launch. */
export function revokeToken(token: string): Promise<void> {
  pendingTokens.setState((tokens) => [...tokens, token], true);
  return attemptRevocation(token);
}

async function attemptRevocation(token: string): Promise<void> {
  try {
    await requestSignOut(token);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // `unauthorized` means that the token has expired, or that an earlier attempt arrived.
    if (error.code !== 'unauthorized') return;
  }
  pendingTokens.setState((tokens) => tokens.filter((other) => other !== token), true);
}
