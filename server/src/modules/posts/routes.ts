import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { listFeed, listInterestPosts, listUserPosts } from './lists.js';
import { postInputSchema, postPageSchema, postSchema } from './schemas.js';
import { createPost, deletePost } from './service.js';

const listContract = {
  method: 'get',
  access: 'member',
  query: pageQuerySchema,
  result: postPageSchema,
} as const;

export const postRoutes = [
  defineRoute({
    ...listContract,
    path: '/feed',
    summary: "List the caller's posts and those of their interests and followees, newest first",
    handle: ({ context, viewer, query }) => listFeed(context, viewer.id, query.cursor),
  }),
  defineRoute({
    ...listContract,
    path: '/users/{id}/posts',
    summary: "List a user's posts, newest first",
    params: idParamsSchema,
    handle: ({ context, viewer, params, query }) =>
      listUserPosts(context, viewer.id, params.id, query.cursor),
  }),
  defineRoute({
    ...listContract,
    path: '/interests/{id}/posts',
    summary: 'List the posts tagged with an interest, newest first',
    params: idParamsSchema,
    handle: ({ context, viewer, params, query }) =>
      listInterestPosts(context, viewer.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/posts',
    summary: 'Publish a post',
    access: 'member',
    body: postInputSchema,
    result: postSchema,
    handle: ({ context, viewer, body }) => createPost(context, viewer.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/{id}',
    summary: "Delete one of the caller's posts",
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => deletePost(context, viewer.id, params.id),
  }),
];
