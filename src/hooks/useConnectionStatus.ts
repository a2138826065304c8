import { useSyncExternalStore } from 'react';
import { type ConnectionStatus, realtimeClient } from '../services/realtime/realtimeClient';

export function useConnectionStatus(): ConnectionStatus {
  return useSyncExternalStore(realtimeClient.onStatusChange, realtimeClient.getStatus);
}
