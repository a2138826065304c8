import { useSyncExternalStore } from 'react';
import { navigationRef } from '../../navigation/navigationRef';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

export function isSessionOnScreen(sessionId: string | null): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Session' && route.params.sessionId === sessionId;
}

export function useIsSessionOnScreen(sessionId: string | null): boolean {
  return useSyncExternalStore(subscribeToNavigation, () => isSessionOnScreen(sessionId));
}

export function openSession(sessionId: string): void {
  navigationRef.navigate('Session', { sessionId }, { pop: true });
}
