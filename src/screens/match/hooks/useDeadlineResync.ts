import { useEffect, useEffectEvent } from 'react';
import { useHasPassed } from './useServerTime';

const EVENT_GRACE_MS = 2000;

/** Calls `resync` once when `deadline` has passed and the server's event has not replaced it. */
export function useDeadlineResync(deadline: string | null, resync: () => unknown): void {
  const isOverdue = useHasPassed(deadline, EVENT_GRACE_MS);
  const runResync = useEffectEvent(resync);
  useEffect(() => {
    if (isOverdue) runResync();
  }, [isOverdue, deadline]);
}
