import type { ServerEvent } from '../api/types';
import { realtimeClient } from '../realtime/realtimeClient';

/**
 * Awaits `snapshot` and applies to it the events that arrived in the meantime, which the server
 * may have sent after it read the snapshot. `applyEvent` must be idempotent.
 */
export async function replayConcurrentEvents<State>(
  snapshot: Promise<State>,
  applyEvent: (state: State, event: ServerEvent) => State,
): Promise<State> {
  const events: ServerEvent[] = [];
  const unsubscribe = realtimeClient.subscribeToAll((event) => events.push(event));
  try {
    const state = await snapshot;
    return events.reduce(applyEvent, state);
  } finally {
    unsubscribe();
  }
}
