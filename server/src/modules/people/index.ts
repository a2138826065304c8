import type { ServerModule } from '../server-module.js';
import { peopleRoutes } from './routes.js';

export const peopleModule: ServerModule = { routes: peopleRoutes };
