import { useQuery } from '@tanstack/react-query';
import { unreadSummaryOptions } from '../../../services/api/threads';

/** The number on the Inbox tab's badge. */
export function useUnreadCount(): number {
  return useQuery(unreadSummaryOptions).data?.unreadCount ?? 0;
}
