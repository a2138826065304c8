import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import {
  createTextSchema,
  idSchema,
  keySchema,
  timeSchema,
  withErrorCode,
} from '../../validation.js';
import { interestSchema } from '../interests/schemas.js';
import { mediaRefSchema } from '../media/schemas.js';
import { personSchema } from '../people/person.js';

const { postMaxLength, postInterestMinCount, postInterestMaxCount, postPhotoMaxCount } = LIMITS;

export const postSchema = z
  .object({
    id: idSchema,
    author: personSchema,
    isFollowingAuthor: z.boolean(),
    canMessageAuthor: z.boolean(),
    body: z.string(),
    interests: z.array(interestSchema),
    media: z.array(mediaRefSchema),
    createdAt: timeSchema,
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema);

export const postInputSchema = z
  .object({
    clientPostId: keySchema
      .optional()
      .describe('Idempotency key: a repeated request returns the post of the first.'),
    body: createTextSchema(0, postMaxLength).default(''),
    interestIds: z
      .array(idSchema)
      .refine(
        (ids) => new Set(ids).size >= postInterestMinCount,
        withErrorCode('too_few_tags', `must have at least ${postInterestMinCount} id`),
      )
      .refine(
        (ids) => new Set(ids).size <= postInterestMaxCount,
        withErrorCode('too_many_tags', `must have at most ${postInterestMaxCount} distinct ids`),
      ),
    mediaKeys: z
      .array(keySchema)
      .refine(
        (keys) => keys.length <= postPhotoMaxCount,
        withErrorCode('too_many_photos', `must have at most ${postPhotoMaxCount} keys`),
      )
      .default([])
      .describe(`Up to ${postPhotoMaxCount} photos, or one video, or one voice note.`),
  })
  .refine(({ body, mediaKeys }) => body !== '' || mediaKeys.length > 0, {
    ...withErrorCode('empty_post', 'must have text unless mediaKeys has a key'),
    path: ['body'],
  });

export type Post = z.infer<typeof postSchema>;
export type PostInput = z.infer<typeof postInputSchema>;
