import type { Coordinates } from '../geo/greatCircle';
import { computeDeclinationDeg } from './worldMagneticModel';

const SEA_LEVEL_KM = 0;

function toDecimalYear(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const yearStartMs = Date.UTC(year, 0);
  return year + (timeMs - yearStartMs) / (Date.UTC(year + 1, 0) - yearStartMs);
}

/** Returns the magnetic variation at `position` on the date of `timeMs`, east positive. */
export function getMagneticVariationDeg(position: Coordinates, timeMs: number): number {
  return computeDeclinationDeg(position, SEA_LEVEL_KM, toDecimalYear(timeMs));
}
