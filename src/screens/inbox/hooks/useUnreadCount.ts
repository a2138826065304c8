import { useQuery } from '@tanstack/react-query';
import { unreadSummaryQueryOptions } from '../../../services/api/threads';

/** The number on the Inbox tab's badge. */
export function useUnreadCount(): number {
  return useQuery(unreadSummaryQueryOptions).data?.unreadCount ?? 0;
}
