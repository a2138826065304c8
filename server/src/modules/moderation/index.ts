import type { ServerModule } from '../server-module.js';

export const moderationModule: ServerModule = {};
