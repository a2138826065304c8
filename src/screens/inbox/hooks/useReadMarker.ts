import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { markThreadRead } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import { isUnread } from '../../../services/threads/threadCache';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getIsInForeground = () => AppState.currentState !== 'background';

/** Marks the thread read up to `sequence`, but only while the user can see it. */
export function useReadMarker(thread: Schemas['Thread'], sequence: number | undefined): void {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
  const isOnline = useIsOnline();
  // After a failure the thread stays unread, and the next message or reconnect repeats the request.
  const { mutate: markRead } = useMutation({
    mutationFn: (readSequence: number) => markThreadRead(thread.id, readSequence),
  });
  const isPending = isFocused && isInForeground && isOnline && isUnread(thread);

  useEffect(() => {
    if (isPending && sequence !== undefined) markRead(sequence);
  }, [isPending, markRead, sequence]);
}
