import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { matchRequestSchema, matchStatusSchema } from './schemas.js';
import { cancelMatchRequest, getMatchStatus, requestMatch } from './service.js';

export const matchingRoutes = [
  defineRoute({
    method: 'post',
    path: '/match-requests',
    summary: 'Search for a match. During a search or live session, get its request instead',
    access: 'member',
    result: matchRequestSchema,
    handle: ({ context, viewer }) => requestMatch(context, viewer.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/match-requests/{id}',
    summary: "Cancel the caller's latest request. One that is no longer searching keeps its state",
    access: 'member',
    params: idParamsSchema,
    result: matchRequestSchema,
    handle: ({ context, viewer, params }) => cancelMatchRequest(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/match-status',
    summary: "Get the caller's latest request and live session",
    access: 'member',
    result: matchStatusSchema,
    handle: ({ context, viewer }) => getMatchStatus(context, viewer.id),
  }),
];
