import type { ServerModule } from '../server-module.js';
import { revokeAppleGrantJob } from './apple-grants.js';
import { authRoutes } from './routes.js';

export const authModule: ServerModule = { routes: authRoutes, jobs: [revokeAppleGrantJob] };
