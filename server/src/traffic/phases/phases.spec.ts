import { describe, expect, it } from 'vitest';
import { airports, buildFinalSample, buildSample, buildTaxiSample, MINUTE_MS, START_MS } from '../traffic.fixture.js';
import type { FlightPhase } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { advancePhase } from './advance-phase.js';
import { classifyPhase } from './classify-phase.js';
import type { PhaseState } from './phase-state.js';
import { findProbableLanding } from './probable-landing.js';

const nearDenver = buildFinalSample('KDEN', '26', 3);

/** Starts in `phase` and then receives `sample` every 10 s for `seconds`. */
function holdSample(phase: FlightPhase, sample: TraceSample, seconds: number) {
  let state: PhaseState = { phase, sinceMs: START_MS, seenAtMs: START_MS, pending: null };
  for (let elapsedSeconds = 10; elapsedSeconds <= seconds; elapsedSeconds += 10) {
    state = advancePhase(state, { ...sample, timeMs: START_MS + elapsedSeconds * 1000 }, airports);
  }
  return state;
}

describe('classifyPhase', () => {
  it.each([
    ['on the ground', 'ground', buildTaxiSample('EHAM')],
    ['climbing 1,000 ft above Denver', 'takeoff', { ...nearDenver, altFt: 6430, vsFpm: 2000 }],
    ['climbing 2,000 ft above Denver', 'climb', { ...nearDenver, altFt: 7430, vsFpm: 2000 }],
    ['descending 2,500 ft above Denver', 'approach', { ...nearDenver, altFt: 7930 }],
    ['descending 3,500 ft above Denver', 'descent', { ...nearDenver, altFt: 8930 }],
    ['descending low over the ocean', 'descent', buildSample({ altFt: 2000, vsFpm: -800 })],
    ['climbing at 500 ft/min', 'cruise', buildSample({ vsFpm: 500 })],
  ])('reads an aircraft %s as %s', (_name, expected, sample) => {
    expect(classifyPhase(sample, null, airports)).toBe(expected);
  });

  it('corrects the pressure altitude with QNH', () => {
    // 983 hPa puts the aircraft about 825 ft lower than its pressure altitude.
    expect(classifyPhase({ ...nearDenver, altFt: 8930, qnhHpa: 983 }, null, airports)).toBe('approach');
  });

  it('keeps the previous phase without a vertical rate', () => {
    expect(classifyPhase(buildSample({ vsFpm: null }), 'climb', airports)).toBe('climb');
  });

  it('stays on the ground during a takeoff roll that is flagged airborne', () => {
    const rolling = buildTaxiSample('EHAM', { onGround: false, altFt: 0, vsFpm: 0, gsKt: 110 });
    expect(classifyPhase(rolling, 'ground', airports)).toBe('ground');
  });
});

describe('advancePhase', () => {
  const rollout = buildTaxiSample('EHAM', { gsKt: 100 });

  it('ignores a climb that does not persist', () => {
    expect(holdSample('cruise', buildSample({ vsFpm: 900 }), 20).phase).toBe('cruise');
  });

  it('dates a persistent change from its first sample', () => {
    const state = holdSample('cruise', buildSample({ vsFpm: -1500 }), 60);
    expect(state).toMatchObject({ phase: 'descent', sinceMs: START_MS + 10_000 });
  });

  it('does not read levelling off on an approach as cruise', () => {
    expect(holdSample('approach', { ...nearDenver, vsFpm: 0 }, 300).phase).toBe('approach');
  });

  it('is not landed after 10 s on the runway', () => {
    expect(holdSample('approach', rollout, 20).phase).toBe('approach');
  });

  it('is landed after 20 s on the runway', () => {
    expect(holdSample('approach', rollout, 30).phase).toBe('landed');
  });

  it('leaves the ground on the first climbing sample', () => {
    expect(holdSample('ground', { ...nearDenver, vsFpm: 2000 }, 10).phase).toBe('takeoff');
  });

  it('accepts one sample after a long silence', () => {
    const state = holdSample('cruise', buildSample(), 10);
    expect(advancePhase(state, { ...rollout, timeMs: START_MS + 60 * MINUTE_MS }, airports).phase).toBe('landed');
  });

  it('ignores a position that it has already seen', () => {
    const state = holdSample('cruise', buildSample(), 10);
    expect(advancePhase(state, buildTaxiSample('EHAM'), airports)).toBe(state);
  });
});

describe('findProbableLanding', () => {
  it('extrapolates the touchdown of an aircraft lost on final', () => {
    const landing = findProbableLanding(nearDenver, START_MS + 10 * MINUTE_MS, airports);
    // 3.25 NM to the touchdown point at 140 kt take 84 s.
    expect(landing).toEqual({ icao: 'KDEN', onAtMs: expect.closeTo(START_MS + 84_000, -4) });
  });

  it.each([
    ['before 10 minutes have passed', nearDenver, 9],
    ['in cruise', buildSample(), 60],
    ['while climbing', { ...nearDenver, vsFpm: 1500 }, 60],
    ['for a helicopter that descends away from the runway', { ...nearDenver, gsKt: 20 }, 60],
  ])('finds none %s', (_name, sample, minutes) => {
    expect(findProbableLanding(sample, START_MS + minutes * MINUTE_MS, airports)).toBeNull();
  });
});
