import type { ServerModule } from '../server-module.js';
import { threadRoutes } from './routes.js';

export const threadsModule: ServerModule = { routes: threadRoutes };
