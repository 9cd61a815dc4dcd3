import { buildTaf, buildTafChange, buildTafPeriod, getIsoTime, NOW_MS } from '../../../test/builders/weather';
import { getTafStatus, listTafHours } from './tafHours';

const LATER_RANGES = [{ start: 30, end: 39 }];

describe('listTafHours', () => {
  it('runs from the current hour to the end of the TAF', () => {
    const hours = listTafHours(buildTaf([buildTafPeriod('12:00', '16:00')]), NOW_MS);
    expect(hours.map((hour) => new Date(hour.startMs).getUTCHours())).toEqual([13, 14, 15]);
  });

  it('has no current hour before the TAF becomes valid', () => {
    const hours = listTafHours(buildTaf([buildTafPeriod('15:00', '16:00')]), NOW_MS);
    expect(hours).toMatchObject([{ startMs: Date.parse(getIsoTime('15:00')), isCurrent: false }]);
  });

  it('gives an hour the worse category of a change within it', () => {
    const taf = buildTaf([
      buildTafPeriod('12:00', '14:30'),
      buildTafPeriod('14:30', '16:00', { prevailingCategory: 'IFR' }),
    ]);
    expect(listTafHours(taf, NOW_MS).map((hour) => hour.category)).toEqual(['VFR', 'IFR', 'IFR']);
  });

  it('lists a change within the hour with its start time', () => {
    const taf = buildTaf([
      buildTafPeriod('12:00', '14:30'),
      buildTafPeriod('14:30', '16:00', { rawRanges: LATER_RANGES }),
    ]);
    expect(listTafHours(taf, NOW_MS)[1]?.changes).toMatchObject([{ fromMs: Date.parse(getIsoTime('14:30')) }]);
  });

  it('omits conditions that ended earlier in the current hour', () => {
    const taf = buildTaf([
      buildTafPeriod('12:00', '13:05', { prevailingCategory: 'LIFR' }),
      buildTafPeriod('13:05', '14:00'),
    ]);
    expect(listTafHours(taf, NOW_MS)).toMatchObject([{ category: 'VFR', isCurrent: true }]);
  });

  it('keeps temporary conditions apart from the prevailing category', () => {
    const period = buildTafPeriod('13:00', '14:00', {
      worstCategory: 'IFR',
      temporary: [buildTafChange({ category: 'IFR' })],
    });
    expect(listTafHours(buildTaf([period]), NOW_MS)).toMatchObject([
      { category: 'VFR', temporaryCategory: 'IFR', changes: [{ kind: 'TEMPO' }] },
    ]);
  });

  it('does not show a partly unknown hour as VFR', () => {
    const taf = buildTaf([
      buildTafPeriod('13:00', '13:30'),
      buildTafPeriod('13:30', '14:00', { prevailingCategory: null }),
    ]);
    expect(listTafHours(taf, NOW_MS)[0]?.category).toBeNull();
  });

  it('is empty for a cancelled TAF', () => {
    expect(listTafHours(buildTaf(undefined, { cancelled: true }), NOW_MS)).toEqual([]);
  });
});

describe('getTafStatus', () => {
  it('is expired from the end of the validity', () => {
    expect(getTafStatus(buildTaf([buildTafPeriod('06:00', '13:07')]), NOW_MS)).toBe('expired');
  });
});
