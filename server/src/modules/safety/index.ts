import type { ServerModule } from '../server-module.js';
import { safetyRoutes } from './routes.js';

export const safetyModule: ServerModule = { routes: safetyRoutes };
