import { describe, expect, it } from 'vitest';
import { airports, buildFlight, buildSample, buildTaxiSample, MINUTE_MS, START_MS } from '../traffic.fixture.js';
import type { TraceSample } from '../traffic.sources.js';
import { describeCurrentLeg } from './current-leg.js';

function describeLeg(samples: TraceSample[]) {
  const latest = samples.at(-1)!;
  return describeCurrentLeg(samples.slice(0, -1), latest, latest.timeMs, airports);
}

describe('describeCurrentLeg', () => {
  it('gives the phase of a position that has no trace', () => {
    expect(describeLeg([buildSample({ vsFpm: -1500 })])).toMatchObject({ phase: 'descent', offAt: null });
  });

  it('starts the trail at the latest takeoff', () => {
    const returnFlight = buildFlight({ from: 'EGLL', to: 'EHAM', offAtMs: START_MS + 100 * MINUTE_MS });
    expect(describeLeg([...buildFlight(), ...returnFlight.slice(0, 200)]).trail[0]?.at).toBe('2027-01-10T09:40:00Z');
  });

  it('is landed while the aircraft taxies in', () => {
    expect(describeLeg(buildFlight()).phase).toBe('landed');
  });

  it('has no leg an hour after the landing', () => {
    const parked = buildTaxiSample('EGLL', { timeMs: START_MS + 130 * MINUTE_MS });
    expect(describeLeg([...buildFlight(), parked])).toMatchObject({ phase: 'ground', trail: [], onAt: null });
  });
});
