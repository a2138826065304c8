import { z } from 'zod';
import { idSchema, timeSchema } from '../../validation.js';
import { mediaRefSchema } from '../media/schemas.js';
import { personSchema } from '../people/person.js';
import { reportReasonSchema, reportTargetTypeSchema } from '../safety/schemas.js';

export const reportActionSchema = z
  .enum(['dismiss', 'removeContent', 'suspendTemporarily', 'suspendPermanently'])
  .meta({ id: 'ReportAction' });

const reportFields = {
  id: idSchema,
  targetType: reportTargetTypeSchema,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  action: reportActionSchema.nullable().describe('How the report was resolved.'),
  createdAt: timeSchema,
};

export const queuedReportSchema = z
  .object({
    ...reportFields,
    reportedPerson: personSchema,
    excerpt: z.string().nullable().describe('The start of the reported text.'),
    reportCount: z.int().describe('All reports on the reported user, including this one.'),
  })
  .meta({ id: 'QueuedReport' });

const evidenceSchema = z
  .object({
    position: z.int(),
    kind: z.enum(['profile', 'post', 'message', 'icebreaker']),
    author: z.enum(['reported', 'reporter']).nullable().describe('Null for an ice-breaker.'),
    title: z.string().nullable().describe('The name on a profile.'),
    body: z.string().nullable(),
    media: z.array(mediaRefSchema),
    isTarget: z.boolean().describe('The reported item, as opposed to its context.'),
    createdAt: timeSchema,
  })
  .meta({ id: 'Evidence' });

export const reportDetailSchema = z
  .object({
    ...reportFields,
    reportedPerson: personSchema,
    isSuspended: z.boolean(),
    availableActions: z.array(reportActionSchema),
    evidence: z.array(evidenceSchema),
    otherReports: z
      .array(z.object(reportFields).meta({ id: 'ReportSummary' }))
      .describe('The newest other reports on the same user.'),
  })
  .meta({ id: 'ReportDetail' });

export const suspendedUserSchema = z
  .object({
    person: personSchema,
    reason: z.string(),
    endsAt: timeSchema.nullable(),
  })
  .meta({ id: 'SuspendedUser' });

export type ReportAction = z.infer<typeof reportActionSchema>;
