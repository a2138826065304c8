import { z } from 'zod';

export const mediaTypeSchema = z.enum(['photo', 'video', 'voice']).meta({ id: 'MediaType' });

export const mediaRefSchema = z
  .object({
    key: z.string(),
    type: mediaTypeSchema,
    bytes: z.int(),
    durationSec: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    placeholder: z.string().nullable().describe('A data URI of a tiny version of the picture.'),
    waveform: z.array(z.int()).nullable(),
    url: z.string().describe('Signed, expiring and relative to the API address.'),
    thumbnailUrl: z.string().nullable().describe('A small photo, or the poster frame of a video.'),
  })
  .meta({ id: 'MediaRef' });

export type MediaRef = z.infer<typeof mediaRefSchema>;
