import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { createTextSchema, idSchema, keySchema } from '../../validation.js';
import { interestSchema, userInterestIdsSchema } from '../interests/schemas.js';
import { mediaRefSchema } from '../media/schemas.js';

const preferenceFields = {
  isAnonymous: z.boolean(),
  dmPolicy: z
    .enum(['everyone', 'followsAndMatches', 'matchesOnly', 'none'])
    .meta({ id: 'DmPolicy' }),
  sendsReadReceipts: z.boolean(),
  hidesOffensiveWords: z.boolean(),
  notifiesDirectMessages: z.boolean(),
  notifiesMatches: z.boolean(),
  notifiesReveals: z.boolean(),
};

const ownProfileSchema = z
  .object({
    displayName: z.string(),
    anonymousHandle: z.string(),
    photo: mediaRefSchema.nullable(),
    birthYear: z.int(),
    bio: z.string(),
    interests: z.array(interestSchema),
    ...preferenceFields,
  })
  .meta({ id: 'OwnProfile' });

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    role: z.enum(['member', 'moderator']),
    supportEmail: z.string(),
    profile: ownProfileSchema.nullable(),
  })
  .meta({ id: 'Account' });

const editableFieldsSchema = z.object({
  displayName: createTextSchema(LIMITS.displayNameMinLength, LIMITS.displayNameMaxLength),
  bio: createTextSchema(0, LIMITS.bioMaxLength),
  photoKey: keySchema.nullable(),
  interestIds: userInterestIdsSchema,
  ...preferenceFields,
});

export const profileChangesSchema = editableFieldsSchema.partial().meta({ id: 'ProfileChanges' });

export const profileInputSchema = editableFieldsSchema
  .partial()
  .extend({
    displayName: editableFieldsSchema.shape.displayName,
    interestIds: userInterestIdsSchema,
    birthYear: z.int().min(LIMITS.earliestBirthYear),
    hasHadBirthday: z
      .boolean()
      .optional()
      .describe('Must be true when the user turns 18 in the current year.'),
    acceptedTerms: z.literal(true),
  })
  .meta({ id: 'ProfileInput' });

export type Account = z.infer<typeof accountSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
