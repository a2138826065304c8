import { presenceSweep } from '../realtime/presence.js';
import { accountModule } from './account/index.js';
import { authModule } from './auth/index.js';
import { deletionModule } from './deletion/index.js';
import { healthModule } from './health/index.js';
import { interestsModule } from './interests/index.js';
import { matchingModule } from './matching/index.js';
import { mediaModule } from './media/index.js';
import { moderationModule } from './moderation/index.js';
import { peopleModule } from './people/index.js';
import { postsModule } from './posts/index.js';
import { pushModule } from './push/index.js';
import { safetyModule } from './safety/index.js';
import { sessionsModule } from './sessions/index.js';
import { threadsModule } from './threads/index.js';

const modules = [
  healthModule,
  authModule,
  accountModule,
  interestsModule,
  matchingModule,
  sessionsModule,
  threadsModule,
  peopleModule,
  mediaModule,
  pushModule,
  postsModule,
  safetyModule,
  moderationModule,
  deletionModule,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const sweeps = [presenceSweep, ...modules.flatMap((module) => module.sweeps ?? [])];
export const jobs = modules.flatMap((module) => module.jobs ?? []);
