import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { createBlock, deleteBlock, listBlocks } from './blocks.js';
import { createMute, deleteMute, listMutes } from './mutes.js';
import { createReport } from './reports.js';
import { blockSchema, muteSchema, reportInputSchema } from './schemas.js';

export const safetyRoutes = [
  defineRoute({
    method: 'post',
    path: '/users/{id}/block',
    summary: 'Block a user',
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) =>
      createBlock(context, viewer.id, { type: 'user', id: params.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/{id}/block',
    summary: 'Block the partner of a live or recent session',
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) =>
      createBlock(context, viewer.id, { type: 'session', id: params.id }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    summary: "List the caller's blocks, newest first",
    access: 'member',
    query: pageQuerySchema,
    result: createPageSchema(blockSchema),
    handle: ({ context, viewer, query }) => listBlocks(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocks/{id}',
    summary: 'Undo a profile block',
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => deleteBlock(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/users/{id}/mute',
    summary: "Hide a user's posts and notifications",
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => createMute(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/users/{id}/mute',
    summary: 'Unmute a user',
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => deleteMute(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/mutes',
    summary: "List the caller's mutes, newest first",
    access: 'member',
    query: pageQuerySchema,
    result: createPageSchema(muteSchema),
    handle: ({ context, viewer, query }) => listMutes(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report a user, post, direct message or session',
    access: 'member',
    body: reportInputSchema,
    async handle({ context, viewer, body }) {
      await context.rateLimiter.consume('report', viewer.id);
      await createReport(context, viewer.id, body);
    },
  }),
];
