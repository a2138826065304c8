import type { ServerModule } from '../server-module.js';
import { postRoutes } from './routes.js';

export const postsModule: ServerModule = { routes: postRoutes };
