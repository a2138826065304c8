import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { createTextSchema, idSchema, timeSchema } from '../../validation.js';
import { personSchema } from '../people/person.js';

export const blockSchema = z
  .object({
    id: idSchema,
    person: personSchema.nullable().describe('Null for a block made in an unrevealed session.'),
    alias: z.string().nullable().describe('Set instead of `person`. Such a block is permanent.'),
    createdAt: timeSchema,
  })
  .meta({ id: 'Block' });

export const muteSchema = z
  .object({ person: personSchema, createdAt: timeSchema })
  .meta({ id: 'Mute' });

export const reportTargetTypeSchema = z
  .enum(['user', 'post', 'message', 'session'])
  .meta({ id: 'ReportTargetType' });

export const reportReasonSchema = z
  .enum(['spam', 'harassment', 'nudity', 'minor', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: idSchema.describe('`message` takes a direct message, not one of a session.'),
    reason: reportReasonSchema,
    note: createTextSchema(0, LIMITS.reportNoteMaxLength).optional(),
    block: z.boolean().optional().describe('Also blocks the reported user.'),
  })
  .meta({ id: 'ReportInput' });

export type ReportInput = z.infer<typeof reportInputSchema>;
