import type { ServerModule } from '../server-module.js';
import { mediaRoutes } from './routes.js';

const STAGING_SWEEP_INTERVAL_MS = 10 * 60 * 1000;

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  sweeps: [
    {
      name: 'staleStagingDirectories',
      intervalMs: STAGING_SWEEP_INTERVAL_MS,
      run: (context) => context.mediaStore.deleteStaleStagingDirectories(),
    },
  ],
};
