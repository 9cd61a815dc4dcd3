import { range } from 'es-toolkit';
import { AirportsService } from '../airports/airports.service.js';
import { getBearingDeg, getDestinationPoint, getDistanceNm } from '../airports/geo.js';
import type { AircraftPosition } from './traffic.schema.js';
import type { TraceSample } from './traffic.sources.js';

export const airports = new AirportsService();
export const START_MS = Date.parse('2027-01-10T08:00:00Z');
export const MINUTE_MS = 60_000;

export function getAirport(icao: string) {
  return airports.findByIcao(icao)!;
}

/** Level at 35,000 ft over the North Atlantic. */
export function buildSample(overrides: Partial<TraceSample> = {}): TraceSample {
  const motion = { altFt: 35_000, gsKt: 450, trackDeg: 270, vsFpm: 0, onGround: false };
  return { timeMs: START_MS, lat: 55, lon: -30, callsign: 'KLM1001', ...motion, ...overrides };
}

export function buildPosition(overrides: Partial<AircraftPosition> = {}): AircraftPosition {
  const { timeMs, ...sample } = buildSample();
  const identity = { icao24: '484a12', registration: 'PH-BXA', type: 'B738' };
  return { ...identity, ...sample, seenAt: new Date(timeMs).toISOString(), ...overrides };
}

export function buildTaxiSample(icao: string, overrides: Partial<TraceSample> = {}): TraceSample {
  const { lat, lon } = getAirport(icao);
  return buildSample({ lat, lon, altFt: null, vsFpm: null, gsKt: 10, onGround: true, ...overrides });
}

/** On a 3-degree path to a runway end, `distanceNm` before its threshold and `rightNm` right of its centreline. */
export function buildFinalSample(icao: string, ident: string, distanceNm: number, rightNm = 0): TraceSample {
  const { runways, elevationFt } = getAirport(icao);
  const { threshold, trueHeadingDeg } = runways.flatMap(({ ends }) => ends).find((end) => end.ident === ident)!;
  const onCenterline = getDestinationPoint(threshold!, trueHeadingDeg + 180, distanceNm);
  return buildSample({
    ...getDestinationPoint(onCenterline, trueHeadingDeg + 90, rightNm),
    altFt: elevationFt! + 50 + 318 * distanceNm,
    gsKt: 140,
    trackDeg: trueHeadingDeg,
    vsFpm: -750,
  });
}

/**
 * Five minutes of taxi, a direct flight at 180 kt (3 NM a minute) that climbs at 600 ft/NM and descends at 320 ft/NM,
 * and five minutes of taxi, with a sample every 10 s. EHAM to EGLL is 200 NM, so it takes 66.7 minutes.
 */
export function buildFlight({ from = 'EHAM', to = 'EGLL', offAtMs = START_MS, callsign = 'KLM1001' } = {}) {
  const [origin, destination] = [getAirport(from), getAirport(to)];
  const lengthNm = getDistanceNm(origin, destination);
  const flyingSeconds = Math.round(lengthNm * 20);
  const airborne = range(0, flyingSeconds, 10).map((seconds) => {
    const flownNm = seconds / 20;
    const point = getDestinationPoint(origin, getBearingDeg(origin, destination), flownNm);
    const climbFt = origin.elevationFt! + 600 * flownNm;
    const descentFt = destination.elevationFt! + 320 * (lengthNm - flownNm);
    const altFt = Math.min(climbFt, 20_000, descentFt);
    const vsFpm = altFt === climbFt ? 1800 : altFt === descentFt ? -960 : 0;
    const trackDeg = getBearingDeg(point, destination);
    return buildSample({ ...point, timeMs: offAtMs + seconds * 1000, altFt, vsFpm, gsKt: 180, trackDeg, callsign });
  });
  const buildTaxi = (icao: string, startMs: number) =>
    range(0, 300, 10).map((seconds) => buildTaxiSample(icao, { timeMs: startMs + seconds * 1000, callsign }));
  return [...buildTaxi(from, offAtMs - 5 * MINUTE_MS), ...airborne, ...buildTaxi(to, offAtMs + flyingSeconds * 1000)];
}
