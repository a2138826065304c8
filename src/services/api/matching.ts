import { queryOptions } from '@tanstack/react-query';
import { applyMatchEvent, applyMatchRequest } from '../match/matchStatus';
import { replayConcurrentEvents } from '../match/replayConcurrentEvents';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import type { Schemas } from './types';

type MatchStatus = Schemas['MatchStatus'];

export const matchStatusQueryOptions = queryOptions({
  queryKey: ['matchStatus'],
  queryFn: ({ signal }) =>
    replayConcurrentEvents(request('get', '/match-status', { signal }), applyMatchEvent),
});

const IDLE_STATUS: MatchStatus = { matchRequest: null, liveSessionId: null };

export function updateMatchStatus(update: (status: MatchStatus) => MatchStatus): void {
  const status = queryClient.getQueryData(matchStatusQueryOptions.queryKey) ?? IDLE_STATUS;
  const updatedStatus = update(status);
  if (updatedStatus === status) return;
  queryClient.setQueryData(matchStatusQueryOptions.queryKey, updatedStatus);
}

export async function createMatchRequest(): Promise<void> {
  const matchRequest = await request('post', '/match-requests');
  updateMatchStatus((status) => applyMatchRequest(status, matchRequest));
}

/** A request that was matched first comes back `matched`, which opens the Common Card. */
export async function cancelMatchRequest(id: string): Promise<void> {
  const matchRequest = await request('delete', '/match-requests/{id}', { params: { id } });
  updateMatchStatus((status) => applyMatchRequest(status, matchRequest));
}
