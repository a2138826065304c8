import { showToast } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getMediaId, refetchIfExpired } from '../../services/media/mediaSources';
import { stopPlayback } from '../../services/media/playback';
import { usePlaybackSlot } from './usePlaybackSlot';

/** What the voice player and the video player share. */
export function useMediaPlayback(media: DisplayMedia) {
  const slot = usePlaybackSlot(getMediaId(media));

  function handleError() {
    stopPlayback(slot.playbackId);
    refetchIfExpired(media);
    showToast({ tone: 'error', message: 'That wouldn’t play. Please try again.' });
  }

  return { ...slot, handleError };
}
