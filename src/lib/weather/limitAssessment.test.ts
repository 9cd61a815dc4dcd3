import type { AirportWeather } from '@/services/api/generated';

import {
  buildAtis,
  buildMetar,
  buildSummary,
  buildTaf,
  buildTafChange,
  buildTafPeriod,
  getIsoTimeBefore,
  NOW_MS,
  UNITS,
} from '../../../test/builders/weather';
import { assessLimits } from './limitAssessment';
import { describeExceedance } from './limitText';
import { NO_LIMITS } from './personalLimits';

const LIMITS = { ...NO_LIMITS, crosswindKt: 15, ceilingFt: 1000 };
const LOW_CLOUD_FROM_17Z = buildTaf([
  buildTafPeriod('12:00', '17:00'),
  buildTafPeriod('17:00', '19:00', { ceilingFt: 800 }),
]);

function assessOnRunway09(weather: Partial<AirportWeather>) {
  return assessLimits(buildSummary({ atis: buildAtis({ arrivalRunways: ['09'] }), ...weather }), LIMITS);
}

function describeWarnings(weather: Partial<AirportWeather>) {
  return assessOnRunway09(weather).earliest.map((exceedance) => describeExceedance(exceedance, UNITS, NOW_MS));
}

describe('assessLimits', () => {
  it('says where a reported wind exceeds the limit', () => {
    const metar = buildMetar({ windDirTrueDeg: 180, windKt: 20 });
    expect(describeWarnings({ metar })).toEqual(['Crosswind 20 kt on 09 now, over your 15 kt limit']);
  });

  it('says from when a forecast exceeds the limit', () => {
    expect(describeWarnings({ taf: LOW_CLOUD_FROM_17Z })).toEqual([
      'Ceiling 800 ft forecast from 17Z, below your 1,000 ft limit',
    ]);
  });

  it('prefers the reported exceedance to a later one of the same kind', () => {
    const warnings = describeWarnings({ metar: buildMetar({ ceilingFt: 500 }), taf: LOW_CLOUD_FROM_17Z });
    expect(warnings).toEqual(['Ceiling 500 ft now, below your 1,000 ft limit']);
  });

  it('qualifies a crosswind that only a temporary group forecasts', () => {
    const temporary = [buildTafChange({ windDirTrueDeg: 120, windKt: 25, gustKt: 40, probabilityPercent: 30 })];
    expect(describeWarnings({ taf: buildTaf([buildTafPeriod('15:00', '16:00', { temporary })]) })).toEqual([
      'Crosswind 20 kt on 09 forecast from 15Z (30% chance, at times), over your 15 kt limit',
    ]);
  });

  it('marks only the hours that exceed a limit', () => {
    const { byHour } = assessOnRunway09({ taf: LOW_CLOUD_FROM_17Z });
    expect(byHour.map((exceedances) => exceedances.length)).toEqual([0, 0, 0, 0, 1, 1]);
  });

  it('does not present an old METAR as the conditions now', () => {
    const metar = buildMetar({ windDirTrueDeg: 180, windKt: 20, ceilingFt: 500, observedAt: getIsoTimeBefore(200) });
    expect(describeWarnings({ metar })).toEqual([]);
  });
});
