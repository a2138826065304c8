import type { Selectable } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import type { Media } from '../../db/schema.generated.js';
import type { MediaRef } from './schemas.js';
import { createMediaUrl } from './signed-urls.js';

export function toMediaRef(context: Context, media: Selectable<Media>): MediaRef {
  const { key, type, bytes, width, height, placeholder, waveform, durationMs } = media;
  return {
    key,
    type,
    bytes,
    width,
    height,
    placeholder,
    waveform,
    durationSec: durationMs === null ? null : Math.max(1, Math.round(durationMs / 1000)),
    url: createMediaUrl(context, key, 'original'),
    thumbnailUrl: media.hasThumbnail ? createMediaUrl(context, key, 'thumbnail') : null,
  };
}

/** A MediaRef grants access to its file, so pass only keys that the viewer may see. */
export async function loadMediaRefs(
  context: Context,
  db: Database,
  keys: readonly (string | null)[],
): Promise<Map<string | null, MediaRef>> {
  const presentKeys = keys.filter((key) => key !== null);
  if (presentKeys.length === 0) return new Map();
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .where(isAnyOf('key', presentKeys))
    .execute();
  return new Map(rows.map((row) => [row.key, toMediaRef(context, row)]));
}
