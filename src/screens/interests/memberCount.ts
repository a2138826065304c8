export function formatMemberCount(memberCount: number): string {
  if (memberCount === 0) return 'No members yet';
  return `${memberCount.toLocaleString('en-US')} ${memberCount === 1 ? 'member' : 'members'}`;
}
