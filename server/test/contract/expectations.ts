import { getInterestId } from '../../dev/members.js';
import type { Resources } from './resources.js';

export const CALLERS = ['visitor', 'suspended', 'outsider', 'moderator'] as const;
export type Caller = (typeof CALLERS)[number];

/** The status for each caller. `outsider` is a member who owns none of the resources. */
type Statuses = Record<Caller, number>;

export interface Expectation {
  statuses: Statuses;
  path: string;
  body?: Record<string, unknown>;
}

const forAnyone = (status: number): Statuses => ({
  visitor: status,
  suspended: status,
  outsider: status,
  moderator: status,
});
const forAnyToken = (status: number): Statuses => ({ ...forAnyone(status), visitor: 401 });
const forMembers = (status: number): Statuses => ({ ...forAnyToken(status), suspended: 403 });
const forModerators = (status: number): Statuses => ({ ...forMembers(status), outsider: 403 });
const forOwner = forMembers(404);

/** A well-formed request on the owner's resources for each operation, and who gets which status. */
export function createExpectations(resources: Resources): Record<string, Expectation | undefined> {
  const { owner, partnerId, messageId, icebreakerId, photo } = resources;
  const interestIds = ['jazz', 'ramen', 'chess'].map(getInterestId);
  const interestId = getInterestId('poetry');
  const idsByCollection: Record<string, string> = {
    '/users': partnerId,
    '/interests': interestId,
    '/me/interests': interestId,
    '/match-requests': resources.matchRequestId,
    '/sessions': resources.sessionId,
    '/threads': resources.threadId,
    '/posts': resources.postId,
    '/me/blocks': resources.blockId,
    '/moderation/reports': resources.reportId,
    '/moderation/suspensions': resources.suspendedUserId,
  };

  const rows: [name: string, statuses: Statuses, input?: Partial<Expectation>][] = [
    ['GET /health', forAnyone(200)],
    ['GET /ready', forAnyone(200)],
    ['POST /auth/email/request', forAnyone(422), { body: { email: 'not an address' } }],
    ['POST /auth/email/verify', forAnyone(401), { body: { email: owner.email, code: '123456' } }],
    [
      'POST /auth/apple',
      forAnyone(401),
      { body: { identityToken: 'a.b.c', authorizationCode: 'code', nonce: 'n'.repeat(32) } },
    ],
    ['POST /auth/signout', forAnyToken(204)],
    ['GET /me', forMembers(200)],
    ['DELETE /me', forAnyToken(204)],
    [
      'PUT /me/profile',
      forMembers(200),
      {
        body: {
          displayName: 'Mara',
          birthYear: 1994,
          interestIds,
          acceptedTerms: true,
          hasHadBirthday: true,
        },
      },
    ],
    [
      'PATCH /me/profile',
      forMembers(422),
      { body: { bio: 'Hi', dmPolicy: 'everyone', photoKey: photo.key } },
    ],
    ['PUT /me/device-token', forMembers(204), { body: { token: 'a1b2c3', platform: 'ios' } }],
    ['GET /interests', forMembers(200)],
    ['GET /interests/{id}', forMembers(200)],
    ['GET /interests/{id}/people', forMembers(200)],
    ['GET /interests/{id}/posts', forMembers(200)],
    ['PUT /me/interests/{id}', forMembers(200)],
    ['DELETE /me/interests/{id}', forMembers(200)],
    ['POST /match-requests', forMembers(200)],
    ['DELETE /match-requests/{id}', forOwner],
    ['GET /match-status', forMembers(200)],
    ['GET /sessions', forMembers(200)],
    ['GET /sessions/{id}', forOwner],
    ['POST /sessions/{id}/start', forOwner],
    ['POST /sessions/{id}/answers', forOwner, { body: { icebreakerId, answer: true } }],
    ['POST /sessions/{id}/reveal', forOwner, { body: { reveal: true } }],
    ['PUT /sessions/{id}/mute', forOwner, { body: { isMuted: true } }],
    ['POST /sessions/{id}/leave', forOwner],
    ['POST /sessions/{id}/block', forOwner],
    ['GET /threads', forMembers(200)],
    ['POST /threads', forMembers(200), { body: { userId: partnerId } }],
    ['GET /threads/unread', forMembers(200)],
    ['GET /threads/search', forMembers(200), { path: '/threads/search?query=Hello' }],
    ['GET /threads/recipients', forMembers(200)],
    ['GET /threads/{id}', forOwner],
    ['PATCH /threads/{id}', forOwner, { body: { isMuted: true } }],
    ['POST /threads/{id}/accept', forOwner],
    ['POST /threads/{id}/read', forOwner, { body: { sequence: 1 } }],
    ['GET /threads/{id}/messages', forOwner],
    ['PUT /threads/{id}/messages/{messageId}/reaction', forOwner, { body: { emoji: '👍' } }],
    ['DELETE /threads/{id}/messages/{messageId}', forOwner],
    ['GET /users/{id}', forMembers(200)],
    ['GET /users/{id}/thread', forMembers(200)],
    ['GET /users/{id}/posts', forMembers(200)],
    ['GET /users/{id}/followers', forMembers(200)],
    ['GET /users/{id}/following', forMembers(200)],
    ['PUT /users/{id}/follow', forMembers(200)],
    ['DELETE /users/{id}/follow', forMembers(200)],
    ['PUT /users/{id}/mute', forMembers(204)],
    ['DELETE /users/{id}/mute', forMembers(204)],
    ['POST /users/{id}/block', forMembers(204)],
    ['POST /media', forMembers(422), { body: {} }],
    [
      'GET /media/{key}/{variant}',
      forAnyone(404),
      { path: photo.url.replace('signature=', 'signature=x') },
    ],
    ['GET /feed', forMembers(200)],
    [
      'POST /posts',
      forMembers(422),
      { body: { clientPostId: 'first', body: 'Hi', interestIds, mediaKeys: [photo.key] } },
    ],
    ['DELETE /posts/{id}', forOwner],
    ['GET /me/blocks', forMembers(200)],
    ['DELETE /me/blocks/{id}', forOwner],
    ['GET /me/mutes', forMembers(200)],
    [
      'POST /reports',
      forOwner,
      {
        body: {
          targetType: 'message',
          targetId: messageId,
          reason: 'spam',
          note: 'Hi',
          block: false,
        },
      },
    ],
    ['GET /moderation/reports', forModerators(200)],
    ['GET /moderation/reports/{id}', forModerators(200)],
    [
      'POST /moderation/reports/{id}/resolution',
      forModerators(204),
      { body: { action: 'dismiss' } },
    ],
    ['GET /moderation/suspensions', forModerators(200)],
    ['DELETE /moderation/suspensions/{id}', forModerators(204)],
  ];

  function fillTemplate(name: string): string {
    return name
      .replace(/^\w+ /, '')
      .replace(
        /^(.*)\/\{id\}/,
        (_match, collection: string) => `${collection}/${idsByCollection[collection]}`,
      )
      .replace('{messageId}', messageId);
  }

  return Object.fromEntries(
    rows.map(([name, statuses, input]) => [name, { statuses, path: fillTemplate(name), ...input }]),
  );
}
