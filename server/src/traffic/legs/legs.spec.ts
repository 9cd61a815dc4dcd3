import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { legSchema } from '../traffic.schema.js';
import {
  airports,
  buildFinalSample,
  buildFlight,
  buildSample,
  buildTaxiSample,
  MINUTE_MS,
  START_MS,
} from '../traffic.fixture.js';
import type { TraceSample } from '../traffic.sources.js';
import { buildLeg } from './build-leg.js';
import { traceFlights } from './trace-flights.js';

const LANDING_MINUTE = 66.7;

function buildLegs(samples: TraceSample[], silenceMinutes = 30) {
  const nowMs = Math.max(START_MS, ...samples.map(({ timeMs }) => timeMs)) + silenceMinutes * MINUTE_MS;
  return traceFlights(samples, nowMs, airports).map((flight) => buildLeg('484a12', flight, airports));
}

function getMinute(time: string | null | undefined) {
  return (Date.parse(time ?? '') - START_MS) / MINUTE_MS;
}

function removeMinutes(samples: TraceSample[], startMinute: number, endMinute: number) {
  return samples.filter(
    ({ timeMs }) => timeMs < START_MS + startMinute * MINUTE_MS || timeMs > START_MS + endMinute * MINUTE_MS,
  );
}

function keepAbove(samples: TraceSample[], minAltFt: number) {
  return samples.filter(({ altFt }) => altFt !== null && altFt >= minAltFt);
}

function buildReturnFlight() {
  return buildFlight({ from: 'EGLL', to: 'EHAM', offAtMs: START_MS + 100 * MINUTE_MS });
}

/** An approach to 27L at Heathrow, `runwaySamples` on the runway, and a climb 10 s after the last of them. */
function buildRunwayVisit(runwaySamples: Partial<TraceSample>[]) {
  const approach = [3, 2, 1, 0.5].map((distanceNm) => buildFinalSample('EGLL', '27L', distanceNm));
  const runway = runwaySamples.map((overrides) => ({ ...buildFinalSample('EGLL', '27L', -0.3), ...overrides }));
  const climb = [1, 2, 3].map((nm) => ({ ...buildFinalSample('EGLL', '27L', -nm), altFt: 500 * nm, vsFpm: 1800 }));
  return [...approach, ...runway, ...climb].map((sample, index) => ({ ...sample, timeMs: START_MS + index * 10_000 }));
}

describe('a fully received flight', () => {
  const legs = buildLegs(buildFlight());

  it('is one landed leg between its airports', () => {
    expect(legs).toMatchObject([{ fromIcao: 'EHAM', toIcao: 'EGLL', state: 'landed', callsign: 'KLM1001' }]);
  });

  it('has observed off and on times', () => {
    expect(legs[0]).toMatchObject({ offAt: '2027-01-10T08:00:00Z', isOffAtEstimated: false, isOnAtEstimated: false });
    expect(getMinute(legs[0]?.onAt)).toBeCloseTo(LANDING_MINUTE, 0);
  });

  it('passes through every phase once', () => {
    expect(legs[0]?.phases.map(({ phase }) => phase)).toEqual([
      'takeoff',
      'climb',
      'cruise',
      'descent',
      'approach',
      'landed',
    ]);
  });

  it('measures the distance flown', () => {
    expect(legs[0]?.distanceNm).toBeCloseTo(200, -1);
  });

  it('keeps the top of climb and the top of descent in its track', () => {
    expect(legs[0]?.track.filter(({ altFt }) => altFt === 20_000).length).toBeGreaterThanOrEqual(2);
  });
});

describe('the ends of a leg', () => {
  it('opens in cruise without an origin or an off time', () => {
    const legs = buildLegs(removeMinutes(buildFlight(), -5, 20));
    expect(legs).toMatchObject([{ fromIcao: null, offAt: null, isStartTruncated: true, toIcao: 'EGLL' }]);
  });

  it('is probably landed when lost low and descending for 10 minutes', () => {
    const legs = buildLegs(keepAbove(buildFlight(), 1200), 10);
    expect(legs).toMatchObject([{ state: 'probablyLanded', toIcao: 'EGLL', isOnAtEstimated: true }]);
  });

  it('is still in flight when lost on final for less than 10 minutes', () => {
    expect(buildLegs(keepAbove(buildFlight(), 1200), 9)).toMatchObject([
      { state: 'inFlight', toIcao: null, onAt: null },
    ]);
  });

  it('is lost when the trace ends in cruise', () => {
    expect(buildLegs(removeMinutes(buildFlight(), 30, 90))).toMatchObject([
      { state: 'lost', toIcao: null, onAt: null },
    ]);
  });

  it('extrapolates the touchdown when ground samples resume minutes later', () => {
    const [leg] = buildLegs(removeMinutes(buildFlight(), 65.5, 71));
    expect(leg).toMatchObject({ state: 'landed', isOnAtEstimated: true });
    expect(getMinute(leg?.onAt)).toBeCloseTo(LANDING_MINUTE, 0);
  });

  it('finds a high airport by height and not by altitude', () => {
    expect(buildLegs(keepAbove(buildFlight({ from: 'KMCI', to: 'KDEN' }), 6200))[0]?.toIcao).toBe('KDEN');
  });

  it('dates the lift-off by the altitude when the ground flag clears during the roll', () => {
    const roll = [-30, -20, -10].map((seconds) =>
      buildTaxiSample('EHAM', { timeMs: START_MS + seconds * 1000, onGround: false, altFt: -11, vsFpm: 0, gsKt: 100 }),
    );
    expect(buildLegs([...removeMinutes(buildFlight(), -0.6, -0.1), ...roll])[0]?.offAt).toBe('2027-01-10T08:00:00Z');
  });

  it('does not take its destination from a stop that follows an unseen flight', () => {
    const muchLater = buildTaxiSample('LEMD', { timeMs: START_MS + 600 * MINUTE_MS });
    expect(buildLegs([...keepAbove(buildFlight(), 600), muchLater])[0]?.toIcao).toBe('EGLL');
  });

  it('departs from the airport of the previous landing when only the climb is received', () => {
    const legs = buildLegs([...keepAbove(buildFlight(), 600), ...keepAbove(buildReturnFlight(), 9000)]);
    expect(legs[1]).toMatchObject({ fromIcao: 'EGLL', isOffAtEstimated: true });
  });
});

