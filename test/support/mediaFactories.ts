import type { Schemas } from '../../src/services/api/types';
import type { LocalMedia } from '../../src/services/media/localMedia';

type MediaRef = Schemas['MediaRef'];

const DISTANT_EXPIRY_SECONDS = 4_000_000_000;

export function buildMediaRef(overrides: Partial<MediaRef> = {}): MediaRef {
  const { key = 'media-1', type = 'photo' } = overrides;
  const isVoice = type === 'voice';
  const query = `?expires=${DISTANT_EXPIRY_SECONDS}&signature=test`;
  return {
    key,
    type,
    bytes: 1000,
    durationSec: type === 'photo' ? null : 24,
    width: isVoice ? null : 1200,
    height: isVoice ? null : 800,
    placeholder: isVoice ? null : 'data:image/webp;base64,AA==',
    waveform: isVoice ? [10, 80, 40] : null,
    url: `/media/${key}/original${query}`,
    thumbnailUrl: isVoice ? null : `/media/${key}/thumbnail${query}`,
    ...overrides,
  };
}

export function buildLocalMedia(overrides: Partial<LocalMedia> = {}): LocalMedia {
  const { id = 'local-1' } = overrides;
  return { id, type: 'photo', fileName: `${id}.jpg`, width: 1200, height: 800, ...overrides };
}
