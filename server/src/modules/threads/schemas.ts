import { z } from 'zod';
import { idSchema, timeSchema } from '../../validation.js';
import { messageSchema, participantSchema } from '../messages/schemas.js';
import { personSchema } from '../people/person.js';

export const threadSchema = z
  .object({
    id: idSchema,
    origin: z.enum(['match', 'follow']),
    state: z
      .enum(['open', 'unavailable', 'deleted'])
      .describe('`unavailable` after a block by either user; `deleted` once the partner is.'),
    partner: personSchema,
    myHandle: z.string().nullable().describe('Set when the partner sees the caller anonymously.'),
    sessionId: idSchema.nullable().describe('The latest revealed session, for its Common Card.'),
    sharedInterestCount: z.int().nullable(),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timeSchema.nullable(),
    lastSequence: z.int(),
    lastReadSequence: z.int(),
    partnerReadSequence: z.int().nullable().describe('Null when no read receipt may be shown.'),
    partnerReadAt: timeSchema.nullable(),
    unreadCount: z.int(),
    isRequest: z.boolean(),
    isMarkedUnread: z.boolean(),
    isMuted: z.boolean(),
  })
  .meta({ id: 'Thread' });

const threadId = idSchema;

export const threadEventSchemas = [
  z.object({ type: z.literal('dm.message'), threadId, message: messageSchema }),
  z.object({ type: z.literal('dm.updated'), threadId, message: messageSchema }),
  z.object({ type: z.literal('dm.read'), threadId, reader: participantSchema, sequence: z.int() }),
  z.object({ type: z.literal('thread.updated'), threadId }),
] as const;
