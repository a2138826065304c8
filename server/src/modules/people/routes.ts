import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { personEntrySchema, profileSchema } from './schemas.js';
import {
  followUser,
  getProfile,
  listFollows,
  unfollowUser,
  type FollowListKind,
} from './service.js';

function defineFollowListRoute(kind: FollowListKind, summary: string) {
  return defineRoute({
    method: 'get',
    path: `/users/{id}/${kind}`,
    summary,
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(personEntrySchema),
    handle: ({ context, viewer, params, query }) =>
      listFollows(context, viewer.id, { userId: params.id, kind, cursor: query.cursor }),
  });
}

const profileContract = {
  access: 'member',
  params: idParamsSchema,
  result: profileSchema,
} as const;

export const peopleRoutes = [
  defineRoute({
    method: 'get',
    path: '/users/{id}',
    summary: 'Get a profile as the caller may see it',
    ...profileContract,
    handle: ({ context, viewer, params }) => getProfile(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/users/{id}/follow',
    summary: 'Follow a user',
    ...profileContract,
    handle: ({ context, viewer, params }) => followUser(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/users/{id}/follow',
    summary: 'Stop following a user',
    ...profileContract,
    handle: ({ context, viewer, params }) => unfollowUser(context, viewer.id, params.id),
  }),
  defineFollowListRoute('followers', "List a user's followers, newest first"),
  defineFollowListRoute('following', 'List the users whom a user follows, newest first'),
];
