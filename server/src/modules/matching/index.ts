import type { ServerModule } from '../server-module.js';
import { matchingSweep } from './round.js';
import { matchingRoutes } from './routes.js';
import { requestExpirySweep } from './service.js';

export const matchingModule: ServerModule = {
  routes: matchingRoutes,
  sweeps: [requestExpirySweep, matchingSweep],
};
