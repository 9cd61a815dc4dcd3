import { formatAltitude, formatInteger, formatSpeed } from './units';

it.each([
  [-1200, '−1,200'],
  [-0.4, '0'],
])('formats the integer part of %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

it('converts knots to kilometres per hour', () => {
  expect(formatSpeed(100, 'kmh')).toBe('185 km/h');
});

it('converts feet to metres', () => {
  expect(formatAltitude(35_000, 'm')).toBe('10,668 m');
});
