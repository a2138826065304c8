import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { icebreakerAnswerSchema, recentSessionSchema, sessionSchema } from './schemas.js';
import { answerIcebreaker, runSessionCommand } from './service.js';
import { getSession, listRecentSessions } from './views.js';

const sessionContract = {
  access: 'member',
  params: idParamsSchema,
  result: sessionSchema,
} as const;

export const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions',
    summary: "List the caller's sessions of the last 7 days, newest first",
    access: 'member',
    query: pageQuerySchema,
    result: createPageSchema(recentSessionSchema),
    handle: ({ context, viewer, query }) => listRecentSessions(context, viewer.id, query.cursor),
  }),
  defineRoute({
    ...sessionContract,
    method: 'get',
    path: '/sessions/{id}',
    summary: 'Get a session with its transcript',
    handle: ({ context, viewer, params }) => getSession(context, viewer.id, params.id),
  }),
  defineRoute({
    ...sessionContract,
    method: 'post',
    path: '/sessions/{id}/start',
    summary: 'Declare the caller ready. It has no effect after the card',
    handle: ({ context, viewer: { id: userId }, params }) =>
      runSessionCommand(context, { userId, sessionId: params.id }, { type: 'start', userId }),
  }),
  defineRoute({
    ...sessionContract,
    method: 'post',
    path: '/sessions/{id}/answers',
    summary: 'Answer an ice-breaker of an active session. The answer is final',
    body: icebreakerAnswerSchema,
    handle: ({ context, viewer: { id: userId }, params, body }) =>
      answerIcebreaker(context, { userId, sessionId: params.id }, body),
  }),
  defineRoute({
    ...sessionContract,
    method: 'post',
    path: '/sessions/{id}/reveal',
    summary: 'Vote on the reveal. The vote is final',
    body: z.object({ reveal: z.boolean() }),
    handle: ({ context, viewer: { id: userId }, params, body: { reveal } }) =>
      runSessionCommand(
        context,
        { userId, sessionId: params.id },
        { type: 'vote', userId, reveal },
      ),
  }),
  defineRoute({
    ...sessionContract,
    method: 'post',
    path: '/sessions/{id}/leave',
    summary: 'End a session. It has no effect on a finished one',
    handle: ({ context, viewer: { id: userId }, params }) =>
      runSessionCommand(context, { userId, sessionId: params.id }, { type: 'end', reason: 'left' }),
  }),
  defineRoute({
    ...sessionContract,
    method: 'put',
    path: '/sessions/{id}/mute',
    summary: "Silence or restore the caller's notifications for one session",
    body: z.object({ isMuted: z.boolean() }),
    handle: ({ context, viewer: { id: userId }, params, body: { isMuted } }) =>
      runSessionCommand(
        context,
        { userId, sessionId: params.id },
        { type: 'mute', userId, isMuted },
      ),
  }),
];
