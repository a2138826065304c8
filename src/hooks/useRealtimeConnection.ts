import { useEffect } from 'react';
import { useAuthStore } from '../services/auth/authStore';
import { realtimeClient } from '../services/realtime/realtimeClient';

/** Keeps the device's socket connected while the calling component is mounted. */
export function useRealtimeConnection(): void {
  const token = useAuthStore((state) => state.token);
  useEffect(() => {
    if (token === null) return;
    realtimeClient.connect(token);
    return realtimeClient.disconnect;
  }, [token]);
}
