import type { ServerModule } from '../server-module.js';
import { accountRoutes } from './routes.js';

export const accountModule: ServerModule = { routes: accountRoutes };
