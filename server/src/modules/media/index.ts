import type { ServerModule } from '../server-module.js';

export const mediaModule: ServerModule = {};
