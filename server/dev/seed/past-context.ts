import { addSeconds } from '../../src/clock.js';
import type { Context } from '../../src/context.js';
import { createAdjustableClock } from '../adjustable-clock.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A context whose clock is stopped `ageMinutes` ago, so that services write rows of that age. */
export function createPastContext(context: Context, ageMinutes: number) {
  const startTime = addSeconds(context.clock.now(), -ageMinutes * 60);
  return { ...context, clock: createAdjustableClock({ now: () => startTime }) };
}

export type PastContext = ReturnType<typeof createPastContext>;
