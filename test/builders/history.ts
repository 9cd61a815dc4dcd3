import type { Airframe } from '@/lib/history/airframe';
import type { Leg, TrackPoint, TrafficSourceInfo } from '@/services/api/generated';

export const HISTORY_NOW_MS = Date.parse('2027-01-10T13:00:00Z');

/** `time` is "HH:mm" in UTC, or "MM-DD HH:mm" for another day than 10 January 2027. */
export function toIsoTime(time: string): string {
  return `2027-${(time.length === 5 ? `01-10 ${time}` : time).replace(' ', 'T')}:00.000Z`;
}

export function buildTrackPoint(time: string, overrides: Partial<TrackPoint> = {}): TrackPoint {
  return { lat: 52, lon: 4, altFt: 0, at: toIsoTime(time), isAfterGap: false, ...overrides };
}

/** A whole leg from London to Amsterdam. Legs with the same `start` have the same `id`, as the server's do. */
export function buildLeg(start = '10:00', end = '10:45', overrides: Partial<Leg> = {}): Leg {
  const offAt = toIsoTime(start);
  const onAt = toIsoTime(end);
  return {
    id: `00000000-0000-8000-8000-${offAt.replace(/\D/g, '').slice(0, 12)}`,
    icao24: '484a12',
    date: offAt.slice(0, 10),
    callsign: 'KLM1002',
    fromIcao: 'EGLL',
    toIcao: 'EHAM',
    offAt,
    isOffAtEstimated: false,
    onAt,
    isOnAtEstimated: false,
    firstSeenAt: offAt,
    lastSeenAt: onAt,
    state: 'landed',
    isStartTruncated: false,
    phases: [
      { phase: 'takeoff', at: offAt },
      { phase: 'landed', at: onAt },
    ],
    distanceNm: 200,
    track: [buildTrackPoint(start, { lat: 51.47, lon: -0.46 }), buildTrackPoint(end, { lat: 52.31, lon: 4.76 })],
    ...overrides,
  };
}

export function buildLegInFlight(start: string, end: string, overrides: Partial<Leg> = {}): Leg {
  const phases: Leg['phases'] = [{ phase: 'takeoff', at: toIsoTime(start) }];
  return buildLeg(start, end, { state: 'inFlight', toIcao: null, onAt: null, phases, ...overrides });
}

export function buildTruncatedLeg(start: string, end: string, overrides: Partial<Leg> = {}): Leg {
  const phases: Leg['phases'] = [
    { phase: 'cruise', at: toIsoTime(start) },
    { phase: 'landed', at: toIsoTime(end) },
  ];
  return buildLeg(start, end, { isStartTruncated: true, fromIcao: null, offAt: null, phases, ...overrides });
}

export function buildAirframe(overrides: Partial<Airframe> = {}): Airframe {
  return {
    icao24: '484a12',
    registration: 'PH-BXA',
    type: 'B738',
    typeName: 'Boeing 737-800',
    airlineName: 'KLM',
    addedAtMs: HISTORY_NOW_MS,
    refreshedAtMs: null,
    latestLeg: null,
    ...overrides,
  };
}

/** Their addresses are "000000", "000001" and so on. */
export function buildAirframes(count: number): Airframe[] {
  return Array.from({ length: count }, (_, index) =>
    buildAirframe({ icao24: String(index).padStart(6, '0'), registration: `N${index}` }),
  );
}

export function buildTrafficSource(historyDays = 0): TrafficSourceInfo {
  const url = 'https://example.test';
  return {
    name: 'Test ADS-B',
    credit: 'Flight data: Test ADS-B',
    url,
    licenceName: 'ODbL',
    licenceUrl: url,
    historyDays,
  };
}
