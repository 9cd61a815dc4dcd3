import { describe, expect, it } from 'vitest';
import { resolveAtisTime } from './atis-time.js';

describe('resolveAtisTime', () => {
  it.each([
    ['earlier the same day', '0851', '2027-01-10T09:00:00Z', '2027-01-10T08:51:00.000Z'],
    ['before midnight', '2355', '2027-01-01T00:05:00Z', '2026-12-31T23:55:00.000Z'],
    ['10 minutes ahead', '0910', '2027-01-10T09:00:00Z', '2027-01-10T09:10:00.000Z'],
    ['11 minutes ahead, which is yesterday', '0911', '2027-01-10T09:00:00Z', '2027-01-09T09:11:00.000Z'],
    ['just ahead across midnight', '0002', '2027-01-10T23:58:00Z', '2027-01-11T00:02:00.000Z'],
  ])('dates a time %s', (_description, time, seenAt, expected) => {
    expect(resolveAtisTime(time, Date.parse(seenAt))).toBe(expected);
  });

  it.each([null, '2560', 'noon'])('falls back to seenAtMs for %s', (time) => {
    expect(resolveAtisTime(time, Date.parse('2027-01-10T09:00:00Z'))).toBe('2027-01-10T09:00:00.000Z');
  });
});
