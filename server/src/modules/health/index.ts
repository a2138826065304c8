import type { ServerModule } from '../server-module.js';
import { healthRoutes } from './routes.js';

export const healthModule: ServerModule = { routes: healthRoutes };
