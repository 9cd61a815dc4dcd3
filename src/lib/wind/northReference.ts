import type { Airport } from '../airports/airport';
import { DAY_MS } from '../format/time';
import { normalizeDeg } from '../geo/angles';
import { getMagneticVariationDeg } from '../magnetic/magneticVariation';
import type { NorthReference, Wind } from './wind';

const AUTO_MAGNETIC_THRESHOLD_DEG = 10;

const variationsByIcao = new Map<string, { dayIndex: number; variationDeg: number }>();

/** Returns the variation at `airport` on the UTC day of `nowMs`, east positive. Evaluates the model once a day. */
export function getAirportVariationDeg(airport: Airport, nowMs: number): number {
  const dayIndex = Math.floor(nowMs / DAY_MS);
  const cached = variationsByIcao.get(airport.icao);
  if (cached?.dayIndex === dayIndex) return cached.variationDeg;

  const variationDeg = getMagneticVariationDeg(airport, dayIndex * DAY_MS);
  variationsByIcao.set(airport.icao, { dayIndex, variationDeg });
  return variationDeg;
}

/** Returns the north in which winds are shown. `magOverride` is the user's choice for one airport, if any. */
export function selectNorthReference(variationDeg: number, autoMag: boolean, magOverride?: boolean): NorthReference {
  const isMagnetic = magOverride ?? (autoMag && Math.abs(variationDeg) > AUTO_MAGNETIC_THRESHOLD_DEG);
  return isMagnetic ? 'magnetic' : 'true';
}

export function convertDirectionDeg(
  directionDeg: number,
  from: NorthReference,
  to: NorthReference,
  variationDeg: number,
): number {
  if (from === to) return directionDeg;
  return normalizeDeg(to === 'magnetic' ? directionDeg - variationDeg : directionDeg + variationDeg);
}

/** Returns `wind` in `reference`, without rounding. A wind that has that reference or no direction is unchanged. */
export function convertWind(wind: Wind, reference: NorthReference, variationDeg: number): Wind {
  if (wind.kind !== 'directional') return wind;
  const convertDeg = (directionDeg: number): number =>
    convertDirectionDeg(directionDeg, wind.reference, reference, variationDeg);
  return {
    ...wind,
    reference,
    directionDeg: convertDeg(wind.directionDeg),
    sector: wind.sector && { fromDeg: convertDeg(wind.sector.fromDeg), toDeg: convertDeg(wind.sector.toDeg) },
  };
}
