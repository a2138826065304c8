import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { getServerNow } from '../services/realtime/serverClock';

/** In the phone's own 12-hour or 24-hour format. */
const clockFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Formats a duration as minutes and whole seconds, such as `0:24` or `11:42`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatClockTime(time: string): string {
  return clockFormat.format(new Date(time));
}

/** For example "4 Jan", with the year unless it is the current one. */
export function formatCalendarDate(time: string): string {
  return format(time, isSameYear(getServerNow(), time) ? 'd MMM' : 'd MMM yyyy');
}

/** The weekday within the past week, and the date before that. */
function formatPastDay(time: string, weekdayPattern: 'EEE' | 'EEEE'): string {
  const isRecent = differenceInCalendarDays(getServerNow(), time) < daysInWeek;
  return isRecent ? format(time, weekdayPattern) : formatCalendarDate(time);
}

/** For example "now", "2m", "3h", "Tue" or "4 Jan". */
export function formatAge(time: string): string {
  const now = getServerNow();
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = differenceInHours(now, time);
  if (minuteCount < 1) return 'now';
  if (hourCount < 1) return `${minuteCount}m`;
  return hourCount < 24 ? `${hourCount}h` : formatPastDay(time, 'EEE');
}

/** For example "Today 20:14", "Tuesday 09:05" or "4 Jan 18:30". */
export function formatDayAndTime(time: string): string {
  const dayCount = Math.max(differenceInCalendarDays(getServerNow(), time), 0);
  const day = ['Today', 'Yesterday'][dayCount] ?? formatPastDay(time, 'EEEE');
  return `${day} ${formatClockTime(time)}`;
}
