import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { showToast } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getMediaId, refetchIfExpired } from '../../services/media/mediaSources';
import { stopPlayback, usePlaybackStore } from '../../services/media/playback';

/** A player's claim on the one active playback. It ends when the row or its screen goes away. */
export function usePlaybackSlot(media: DisplayMedia) {
  const playbackId = `${useId()}${getMediaId(media)}`;
  const isActive = usePlaybackStore((state) => state.activeId === playbackId);
  useFocusEffect(useCallback(() => () => stopPlayback(playbackId), [playbackId]));

  function handleError() {
    stopPlayback(playbackId);
    refetchIfExpired(media);
    showToast({ tone: 'error', message: 'That wouldn’t play. Please try again.' });
  }

  return { playbackId, isActive, handleError };
}
