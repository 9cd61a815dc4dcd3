import { describe, expect, it } from 'vitest';
import { aircraftResponseSchema } from './readsb-aircraft.js';
import { traceResponseSchema } from './readsb-trace.js';
import { buildReadsbAircraft } from './readsb.fixture.js';

function parseAircraft(...records: unknown[]) {
  return aircraftResponseSchema.parse({ now: Date.parse('2025-01-01T10:00:00Z'), ac: records });
}

function parsePoints(...points: unknown[]) {
  return traceResponseSchema.parse({ timestamp: 1000, trace: points }).samples;
}

function buildPoint(offsetSeconds: number, details: object | null = null) {
  return [offsetSeconds, 52.3, 4.6, 3500, 160, 90, 0, -640, details, 'adsb_icao'];
}

describe('aircraftResponseSchema', () => {
  it('converts a record and dates it by its position', () => {
    expect(parseAircraft(buildReadsbAircraft())).toEqual([
      {
        icao24: '484a12',
        registration: 'PH-BXA',
        callsign: 'KLM1001',
        type: 'B738',
        lat: 52.3,
        lon: 4.6,
        altFt: 3500,
        gsKt: 160,
        trackDeg: 90,
        vsFpm: 0,
        onGround: false,
        seenAt: '2025-01-01T09:59:58Z',
      },
    ]);
  });

  it.each([
    ['a ground altitude', { alt_baro: 'ground' }, { onGround: true, altFt: null, vsFpm: null }],
    ['the heading without a track', { track: undefined, true_heading: 359.7 }, { trackDeg: 0 }],
    ['the geometric rate without a barometric one', { baro_rate: undefined, geom_rate: -64 }, { vsFpm: -64 }],
    ['an invalid callsign as unknown', { flight: '@@@@@@@@' }, { callsign: null }],
    ['an unreadable speed as unknown', { gs: 'fast' }, { gsKt: null }],
    [
      'an expired position with its own age',
      { lat: undefined, lon: undefined, lastPosition: { lat: 1, lon: 2, seen_pos: 90 } },
      { lat: 1, lon: 2, seenAt: '2025-01-01T09:58:30Z' },
    ],
  ])('reads %s', (_name, overrides, expected) => {
    expect(parseAircraft(buildReadsbAircraft(overrides))).toMatchObject([expected]);
  });

  it.each([
    ['a non-ICAO address', buildReadsbAircraft({ hex: '~484a13' })],
    ['a surface vehicle', buildReadsbAircraft({ category: 'C2' })],
    ['a record without a position', buildReadsbAircraft({ lat: undefined })],
    ['an impossible latitude', buildReadsbAircraft({ lat: 95 })],
    ['a record that is not an object', null],
  ])('drops %s alone', (_name, record) => {
    expect(parseAircraft(record, buildReadsbAircraft({ hex: '400001' }))).toMatchObject([{ icao24: '400001' }]);
  });
});

describe('traceResponseSchema', () => {
  it('adds the offset of a point to the timestamp', () => {
    expect(parsePoints(buildPoint(2.5))).toMatchObject([{ timeMs: 1_002_500, altFt: 3500, vsFpm: -640 }]);
  });

  it('carries the callsign forward over an invalid one', () => {
    const samples = parsePoints(buildPoint(0, { flight: 'KLM1001 ' }), buildPoint(900, { flight: '@@@@@@@@' }));
    expect(samples[1]?.callsign).toBe('KLM1001');
  });

  it('does not carry the altimeter setting across a gap', () => {
    const samples = parsePoints(buildPoint(0, { nav_qnh: 998 }), buildPoint(10), buildPoint(900));
    expect(samples.map(({ qnhHpa }) => qnhHpa)).toEqual([998, 998, undefined]);
  });

  it('does not take the standard setting as QNH', () => {
    expect(parsePoints(buildPoint(0, { nav_qnh: 1013.6 }))[0]?.qnhHpa).toBeUndefined();
  });

  it('drops a bad point alone', () => {
    expect(parsePoints(['later', 52.3], buildPoint(5))).toHaveLength(1);
  });
});
