import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from './api/ApiError';
import { onRequestSettled, request } from './api/client';
import { realtimeClient } from './realtime/realtimeClient';

const HEALTH_PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps TanStack's `onlineManager`, the app's one record of connectivity, current. The phone's
 * report is a hint; an answer from the server, or the lack of one, overrides it.
 */
export function monitorConnectivity(): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  // NetInfo's own reachability test would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const subscriptions = [
    onlineManager.subscribe((isOnline) => {
      clearInterval(probeTimer);
      if (!isOnline) probeTimer = setInterval(() => void probeServer(), HEALTH_PROBE_INTERVAL_MS);
    }),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) void probeServer();
      // A socket rarely survives a change of network.
      realtimeClient.verifyConnection();
    }),
    onRequestSettled(({ error }) => {
      if (error?.code !== 'cancelled') onlineManager.setOnline(error?.code !== 'unreachable');
    }),
    realtimeClient.subscribeToAll(() => onlineManager.setOnline(true)),
  ];

  return () => {
    clearInterval(probeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

async function probeServer(): Promise<void> {
  try {
    await request('get', '/health');
  } catch (error) {
    // onRequestSettled has already recorded the outcome.
    if (!(error instanceof ApiError)) throw error;
  }
}
