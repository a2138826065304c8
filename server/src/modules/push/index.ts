import type { ServerModule } from '../server-module.js';
import { pushRoutes } from './routes.js';
import { sessionPushFanOutJob, sessionPushJob } from './session-pushes.js';
import { threadPushJob, threadPushSweep } from './thread-pushes.js';

export const pushModule: ServerModule = {
  routes: pushRoutes,
  sweeps: [threadPushSweep],
  jobs: [threadPushJob, sessionPushFanOutJob, sessionPushJob],
};
