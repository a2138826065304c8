import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from '../context.js';

/** Work that every process repeats at a short interval, such as applying due deadlines. */
export interface Sweep {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<void>;
}

/** Runs `sweep` until `signal` aborts. Runs never overlap, and a failed one is logged. */
export async function repeatSweep(context: Context, sweep: Sweep, signal: AbortSignal) {
  while (!signal.aborted) {
    // The timer rejects only when `signal` aborts, which ends the loop.
    const interval = delay(sweep.intervalMs, undefined, { signal }).catch(() => undefined);
    try {
      await sweep.run(context);
    } catch (error) {
      context.logger.error({ error, sweep: sweep.name }, 'Sweep failed');
    }
    await interval;
  }
}
