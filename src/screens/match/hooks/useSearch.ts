import { useMutation, useQuery } from '@tanstack/react-query';
import { showErrorToast } from '../../../components/showErrorToast';
import {
  cancelMatchRequest,
  createMatchRequest,
  matchStatusQueryOptions,
} from '../../../services/api/matching';
import type { Schemas } from '../../../services/api/types';
import { useHasPassed } from './useServerTime';

/** How long Home keeps reporting that a search found no one. */
const EXPIRY_NOTICE_DURATION_MS = 5 * 60_000;

export type SearchState =
  | { phase: 'idle' | 'expired' }
  | { phase: 'searching'; matchRequest: Schemas['MatchRequest'] }
  | { phase: 'matched'; sessionId: string };

export function useSearchState(): SearchState {
  const { data: status } = useQuery(matchStatusQueryOptions);
  const matchRequest = status?.matchRequest;
  const isUnmatched = matchRequest?.state === 'searching' || matchRequest?.state === 'expired';
  const expiresAt = isUnmatched ? matchRequest.expiresAt : null;
  const hasExpired = useHasPassed(expiresAt);
  const isNoticeOver = useHasPassed(expiresAt, EXPIRY_NOTICE_DURATION_MS);

  if (status?.liveSessionId) return { phase: 'matched', sessionId: status.liveSessionId };
  if (!isUnmatched || isNoticeOver) return { phase: 'idle' };
  if (hasExpired || matchRequest.state === 'expired') return { phase: 'expired' };
  return { phase: 'searching', matchRequest };
}

export function useStartSearch() {
  return useMutation({ mutationFn: createMatchRequest, onError: showErrorToast });
}

export function useCancelSearch() {
  return useMutation({ mutationFn: cancelMatchRequest, onError: showErrorToast });
}
