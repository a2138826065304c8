/** The number on the Inbox tab's badge. */
export function useUnreadCount(): number {
  return 0;
}
