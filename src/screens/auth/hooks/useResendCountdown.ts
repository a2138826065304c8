import { useEffect, useState } from 'react';
import { LIMITS } from '../../../services/api/limits.generated';

const TICK_INTERVAL_MS = 250;

/** Reads the wall clock, because timers stop while the user is in their mail app. */
export function useResendCountdown() {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, LIMITS.signInCodeResendSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setElapsedSeconds(Math.floor(Math.abs(Date.now() - sentAtMs) / 1000));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, sentAtMs]);

  function restart(): void {
    setSentAtMs(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restart };
}
