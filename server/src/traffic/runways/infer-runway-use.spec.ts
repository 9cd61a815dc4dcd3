import { describe, expect, it } from 'vitest';
import { airports, buildFinalSample, getAirport, MINUTE_MS, START_MS } from '../traffic.fixture.js';
import type { TraceSample } from '../traffic.sources.js';
import { inferRunwayUse } from './infer-runway-use.js';

const NO_EVIDENCE = { arrivals: [], departures: [], observedAt: null };

function inferUse(icao: string, samples: TraceSample[]) {
  return inferRunwayUse(getAirport(icao), samples, START_MS, airports);
}

describe('inferRunwayUse', () => {
  const onFinal = buildFinalSample('EGLL', '27L', 4);
  const climbingOut = { ...buildFinalSample('EGLL', '27R', -2.5), altFt: 900, vsFpm: 2000 };

  it('counts the aircraft on final approach', () => {
    const samples = [2, 5, 8].map((distanceNm) => buildFinalSample('EGLL', '27L', distanceNm));
    expect(inferUse('EGLL', samples).arrivals).toEqual([{ runways: ['27L'], aircraftCount: 3 }]);
  });

  it('names the runway of an aircraft climbing out', () => {
    expect(inferUse('EGLL', [climbingOut]).departures).toEqual([{ runways: ['27R'], aircraftCount: 1 }]);
  });

  it('works at a high airport', () => {
    expect(inferUse('KDEN', [buildFinalSample('KDEN', '35L', 5)]).arrivals[0]?.runways).toEqual(['35L']);
  });

  // The centrelines of 28L and 28R at San Francisco are 750 ft (0.12 NM) apart.
  it('separates close parallels on short final', () => {
    expect(inferUse('KSFO', [buildFinalSample('KSFO', '28L', 2)]).arrivals[0]?.runways).toEqual(['28L']);
  });

  it('names the pair for an aircraft between close parallels', () => {
    expect(inferUse('KSFO', [buildFinalSample('KSFO', '28L', 4, 0.06)]).arrivals[0]?.runways).toEqual(['28L', '28R']);
  });

  it('leaves out the pair when another aircraft identifies one of its runways', () => {
    const samples = [buildFinalSample('KSFO', '28L', 4, 0.06), buildFinalSample('KSFO', '28R', 1)];
    expect(inferUse('KSFO', samples).arrivals).toEqual([{ runways: ['28R'], aircraftCount: 1 }]);
  });

  it.each([
    ['no aircraft', []],
    ['a descending overflight', [{ ...onFinal, altFt: 6000 }]],
    ['a level aircraft on the centreline', [{ ...onFinal, vsFpm: 0 }]],
    ['an aircraft that crosses the centreline', [{ ...onFinal, trackDeg: 180 }]],
    ['an aircraft beside the centreline', [buildFinalSample('EGLL', '27L', 4, -1)]],
    ['a departure that is high enough to have turned', [{ ...climbingOut, altFt: 2200 }]],
    ['an old position', [{ ...onFinal, timeMs: START_MS - 6 * MINUTE_MS }]],
  ])('says nothing for %s', (_name, samples) => {
    expect(inferUse('EGLL', samples)).toEqual(NO_EVIDENCE);
  });

  it('ignores an aircraft that a neighbouring airport explains better', () => {
    const airport = getAirport('EGLL');
    const shift = ({ lat, lon }: { lat: number; lon: number }) => ({ lat, lon: lon + 0.05 });
    const runways = airport.runways.map((runway) => {
      const [first, second] = runway.ends.map((end) => ({ ...end, threshold: shift(end.threshold!) }));
      return { ...runway, ends: [first!, second!] as typeof runway.ends };
    });
    const neighbor = { ...airport, ...shift(airport), icao: 'EGXX', runways };
    const locator = { findWithin: () => [{ airport: neighbor, distanceNm: 3 }] };
    expect(inferRunwayUse(airport, [{ ...onFinal, altFt: 750 }], START_MS, locator)).toEqual(NO_EVIDENCE);
  });
});
