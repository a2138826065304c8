import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../validation.js';
import { messageSchema } from '../messages/schemas.js';
import { listMessages } from './history.js';
import { getUnreadSummary, listThreads } from './inbox.js';
import { setReaction, unsendMessage } from './message-changes.js';
import {
  historyPageSchema,
  historyQuerySchema,
  inboxQuerySchema,
  messageParamsSchema,
  reactionInputSchema,
  recipientQuerySchema,
  recipientSchema,
  searchQuerySchema,
  searchResultSchema,
  sequenceSchema,
  threadChangesSchema,
  threadLookupSchema,
  threadSchema,
  unreadSummarySchema,
} from './schemas.js';
import { listRecipients, searchThreads } from './search.js';
import { lookUpThread, markThreadRead, openThread, updateThread } from './service.js';
import { getThread } from './views.js';

// Routes match in order, so the fixed paths precede `/threads/{id}`.
export const threadRoutes = [
  defineRoute({
    method: 'get',
    path: '/threads',
    summary: 'List the inbox, most recent first',
    access: 'member',
    query: inboxQuerySchema,
    result: createPageSchema(threadSchema),
    handle: ({ context, viewer, query }) => listThreads(context, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/unread',
    summary: 'Count unread threads and message requests',
    access: 'member',
    result: unreadSummarySchema,
    handle: ({ context, viewer }) => getUnreadSummary(context, viewer.id),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/search',
    summary: "Search partners' names and message text",
    access: 'member',
    query: searchQuerySchema,
    result: createPageSchema(searchResultSchema),
    handle: ({ context, viewer, query }) => searchThreads(context, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/recipients',
    summary: 'List the matches and followed users whom the caller may message',
    access: 'member',
    query: recipientQuerySchema,
    result: createPageSchema(recipientSchema),
    handle: ({ context, viewer, query }) => listRecipients(context, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{id}/thread',
    summary: 'Look up the thread with a user, without creating it',
    access: 'member',
    params: idParamsSchema,
    result: threadLookupSchema,
    handle: ({ context, viewer, params }) => lookUpThread(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/threads',
    summary: 'Find or create the thread with a user',
    access: 'member',
    body: z.object({ userId: idSchema }),
    result: threadSchema,
    handle: ({ context, viewer, body }) => openThread(context, viewer.id, body.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{id}',
    summary: 'Get a thread',
    access: 'member',
    params: idParamsSchema,
    result: threadSchema,
    handle: ({ context, viewer, params }) => getThread(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/threads/{id}',
    summary: 'Mark a thread unread, mute it or hide it until its next message',
    access: 'member',
    params: idParamsSchema,
    body: threadChangesSchema,
    result: threadSchema,
    handle: ({ context, viewer, params, body }) =>
      updateThread(context, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/threads/{id}/accept',
    summary: 'Accept a message request',
    access: 'member',
    params: idParamsSchema,
    result: threadSchema,
    handle: ({ context, viewer, params }) =>
      updateThread(context, viewer.id, params.id, { isRequest: false }),
  }),
  defineRoute({
    method: 'post',
    path: '/threads/{id}/read',
    summary: 'Mark a thread read up to a sequence',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ sequence: sequenceSchema }),
    result: threadSchema,
    handle: ({ context, viewer, params, body }) =>
      markThreadRead(context, viewer.id, params.id, body.sequence),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{id}/messages',
    summary: "List a thread's messages, newest first",
    access: 'member',
    params: idParamsSchema,
    query: historyQuerySchema,
    result: historyPageSchema,
    handle: ({ context, viewer, params, query }) =>
      listMessages(context, viewer.id, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/threads/{id}/messages/{messageId}/reaction',
    summary: "Set or remove the caller's reaction to a message",
    access: 'member',
    params: messageParamsSchema,
    body: reactionInputSchema,
    result: messageSchema,
    handle: ({ context, viewer, params, body }) =>
      setReaction(context, viewer.id, params, body.emoji),
  }),
  defineRoute({
    method: 'delete',
    path: '/threads/{id}/messages/{messageId}',
    summary: 'Unsend a message',
    access: 'member',
    params: messageParamsSchema,
    result: messageSchema,
    handle: ({ context, viewer, params }) => unsendMessage(context, viewer.id, params),
  }),
];
