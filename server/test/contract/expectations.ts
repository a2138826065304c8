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

const createPublicStatuses = (status: number): Statuses => ({
  visitor: status,
  suspended: status,
  outsider: status,
  moderator: status,
});
const createTokenStatuses = (status: number): Statuses => ({
  ...createPublicStatuses(status),
  visitor: 401,
});
const createMemberStatuses = (status: number): Statuses => ({
  ...createTokenStatuses(status),
  suspended: 403,
});
const createModeratorStatuses = (status: number): Statuses => ({
  ...createMemberStatuses(status),
  outsider: 403,
});
const ownerOnlyStatuses = createMemberStatuses(404);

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
    ['GET /health', createPublicStatuses(200)],
    ['GET /ready', createPublicStatuses(200)],
    ['POST /auth/email/request', createPublicStatuses(422), { body: { email: 'not an address' } }],
    [
      'POST /auth/email/verify',
      createPublicStatuses(401),
      { body: { email: owner.email, code: '123456' } },
    ],
    [
      'POST /auth/apple',
      createPublicStatuses(401),
      { body: { identityToken: 'a.b.c', authorizationCode: 'code', nonce: 'n'.repeat(32) } },
    ],
    ['POST /auth/signout', createTokenStatuses(204)],
    ['GET /me', createMemberStatuses(200)],
    ['DELETE /me', createTokenStatuses(204)],
    [
      'PUT /me/profile',
      createMemberStatuses(200),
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
      createMemberStatuses(422),
      { body: { bio: 'Hi', dmPolicy: 'everyone', photoKey: photo.key } },
    ],
    [
      'PUT /me/device-token',
      createMemberStatuses(204),
      { body: { token: 'a1b2c3', platform: 'ios' } },
    ],
    ['GET /interests', createMemberStatuses(200)],
    ['GET /interests/{id}', createMemberStatuses(200)],
    ['GET /interests/{id}/people', createMemberStatuses(200)],
    ['GET /interests/{id}/posts', createMemberStatuses(200)],
    ['PUT /me/interests/{id}', createMemberStatuses(200)],
    ['DELETE /me/interests/{id}', createMemberStatuses(200)],
    ['POST /match-requests', createMemberStatuses(200)],
    ['DELETE /match-requests/{id}', ownerOnlyStatuses],
    ['GET /match-status', createMemberStatuses(200)],
    ['GET /sessions', createMemberStatuses(200)],
    ['GET /sessions/{id}', ownerOnlyStatuses],
    ['POST /sessions/{id}/start', ownerOnlyStatuses],
    ['POST /sessions/{id}/answers', ownerOnlyStatuses, { body: { icebreakerId, answer: true } }],
    ['POST /sessions/{id}/reveal', ownerOnlyStatuses, { body: { reveal: true } }],
    ['PUT /sessions/{id}/mute', ownerOnlyStatuses, { body: { isMuted: true } }],
    ['POST /sessions/{id}/leave', ownerOnlyStatuses],
    ['POST /sessions/{id}/block', ownerOnlyStatuses],
    ['GET /threads', createMemberStatuses(200)],
    ['POST /threads', createMemberStatuses(200), { body: { userId: partnerId } }],
    ['GET /threads/unread', createMemberStatuses(200)],
    ['GET /threads/search', createMemberStatuses(200), { path: '/threads/search?query=Hello' }],
    ['GET /threads/recipients', createMemberStatuses(200)],
    ['GET /threads/{id}', ownerOnlyStatuses],
    ['PATCH /threads/{id}', ownerOnlyStatuses, { body: { isMuted: true } }],
    ['POST /threads/{id}/accept', ownerOnlyStatuses],
    ['POST /threads/{id}/read', ownerOnlyStatuses, { body: { sequence: 1 } }],
    ['GET /threads/{id}/messages', ownerOnlyStatuses],
    [
      'PUT /threads/{id}/messages/{messageId}/reaction',
      ownerOnlyStatuses,
      { body: { emoji: '👍' } },
    ],
    ['DELETE /threads/{id}/messages/{messageId}', ownerOnlyStatuses],
    ['GET /users/{id}', createMemberStatuses(200)],
    ['GET /users/{id}/thread', createMemberStatuses(200)],
    ['GET /users/{id}/posts', createMemberStatuses(200)],
    ['GET /users/{id}/followers', createMemberStatuses(200)],
    ['GET /users/{id}/following', createMemberStatuses(200)],
    ['PUT /users/{id}/follow', createMemberStatuses(200)],
    ['DELETE /users/{id}/follow', createMemberStatuses(200)],
    ['PUT /users/{id}/mute', createMemberStatuses(204)],
    ['DELETE /users/{id}/mute', createMemberStatuses(204)],
    ['POST /users/{id}/block', createMemberStatuses(204)],
    ['POST /media', createMemberStatuses(422), { body: {} }],
    [
      'GET /media/{key}/{variant}',
      createPublicStatuses(404),
      { path: photo.url.replace('signature=', 'signature=x') },
    ],
    ['GET /feed', createMemberStatuses(200)],
    [
      'POST /posts',
      createMemberStatuses(422),
      { body: { clientPostId: 'first', body: 'Hi', interestIds, mediaKeys: [photo.key] } },
    ],
    ['DELETE /posts/{id}', ownerOnlyStatuses],
    ['GET /me/blocks', createMemberStatuses(200)],
    ['DELETE /me/blocks/{id}', ownerOnlyStatuses],
    ['GET /me/mutes', createMemberStatuses(200)],
    [
      'POST /reports',
      ownerOnlyStatuses,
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
    ['GET /moderation/reports', createModeratorStatuses(200)],
    ['GET /moderation/reports/{id}', createModeratorStatuses(200)],
    [
      'POST /moderation/reports/{id}/resolution',
      createModeratorStatuses(204),
      { body: { action: 'dismiss' } },
    ],
    ['GET /moderation/suspensions', createModeratorStatuses(200)],
    ['DELETE /moderation/suspensions/{id}', createModeratorStatuses(204)],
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
