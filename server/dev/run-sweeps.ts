import type { Context } from '../src/context.js';
import { sweeps } from '../src/modules/index.js';

/** Applies everything that is due now, without waiting for the sweeps' intervals. */
export async function runSweeps(context: Context): Promise<void> {
  for (const sweep of sweeps) await sweep.run(context);
}
