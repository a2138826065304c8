import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { idSchema, withErrorCode } from '../../validation.js';

export const interestCategorySchema = z
  .enum([
    'music',
    'outdoors',
    'books',
    'screen',
    'food',
    'sports',
    'games',
    'arts',
    'making',
    'science',
    'travel',
    'nature',
    'wellbeing',
    'culture',
  ])
  .meta({ id: 'InterestCategory' });

const interestFields = {
  id: idSchema,
  slug: z.string(),
  name: z.string(),
  category: interestCategorySchema,
};

export const interestSchema = z.object(interestFields).meta({ id: 'Interest' });

export const catalogInterestSchema = z
  .object({
    ...interestFields,
    synonyms: z.array(z.string()),
    openingLine: z.string(),
    memberCount: z.int(),
  })
  .meta({ id: 'CatalogInterest' });

const { interestMinCount, interestMaxCount } = LIMITS;

export const userInterestIdsSchema = z
  .array(idSchema)
  .refine(
    (ids) => new Set(ids).size >= interestMinCount,
    withErrorCode('too_few_interests', `must have at least ${interestMinCount} distinct ids`),
  )
  .refine(
    (ids) => new Set(ids).size <= interestMaxCount,
    withErrorCode('too_many_interests', `must have at most ${interestMaxCount} distinct ids`),
  );

export const membershipSchema = z.object({ interestIds: userInterestIdsSchema });

export type Interest = z.infer<typeof interestSchema>;
