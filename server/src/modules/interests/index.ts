import type { ServerModule } from '../server-module.js';
import { interestsRoutes } from './routes.js';

export const interestsModule: ServerModule = { routes: interestsRoutes };
