import { statements as accounts } from './0001-accounts.js';
import { statements as interests } from './0002-interests.js';
import { statements as conversations } from './0003-conversations.js';
import { statements as sessions } from './0004-sessions.js';
import { statements as threads } from './0005-threads.js';
import { statements as posts } from './0006-posts.js';
import { statements as safety } from './0007-safety.js';
import { statements as followCounts } from './0008-follow-counts.js';

/** SQL by migration name. Migrations run in name order, and a released one is never edited. */
export const migrationStatements = {
  '0001-accounts': accounts,
  '0002-interests': interests,
  '0003-conversations': conversations,
  '0004-sessions': sessions,
  '0005-threads': threads,
  '0006-posts': posts,
  '0007-safety': safety,
  '0008-follow-counts': followCounts,
};
