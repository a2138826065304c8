import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';
import type { Sweep } from '../jobs/sweep.js';

/** What one domain contributes to the running server. */
export interface ServerModule {
  routes?: Route[];
  sweeps?: Sweep[];
  jobs?: Job[];
}
