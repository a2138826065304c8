import type { Request } from 'express';
import type { Context } from '../context.js';
import { ApiError, createSuspendedError } from '../errors.js';
import { findViewer, type Viewer } from '../modules/auth/tokens.js';

/**
 * Who may call a route. Each level includes the requirements of the one before it:
 * `visitor` (anyone), `token` (signed in, even if suspended), `account` (not suspended),
 * `member` (finished onboarding) and `moderator`.
 */
export type Access = 'visitor' | 'token' | 'account' | 'member' | 'moderator';

export async function authorizeRequest(
  context: Context,
  request: Request,
  access: Access,
): Promise<Viewer | undefined> {
  if (access === 'visitor') return undefined;

  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = token && (await findViewer(context, token));
  if (!viewer) {
    throw new ApiError('unauthorized', 'The Authorization header has no valid bearer token.');
  }
  await context.rateLimiter.consume('request', viewer.id);
  if (access === 'token') return viewer;

  if (viewer.suspension) throw createSuspendedError({ suspension: viewer.suspension });
  if (access === 'account') return viewer;

  if (!viewer.hasProfile) {
    throw new ApiError('profile_required', 'Create a profile with PUT /me/profile first.');
  }
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new ApiError('forbidden', 'The route requires the moderator role.');
  }
  return viewer;
}
