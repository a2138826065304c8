import { onSignOut } from '../auth/authSession';

/** The composer's text by session id. It survives leaving the screen, and exists only in memory. */
export const sessionDrafts = new Map<string, string>();

onSignOut(() => sessionDrafts.clear());
