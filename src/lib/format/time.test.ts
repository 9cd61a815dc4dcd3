import { formatAge, formatAgeInSeconds, formatDuration, formatLocalTime, formatZuluTime } from './time';

it.each([
  ['2027-01-10T13:07:00Z', 'Europe/Amsterdam', '14:07'],
  ['2027-07-10T13:07:00Z', 'Europe/Amsterdam', '15:07'],
  ['2027-01-10T18:30:00Z', 'Asia/Kolkata', '00:00'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatLocalTime(instant, timeZone)).toBe(expected);
});

it('formats a time with an offset in UTC', () => {
  expect(formatZuluTime('2027-01-10T00:55:00+01:00')).toBe('23:55Z');
});

it.each([
  [3_599_000, '59 min'],
  [3_600_000, '1 h'],
  [4_620_000, '1 h 17 min'],
  [180_000_000, '2 days'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [59_000, 'just now'],
  [720_000, '12 min ago'],
])('formats an age of %i ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it.each([
  [-400, '0 s ago'],
  [119_000, '119 s ago'],
  [120_000, '2 min ago'],
])('formats an age of %i ms in seconds as %s', (ageMs, expected) => {
  expect(formatAgeInSeconds(ageMs)).toBe(expected);
});
