import { buildAirport, buildAtis, buildMetar, NOW_MS } from '../../../test/builders/weather';
import { buildVariableWind, buildWind } from '../../../test/builders/wind';
import { selectRunways } from '../wind/runwaySelection';
import { computeRunwayWinds } from '../wind/runwayWinds';
import { findExceedances, NO_LIMITS } from './personalLimits';

const RUNWAY_09 = selectRunways(buildAirport(), [buildAtis({ arrivalRunways: ['09'] })], 0, NOW_MS);
const OPEN_RUNWAYS = selectRunways(buildAirport(), [], 0, NOW_MS);

describe('findExceedances', () => {
  const crosswind20 = computeRunwayWinds(buildWind(180, 20), RUNWAY_09, 0);

  it('finds nothing while every limit is off', () => {
    expect(findExceedances(crosswind20, buildMetar({ ceilingFt: 0, visibilityM: 50 }), NO_LIMITS)).toEqual([]);
  });

  it('names the runway whose crosswind is over the limit', () => {
    expect(findExceedances(crosswind20, null, { ...NO_LIMITS, crosswindKt: 19 })).toMatchObject([
      { kind: 'crosswindKt', value: 20, limit: 19, runway: { ident: '09' } },
    ]);
  });

  it('accepts a crosswind equal to the limit', () => {
    expect(findExceedances(crosswind20, null, { ...NO_LIMITS, crosswindKt: 20 })).toEqual([]);
  });

  it('treats a tailwind limit of 0 as a limit', () => {
    const runwayWinds = computeRunwayWinds(buildWind(270, 2), RUNWAY_09, 0);
    expect(findExceedances(runwayWinds, null, { ...NO_LIMITS, tailwindKt: 0 })).toMatchObject([{ value: 2 }]);
  });

  it('does not count the downwind end when the runway in use is not known', () => {
    const runwayWinds = computeRunwayWinds(buildWind(300, 20), OPEN_RUNWAYS, 0);
    expect(findExceedances(runwayWinds, null, { ...NO_LIMITS, tailwindKt: 5 })).toEqual([]);
  });

  it('counts the gust of a variable wind as crosswind', () => {
    const runwayWinds = computeRunwayWinds(buildVariableWind(14, 32), RUNWAY_09, 0);
    expect(findExceedances(runwayWinds, null, { ...NO_LIMITS, crosswindKt: 25 })).toMatchObject([{ value: 32 }]);
  });

  it('treats a ceiling of 0 ft as a value', () => {
    const exceedances = findExceedances([], buildMetar({ ceilingFt: 0 }), { ...NO_LIMITS, ceilingFt: 200 });
    expect(exceedances).toMatchObject([{ kind: 'ceilingFt', value: 0 }]);
  });

  it.each([
    [1400, null, 1],
    [1500, null, 0],
    [1500, 'lessThan', 1],
    [1400, 'moreThan', 0],
    [null, null, 0],
  ] as const)('compares a visibility of %s m (%s) with 1500 m', (visibilityM, visibilityQualifier, expectedCount) => {
    const metar = buildMetar({ visibilityM, visibilityQualifier });
    expect(findExceedances([], metar, { ...NO_LIMITS, visibilityM: 1500 })).toHaveLength(expectedCount);
  });
});
