import { z } from 'zod';
import { interestSchema } from '../interests/schemas.js';
import { personSchema } from './person.js';

export const profileSchema = z
  .object({
    person: personSchema,
    bio: z.string(),
    interests: z.array(interestSchema),
    postCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    isFollowing: z.boolean(),
    isMatch: z.boolean(),
    isMuted: z.boolean(),
    canMessage: z.boolean(),
  })
  .meta({ id: 'Profile' });

export const personEntrySchema = z
  .object({ person: personSchema, isFollowing: z.boolean() })
  .meta({ id: 'PersonEntry' });

export type Profile = z.infer<typeof profileSchema>;
