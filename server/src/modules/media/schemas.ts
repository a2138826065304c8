import { z } from 'zod';
import { LIMITS } from '../../limits.js';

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

export const mediaVariantSchema = z.enum(['original', 'thumbnail']);

export type MediaVariant = z.infer<typeof mediaVariantSchema>;

const waveformSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.array(z.int().min(0).max(LIMITS.waveformMaxLevel)).max(LIMITS.waveformMaxLength))
  .describe('For a voice note: its levels, separated by commas.');

export const uploadFieldsSchema = z.object({ waveform: waveformSchema.optional() });

export const uploadBodySchema = uploadFieldsSchema.extend({
  file: z.file().describe('JPEG, PNG, WebP, GIF, HEIC, M4A, MP4 or MOV.'),
  poster: z.file().optional().describe('For a video: a picture of one frame.'),
});
