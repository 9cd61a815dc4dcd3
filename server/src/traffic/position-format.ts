import { round } from 'es-toolkit';
import { normalizeDeg } from '../airports/angles.js';
import type { AircraftPosition } from './traffic.schema.js';
import type { TraceSample } from './traffic.sources.js';

export const COORDINATE_DECIMALS = 4;

/** Returns the ISO 8601 time in whole seconds. */
export function formatTime(timeMs: number): string {
  return new Date(Math.round(timeMs / 1000) * 1000).toISOString().replace('.000Z', 'Z');
}

/** Returns the UTC day as `YYYY-MM-DD`. */
export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function roundOrNull(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

/** Rounds a sample to the precision of the API. */
export function toPosition(
  identity: Pick<AircraftPosition, 'icao24' | 'registration' | 'type'>,
  sample: TraceSample,
): AircraftPosition {
  return {
    icao24: identity.icao24,
    registration: identity.registration,
    callsign: sample.callsign,
    type: identity.type,
    lat: round(sample.lat, COORDINATE_DECIMALS),
    lon: round(sample.lon, COORDINATE_DECIMALS),
    altFt: roundOrNull(sample.altFt),
    gsKt: roundOrNull(sample.gsKt),
    trackDeg: sample.trackDeg === null ? null : normalizeDeg(Math.round(sample.trackDeg)),
    vsFpm: roundOrNull(sample.vsFpm),
    onGround: sample.onGround,
    seenAt: formatTime(sample.timeMs),
  };
}

export function toSample(position: AircraftPosition): TraceSample {
  const { lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround, callsign, seenAt } = position;
  return { timeMs: Date.parse(seenAt), lat, lon, altFt, gsKt, trackDeg, vsFpm, onGround, callsign };
}
