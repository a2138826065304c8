import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
} from 'date-fns';
import { getServerNow } from '../services/realtime/serverClock';

const WEEK_DAY_COUNT = 7;

/** For example "now", "2m", "3h", "Tue" or "4 Jan". */
export function formatRelativeTime(time: string): string {
  const now = getServerNow();
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = differenceInHours(now, time);
  if (minuteCount < 1) return 'now';
  if (hourCount < 1) return `${minuteCount}m`;
  if (hourCount < 24) return `${hourCount}h`;
  if (differenceInCalendarDays(now, time) < WEEK_DAY_COUNT) return format(time, 'EEE');
  return format(time, isSameYear(now, time) ? 'd MMM' : 'd MMM yyyy');
}
