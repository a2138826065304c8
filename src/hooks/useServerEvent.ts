import { useEffect, useEffectEvent } from 'react';
import type { ServerEvent, ServerEventOf } from '../services/api/types';
import { realtimeClient } from '../services/realtime/realtimeClient';

/** Calls the latest `handler` for each socket event of `type` while the component is mounted. */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: ServerEventOf<Type>) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => realtimeClient.subscribe(type, (event) => handleEvent(event)), [type]);
}
