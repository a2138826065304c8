import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { resolveReport } from './actions.js';
import { getReportDetail, listQueue } from './review.js';
import {
  queuedReportSchema,
  reportActionSchema,
  reportDetailSchema,
  suspendedUserSchema,
} from './schemas.js';
import { liftSuspension, listSuspensions } from './suspensions.js';

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/moderation/reports',
    summary: 'List open reports: those about minors first, then the oldest',
    access: 'moderator',
    query: pageQuerySchema,
    result: createPageSchema(queuedReportSchema),
    handle: ({ context, viewer, query }) => listQueue(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/reports/{id}',
    summary: 'Get a report with its evidence and the other reports on the same user',
    access: 'moderator',
    params: idParamsSchema,
    result: reportDetailSchema,
    handle: ({ context, viewer, params }) => getReportDetail(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/reports/{id}/resolution',
    summary: 'Resolve an open report',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ action: reportActionSchema }),
    handle: ({ context, viewer, params, body }) =>
      resolveReport(context, viewer.id, params.id, body.action),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/suspensions',
    summary: 'List suspended users, most recently suspended first',
    access: 'moderator',
    query: pageQuerySchema,
    result: createPageSchema(suspendedUserSchema),
    handle: ({ context, viewer, query }) => listSuspensions(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/moderation/suspensions/{id}',
    summary: 'Lift the suspension of the user with this id',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => liftSuspension(context, viewer.id, params.id),
  }),
];
