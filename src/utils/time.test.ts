import { anchorServerClock } from '../services/realtime/serverClock';
import { formatAge, formatClockTime, formatDayAndTime } from './time';

// The times have no offset, so they are local and the results hold in every time zone.
beforeEach(() => anchorServerClock('2027-03-10T12:00:00'));

it.each([
  ['2027-03-10T12:00:05', 'now'],
  ['2027-03-10T11:58:00', '2m'],
  ['2027-03-10T09:00:00', '3h'],
  ['2027-03-08T09:00:00', 'Mon'],
  ['2027-03-03T09:00:00', '3 Mar'],
  ['2026-12-31T09:00:00', '31 Dec 2026'],
])('formats the age of %s as %s', (time, expectedText) => {
  expect(formatAge(time)).toBe(expectedText);
});

it.each([
  ['2027-03-10T00:05:00', 'Today'],
  ['2027-03-09T23:55:00', 'Yesterday'],
  ['2027-03-08T09:00:00', 'Monday'],
  ['2027-03-03T09:00:00', '3 Mar'],
])('names the day of %s as %s', (time, expectedDay) => {
  expect(formatDayAndTime(time)).toBe(`${expectedDay} ${formatClockTime(time)}`);
});
