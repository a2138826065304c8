import { addSeconds, type Clock } from '../src/clock.js';

export interface AdjustableClock extends Clock {
  advance(seconds: number): void;
}

export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetSeconds = 0;
  return {
    now: () => addSeconds(baseClock.now(), offsetSeconds),
    advance(seconds) {
      offsetSeconds += seconds;
    },
  };
}
