import type { ServerModule } from '../server-module.js';
import { sessionDeadlineSweep } from './lifecycle.js';
import { sessionRoutes } from './routes.js';

export const sessionsModule: ServerModule = {
  routes: sessionRoutes,
  sweeps: [sessionDeadlineSweep],
};
