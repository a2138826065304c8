import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

/** False while the phone has no connection or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}
