import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` `delayMs` after `trigger` last changed. A null `trigger` cancels the timer. */
export function useTimeout(trigger: unknown, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (trigger === null) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [trigger, delayMs]);
}
