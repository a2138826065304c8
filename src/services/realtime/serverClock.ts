/** The phone's wall clock is only a first estimate: it can be wrong, and can change at any time. */
let anchor = { serverTimeMs: Date.now(), monotonicTimeMs: performance.now() };

export function anchorServerClock(serverTime: string): void {
  anchor = { serverTimeMs: Date.parse(serverTime), monotonicTimeMs: performance.now() };
}

/**
 * Returns the server's current time in milliseconds since the epoch. `performance.now` can stop
 * while the phone sleeps; the ping at each return to the foreground anchors the clock again.
 */
export function getServerNow(): number {
  return anchor.serverTimeMs + (performance.now() - anchor.monotonicTimeMs);
}
