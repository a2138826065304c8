import type { ServerModule } from '../server-module.js';
import { moderationRoutes } from './routes.js';
import { suspensionExpirySweep } from './suspensions.js';

export const moderationModule: ServerModule = {
  routes: moderationRoutes,
  sweeps: [suspensionExpirySweep],
};
