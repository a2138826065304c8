import type { ServerModule } from '../server-module.js';
import { eraseUserJob } from './erasure.js';
import { retentionJobs } from './retention.js';
import { deletionRoutes } from './routes.js';

export const deletionModule: ServerModule = {
  routes: deletionRoutes,
  jobs: [eraseUserJob, ...retentionJobs],
};
