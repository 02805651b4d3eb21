import { formatDayAndTime } from './date-time';

test.each([
  [new Date(2027, 2, 10, 0, 0), 'Today, 12:00 AM'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday, 11:59 PM'],
  [new Date(2027, 2, 4, 9, 32), 'Thursday, 9:32 AM'],
  [new Date(2027, 2, 3, 9, 32), 'Mar 3, 9:32 AM'],
  [new Date(2026, 11, 31, 12, 0), 'Dec 31, 2026, 12:00 PM'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatDayAndTime(date, new Date(2027, 2, 10, 0, 5))).toBe(expectedText);
});
