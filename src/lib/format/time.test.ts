import {
  formatAge,
  formatAgeInSeconds,
  formatDuration,
  formatLabelledLocalTime,
  formatLocalDate,
  formatLocalTime,
  formatZuluTime,
  getMinuteDifference,
} from './time';

it.each([
  ['2027-01-10T13:07:00Z', 'Europe/Amsterdam', '14:07'],
  ['2027-07-10T13:07:00Z', 'Europe/Amsterdam', '15:07'],
  ['2027-01-10T18:30:00Z', 'Asia/Kolkata', '00:00'],
  ['2027-01-10T02:00:00Z', 'America/St_Johns', '22:30'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatLocalTime(instant, timeZone)).toBe(expected);
});

it('formats the time in UTC when the phone lacks the time zone', () => {
  expect(formatLocalTime('2027-01-10T13:07:00Z', 'Europe/Unknown')).toBe('13:07Z');
});

it.each([
  ['Europe/Amsterdam', '14:07\u00A0local'],
  ['Europe/Unknown', '13:07Z'],
])('labels the time in %s as %s', (timeZone, expected) => {
  expect(formatLabelledLocalTime('2027-01-10T13:07:00Z', timeZone)).toBe(expected);
});

it.each([
  ['Europe/Amsterdam', '2027-01-11'],
  ['Europe/Unknown', '2027-01-10'],
])('formats the date at 23:30Z in %s as %s', (timeZone, expected) => {
  expect(formatLocalDate('2027-01-10T23:30:00Z', timeZone)).toBe(expected);
});

it('counts a minute between two times on either side of a minute boundary', () => {
  expect(getMinuteDifference('2027-01-10T13:08:01Z', '2027-01-10T13:07:59Z')).toBe(1);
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
