import type { TafPeriod } from '@/services/api/generated';

import { buildTaf, buildTafPeriod, NOW_MS } from '../../../test/builders/weather';
import { describeOutlook } from './forecastText';
import { listTafHours } from './tafHours';

function describePeriods(...periods: TafPeriod[]) {
  return describeOutlook(listTafHours(buildTaf(periods), NOW_MS));
}

describe('describeOutlook', () => {
  it('gives the end of an unchanging forecast', () => {
    expect(describePeriods(buildTafPeriod('12:00', '18:00'))).toBe('VFR until 18Z');
  });

  it('gives the exact time of the first change', () => {
    const later = buildTafPeriod('17:30', '20:00', { prevailingCategory: 'IFR', rawRanges: [{ start: 30, end: 39 }] });
    expect(describePeriods(buildTafPeriod('12:00', '17:30'), later)).toBe('VFR, then IFR from 17:30Z');
  });

  it('names temporary conditions that come first', () => {
    const later = buildTafPeriod('15:00', '18:00', { worstCategory: 'LIFR' });
    expect(describePeriods(buildTafPeriod('12:00', '15:00'), later)).toBe('VFR, at times LIFR from 15Z');
  });

  it('says when a forecast that is not valid yet begins', () => {
    expect(describePeriods(buildTafPeriod('15:00', '18:00'))).toBe('From 15Z: VFR until 18Z');
  });
});
