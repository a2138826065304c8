import type { ServerModule } from '../server-module.js';

export const postsModule: ServerModule = {};
