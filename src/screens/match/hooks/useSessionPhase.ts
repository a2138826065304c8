import type { Schemas } from '../../../services/api/types';
import { useHasPassed } from './useServerTime';

/** Returns the state to show. The chat closes at `endsAt` without waiting for the server's event. */
export function useSessionPhase({ state, endsAt }: Schemas['Session']): Schemas['SessionState'] {
  const isChatOver = useHasPassed(state === 'active' ? endsAt : null);
  return isChatOver ? 'revealPending' : state;
}
