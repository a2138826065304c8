import type { ServerModule } from '../server-module.js';

export const threadsModule: ServerModule = {};
