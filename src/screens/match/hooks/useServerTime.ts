import { useSyncExternalStore } from 'react';
import { getServerNow } from '../../../services/realtime/serverClock';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Returns the whole seconds until `deadline` on the server's clock. Re-renders once a second. */
export function useRemainingSeconds(deadline: string): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((Date.parse(deadline) - getServerNow()) / 1000)),
  );
}

/** Returns whether the server's clock is `delayMs` past `deadline`. Re-renders only on a change. */
export function useHasPassed(deadline: string | null, delayMs = 0): boolean {
  return useSyncExternalStore(
    deadline === null ? subscribeToNothing : subscribeToClock,
    () => deadline !== null && getServerNow() >= Date.parse(deadline) + delayMs,
  );
}
