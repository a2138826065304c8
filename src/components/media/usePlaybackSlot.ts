import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { stopPlayback, usePlaybackStore } from '../../services/media/playback';

/** A component's claim on the device's audio. It ends when the row or its screen goes away. */
export function usePlaybackSlot(mediaId: string) {
  const playbackId = `${useId()}${mediaId}`;
  const isActive = usePlaybackStore((state) => state.activeId === playbackId);
  useFocusEffect(useCallback(() => () => stopPlayback(playbackId), [playbackId]));
  return { playbackId, isActive };
}