describe('the number of legs', () => {
  const onRunway = { onGround: true, altFt: null, gsKt: 110 };

  it.each([
    ['a gap in cruise', 1, removeMinutes(buildFlight({ to: 'LEMD' }), 40, 200)],
    ['a gap in the descent', 1, removeMinutes(buildFlight(), 48, 63)],
    ['a go-around', 1, buildRunwayVisit([{ altFt: 100, vsFpm: 0 }])],
    ['a touch-and-go', 1, buildRunwayVisit([onRunway])],
    ['30 s on the runway', 2, buildRunwayVisit([onRunway, onRunway, onRunway])],
    ['a stop without a ground flag', 2, buildRunwayVisit([{ altFt: 100, vsFpm: 0, gsKt: 8 }])],
    ['a descent, a long gap and a climb', 2, keepAbove([...buildFlight(), ...buildReturnFlight()], 12_000)],
    ['hours without progress in cruise', 2, [buildSample(), buildSample({ timeMs: START_MS + 300 * MINUTE_MS })]],
    ['taxiing only', 0, buildFlight().slice(0, 30)],
    ['an empty trace', 0, []],
  ])('for %s is %i', (_name, expectedCount, samples) => {
    expect(buildLegs(samples)).toHaveLength(expectedCount);
  });

  it('is 2 when the callsign changes across a long gap', () => {
    const later = buildSample({ timeMs: START_MS + 180 * MINUTE_MS, lon: -60, callsign: 'KLM1002' });
    expect(buildLegs([buildSample(), later])).toHaveLength(2);
  });
});

describe('the track of a leg', () => {
  it('marks the point after a gap', () => {
    const [leg] = buildLegs(removeMinutes(buildFlight(), 20, 30));
    expect(leg?.track.filter(({ isAfterGap }) => isAfterGap)).toMatchObject([{ at: '2027-01-10T08:30:10Z' }]);
  });

  it('leaves out a position that implies an impossible speed', () => {
    const samples = buildFlight().map((sample, index) => (index === 200 ? { ...sample, lat: 10 } : sample));
    expect(buildLegs(samples)[0]?.distanceNm).toBeCloseTo(200, -1);
  });

  it('is measured the short way across the antimeridian', () => {
    const west = buildSample({ lat: 0, lon: -179.5, timeMs: START_MS + 8 * MINUTE_MS });
    expect(buildLegs([buildSample({ lat: 0, lon: 179.5 }), west])[0]?.distanceNm).toBe(60);
  });
});

describe('any position series', () => {
  const stepArbitrary = fc.record({
    intervalMs: fc.oneof(fc.integer({ min: -5000, max: 40_000 }), fc.integer({ min: 0, max: 120 * MINUTE_MS })),
    icao: fc.constantFrom('EHAM', 'EHRD', 'KDEN', 'NFFN'),
    latOffsetDeg: fc.constantFrom(0, 0.01, 0.08, 2),
    altFt: fc.constantFrom(null, -200, 0, 900, 2500, 5500, 35_000),
    gsKt: fc.constantFrom(null, 0, 25, 70, 140, 480),
    vsFpm: fc.constantFrom(null, -2000, -700, 0, 700, 2000),
    onGround: fc.boolean(),
  });
  const legsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' }).map((steps) => {
    let timeMs = START_MS;
    const samples = steps.map(({ intervalMs, icao, latOffsetDeg, ...motion }) => {
      timeMs += intervalMs;
      const sample = buildTaxiSample(icao, { timeMs, ...motion });
      return { ...sample, lat: sample.lat + latOffsetDeg };
    });
    return buildLegs(samples);
  });

  it('yields legs that do not overlap', () => {
    const property = fc.property(legsArbitrary, (legs) => {
      const times = legs.flatMap((leg) => [leg.offAt ?? leg.firstSeenAt, leg.onAt ?? leg.lastSeenAt]);
      expect(times).toEqual(times.toSorted());
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('yields legs that match the response schema', () => {
    const property = fc.property(legsArbitrary, (legs) => {
      expect(legSchema.array().parse(legs)).toEqual(legs);
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });
});
