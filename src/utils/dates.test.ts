import { formatDateTime, getRelativeDay } from './dates';

it.each([
  ['en', '9 January 2027, 09:41'],
  ['fr', '9 janvier 2027, 09:41'],
] as const)('formats a date and time in %s', (language, expectedText) => {
  expect(formatDateTime(new Date(2027, 0, 9, 9, 41).toISOString(), language)).toBe(expectedText);
});

it.each([
  ['today', new Date(2027, 0, 1, 0, 1)],
  ['yesterday', new Date(2026, 11, 31, 23, 59)],
  [null, new Date(2026, 11, 30, 23, 59)],
])('returns the relative day %s across a year boundary', (expectedDay, date) => {
  expect(getRelativeDay(date.toISOString(), new Date(2027, 0, 1, 0, 5))).toBe(expectedDay);
});
