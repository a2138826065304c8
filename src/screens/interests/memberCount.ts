import { formatCount } from '../../utils/text';

export function formatMemberCount(memberCount: number): string {
  return memberCount === 0 ? 'No members yet' : formatCount(memberCount, 'member');
}
