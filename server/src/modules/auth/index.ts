import type { ServerModule } from '../server-module.js';
import { authRoutes } from './routes.js';

export const authModule: ServerModule = { routes: authRoutes };
